import type { Follower } from '../http/context';

export const circleFollower: Follower = {};
