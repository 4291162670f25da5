import { MAX_GUESTS } from './events';

/** Every member fits into one of the group's events. */
export const MAX_GROUP_MEMBERS = MAX_GUESTS;

export const GROUP_ROLES = ['admin', 'moderator', 'member'] as const;
export type GroupRole = (typeof GROUP_ROLES)[number];
