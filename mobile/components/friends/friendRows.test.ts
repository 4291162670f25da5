import { expect, test } from 'vitest';
import { friendSections, searchRows } from './friendRows';

const person = (displayName, handle = displayName.toLowerCase()) => ({
  id: handle,
  userId: handle,
  displayName,
  handle,
  photoUrl: null,
});
const tie = (user, status, requesterId = 'me') => ({
  id: `with-${user.id}`,
  status,
  requesterId,
  addresseeId: requesterId === 'me' ? user.id : 'me',
  user,
});
const names = (rows) => rows.map((row) => row.user?.displayName ?? row);

test('requests that wait for me come first, and an empty section is left out', () => {
  const friendships = [
    tie(person('Sam'), 'accepted'),
    tie(person('Ana'), 'accepted', 'ana'),
    tie(person('Jo'), 'pending', 'jo'),
  ];
  expect(names(friendSections(friendships))).toEqual([
    'Want to be friends',
    'Jo',
    'Your friends',
    'Ana',
    'Sam',
  ]);
});

test('a search lists each person once, and finds my friends by name too', () => {
  const [sam, sally, sara] = [person('Sam'), person('Sally'), person('Sára', 'hidden')];
  const rows = searchRows(
    [tie(sam, 'accepted'), tie(sara, 'accepted'), tie(person('Jo'), 'accepted')],
    [sally, sam],
    '@sa',
  );
  expect(rows.map(({ user, friendship }) => [user.displayName, friendship?.status])).toEqual([
    ['Sally', undefined],
    ['Sam', 'accepted'],
    ['Sára', 'accepted'],
  ]);
});
