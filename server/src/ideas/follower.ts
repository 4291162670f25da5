import type { Follower } from '../http/context';

export const ideaFollower: Follower = {};
