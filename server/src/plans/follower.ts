import type { Follower } from '../http/context';

export const planFollower: Follower = {};
