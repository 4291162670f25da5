import type { Follower } from '../http/context';

export const statusFollower: Follower = {};
