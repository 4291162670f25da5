import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { linkSteps } from '../testing/eventLinks';
import { bringIntoGroup, formGroup } from '../testing/groups';
import { testWorld } from '../testing/world';

const world = testWorld();

/** Sends a write now, and returns the function that sends it again under the same key and gives the status. */
async function sentOnce(person, method, url, body?) {
  const headers = { 'idempotency-key': randomUUID() };
  expect((await person.send(method, url, body, headers)).status).toBe(200);
  return async (as = person) => (await as.send(method, url, body, headers)).status;
}

test("a removed guest's replay shows nothing of the list", async () => {
  const [maya, sam] = await world.friends('Maya', 'Sam');
  const { id } = await world.event(maya, [sam]);
  const replay = await sentOnce(sam, 'POST', `/events/${id}/bring-items`, { items: [{ label: 'Ice' }] });
  expect(await replay()).toBe(200);
  await maya.delete(`/events/${id}/guests/${sam.id}`);
  expect(await replay()).toBe(404);
});

test('a personal link cannot replay what its guest did at another event', async () => {
  const steps = linkSteps(world);
  const [first, second] = [await steps.party(), await steps.party()];
  const guest = await steps.join(first, 'Jo');
  await steps.join(second, undefined, 'going', guest);
  const replay = await sentOnce(guest, 'POST', `${first.path}/bring-items`, { items: [{ label: 'Ice' }] });
  expect(await replay(await steps.personalSession(second, guest.id))).toBe(404);
});

test("a former host's replay shows no diets, and a former member's no members", async () => {
  const [maya, sam] = await world.friends('Maya', 'Sam');
  const club = await formGroup(world, maya, [sam]);
  const { id } = await world.event(sam, [], { groupId: club.id });
  await maya.post(`/events/${id}/rsvp`, { value: 'going', diets: ['kosher'] });
  const replayEdit = await sentOnce(sam, 'PATCH', `/events/${id}`, { title: 'Feast' });
  await sam.post(`/groups/${club.id}/leave`);
  await bringIntoGroup(maya, club, sam);
  expect(await replayEdit()).toBe(403);

  await maya.put(`/groups/${club.id}/members/${sam.id}`, { role: 'admin' });
  const replaySettings = await sentOnce(sam, 'PATCH', `/groups/${club.id}`, { visibility: 'public' });
  await maya.delete(`/groups/${club.id}/members/${sam.id}`);
  expect(await replaySettings()).toBe(403);
});

test('a write that gave away my right to make it still replays', async () => {
  const [maya, sam] = await world.friends('Maya', 'Sam');
  const { id } = await world.event(maya, [sam]);
  const cost = { payerId: sam.id, amountCents: 900, currency: 'EUR', participantIds: [sam.id] };
  const expense = await sam.post(`/events/${id}/expenses`, cost);
  const replay = await sentOnce(sam, 'PATCH', `/expenses/${expense.id}`, { payerId: maya.id });
  expect(await replay()).toBe(200);
});
