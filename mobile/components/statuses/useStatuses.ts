import { toMillis, type Span } from '@social-plans/core';
import type { FriendStatus, OwnStatus } from '@social-plans/core/contract';
import { useNow } from '@/hooks/useNow';
import { useRead } from '@/hooks/useRead';
import { feedRead } from '@/store/features/ideas';

/** The held statuses without those that have ended since. The server sends a friend's only once it has started. */
export function useStatuses(): { mine: OwnStatus | null; friends: FriendStatus[]; loading: boolean } {
  const now = useNow();
  const { data, failure } = useRead(feedRead, {});
  const lasts = ({ endsAt }: Span): boolean => toMillis(endsAt) > now;
  return {
    mine: data?.myStatus && lasts(data.myStatus) ? data.myStatus : null,
    friends: data?.statuses.filter(lasts) ?? [],
    loading: !data && !failure,
  };
}
