import { searchByWords } from '@social-plans/core';
import type { Friendship, Profile } from '@social-plans/core/contract';

export type Standing = 'incoming' | 'outgoing' | 'friend';

/** A section's title, or a person. */
export type FriendRow = string | { user: Profile; friendship?: Friendship };

const SECTIONS: [Standing, string][] = [
  ['incoming', 'Want to be friends'],
  ['outgoing', 'Requests you sent'],
  ['friend', 'Your friends'],
];

export function standingOf({ status, requesterId, user }: Friendship): Standing {
  if (status === 'accepted') return 'friend';
  return requesterId === user.id ? 'incoming' : 'outgoing';
}

export function friendSections(friendships: readonly Friendship[]): FriendRow[] {
  const byName = [...friendships].sort((a, b) => a.user.displayName.localeCompare(b.user.displayName));
  return SECTIONS.flatMap(([standing, title]) => {
    const members = byName.filter((each) => standingOf(each) === standing);
    return members.length > 0
      ? [title, ...members.map((friendship) => ({ user: friendship.user, friendship }))]
      : [];
  });
}

/** The server's matches, then the people I know who match by name, private ones too. */
export function searchRows(
  friendships: readonly Friendship[],
  found: readonly Profile[],
  typed: string,
): FriendRow[] {
  const byUser = new Map(friendships.map((friendship) => [friendship.user.id, friendship]));
  const known = friendships.map(({ user }) => user).filter(({ id }) => !found.some((each) => each.id === id));
  const matching = searchByWords(known, typed, ({ displayName, handle }) => `${displayName} ${handle}`);
  return [...found, ...matching].map((user) => ({ user, friendship: byUser.get(user.id) }));
}
