import type { Follower } from '../http/context';

export const todoFollower: Follower = {};
