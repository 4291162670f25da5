import type { Person } from '@social-plans/core/contract';
import { useState } from 'react';
import { useFriends } from '@/components/friends/useFriends';

/** The friends ticked in a `FriendPicker`, with the names that an unsent invitation shows. */
export function useChosenFriends(initialIds: string[] = []): {
  ids: string[];
  people: Person[];
  setIds(ids: string[]): void;
} {
  const [ids, setIds] = useState(initialIds);
  const friends = useFriends();
  const people = friends
    .filter(({ userId }) => ids.includes(userId))
    .map(({ userId, displayName, photoUrl }) => ({ userId, displayName, photoUrl }));
  return { ids, people, setIds };
}
