import { expect, test } from 'vitest';
import { potluck } from '../bring/testing/party';
import { testWorld } from '../testing/world';

const world = testWorld();

test('Home and my bag show each change at once, and my ticks to nobody else', async () => {
  const { maya, sam, jo, items, claim } = await potluck(world, [{ label: 'Ice', quantity: 2 }]);
  const card = async () => (await sam.get('/events')).events[0];
  const bagOf = async (person) => (await person.get('/bag')).events[0].items;
  expect([(await card()).bring.covered, await bagOf(sam)]).toEqual([0, []]);

  await claim(sam, items[0], 1);
  await claim(jo, items[0], 1);
  expect([(await card()).bring.covered, await bagOf(sam)]).toMatchObject([1, [{ packed: false }]]);

  await sam.put(`/bring-items/${items[0].id}/packed`, { packed: true });
  expect([await bagOf(sam), await bagOf(jo)]).toMatchObject([[{ packed: true }], [{ packed: false }]]);

  await card();
  await maya.patch('/me', { displayName: 'Maya R' });
  expect((await card()).faces.map(({ displayName }) => displayName)).toContain('Maya R');
});
