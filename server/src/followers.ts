import { busyFollower } from './busy/follower';
import { chatFollower } from './chat/follower';
import { circleFollower } from './circles/follower';
import { communityFollower } from './communities/follower';
import { eventFollower } from './events/follower';
import { groupFollower } from './groups/follower';
import type { Follower } from './http/context';
import { ideaFollower } from './ideas/follower';
import { photoFollower } from './photos/follower';
import { planFollower } from './plans/follower';
import { statusFollower } from './statuses/follower';
import { todoFollower } from './todos/follower';

export const followers: Follower[] = [
  busyFollower,
  chatFollower,
  circleFollower,
  communityFollower,
  // Groups first, so that an erased last admin has a successor to whom their events can pass.
  groupFollower,
  eventFollower,
  ideaFollower,
  photoFollower,
  planFollower,
  statusFollower,
  todoFollower,
];
