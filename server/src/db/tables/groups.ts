import type { GroupRole } from '@social-plans/core/groups';
import type { Generated } from 'kysely';

export interface GroupTables {
  groups: {
    id: string;
    version: Generated<number>;
    name: string;
    about: string | null;
    category: string;
    visibility: 'public' | 'private';
    lat: number;
    lng: number;
    inviteCode: string;
    createdAt: number;
  };
  memberships: {
    groupId: string;
    userId: string;
    role: Generated<GroupRole>;
    /** Someone who was removed needs approval to come back, also to a public group. */
    state: 'requested' | 'active' | 'removed';
    /** When the present state began. */
    since: number;
  };
}
