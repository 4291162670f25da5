import type { Follower } from '../http/context';

export const photoFollower: Follower = {};
