import type { Follower } from '../http/context';

export const costFollower: Follower = {};
