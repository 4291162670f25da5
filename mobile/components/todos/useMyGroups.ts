import type { MyGroup } from '@social-plans/core/contract';
import { useRead } from '@/hooks/useRead';
import { myGroupsRead } from '@/store/features/groups';

/** Empty until they have loaded. */
export function useMyGroups(): MyGroup[] {
  return useRead(myGroupsRead, {}).data?.groups ?? [];
}

export function useMyGroup(groupId: string | null | undefined): MyGroup | undefined {
  return useMyGroups().find(({ id }) => id === groupId);
}
