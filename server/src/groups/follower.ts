import type { Follower } from '../http/context';

export const groupFollower: Follower = {};
