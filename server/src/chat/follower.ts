import type { Follower } from '../http/context';

export const chatFollower: Follower = {};
