import type { Community } from '@social-plans/core/contract';
import { useRead, type ReadResult } from '@/hooks/useRead';
import { communitySearchRead, myCommunitiesRead } from '@/store/features/communities';
import { useSettledName } from './useSettledName';

/** My communities until something is typed, and then everyone's of that name. */
export function useCommunitySearch(typed: string): {
  read: ReadResult<{ communities: Community[] }>;
  isSearch: boolean;
} {
  const name = useSettledName(typed);
  const mine = useRead(myCommunitiesRead, {});
  const found = useRead(communitySearchRead, name ? { name } : null);
  return { read: name ? found : mine, isSearch: name !== '' };
}
