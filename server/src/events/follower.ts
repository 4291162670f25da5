import type { Follower } from '../http/context';

export const eventFollower: Follower = {};
