import { useMe } from '@/hooks/useMe';
import type { ListOwner } from './NewListSheet';
import { useMyGroups } from './useMyGroups';

/** Whom I can make a list for. */
export function useListOwners(): ListOwner[] {
  return [
    { ownerType: 'user', ownerId: useMe().id, label: 'Mine' },
    ...useMyGroups().map(({ id, name }): ListOwner => ({ ownerType: 'group', ownerId: id, label: name })),
  ];
}
