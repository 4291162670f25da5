import type { Profile } from '@social-plans/core/contract';
import { useMemo } from 'react';
import { useRead } from '@/hooks/useRead';
import { friendsRead } from '@/store/features/friends';

/** The people who are my friends, by name. Empty until they have loaded. */
export function useFriends(): Profile[] {
  const { data } = useRead(friendsRead, {});
  return useMemo(
    () =>
      (data?.friendships ?? [])
        .filter(({ status }) => status === 'accepted')
        .map(({ user }) => user)
        .sort((a, b) => a.displayName.localeCompare(b.displayName)),
    [data],
  );
}
