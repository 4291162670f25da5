import type { Follower } from '../http/context';

export const communityFollower: Follower = {};
