import type { Follower } from '../http/context';

export const busyFollower: Follower = {};
