import { routes } from '@social-plans/core/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { handlers } from '../handlers';
import { requestsFor } from '../testing/samples';
import { testWorld } from '../testing/world';

const world = testWorld();
const SECRET = 'Hidden';
const ROUTES = Object.keys(routes);
// Hashing a password takes a quarter of a second.
const runsFor = (route) => (route.includes('/auth/') ? 12 : 40);

/** A private circle of people with one of everything, each with SECRET in its text. */
async function party() {
  const [host, guest] = await world.friends(`${SECRET} host`, `${SECRET} guest`);
  for (const each of [host, guest]) await each.patch('/me', { visibility: 'private' });
  const event = await world.event(host, [guest], { title: SECRET });
  const { items } = await host.post(`/events/${event.id}/bring-items`, {
    items: [{ label: SECRET, quantity: 3 }],
  });
  const slots = [world.span(3), world.span(4)];
  const plan = await host.post('/plans', { title: SECRET, inviteeIds: [guest.id], timeZone: 'UTC', slots });
  const { friendships } = await host.get('/friendships');
  const byParent = {
    events: [event.id],
    plans: [plan.id],
    slots: plan.slots.map(({ id }) => id),
    'bring-items': [items[0].id],
    friendships: [friendships[0].id],
    guests: [guest.id],
    asks: [guest.id],
  };
  const known = {
    byParent,
    ids: [host.id, ...Object.values(byParent).flat()],
    times: slots.flatMap(Object.values),
    byField: {
      timeZone: ['Europe/Berlin', 'UTC', 'UTC', 'constructor'],
      startsAt: slots.map(({ startsAt }) => startsAt),
      endsAt: slots.map(({ endsAt }) => endsAt),
      slotId: byParent.slots,
      itemId: byParent['bring-items'],
    },
  };
  return { host, known };
}

test('every route of the contract has one handler', () => {
  expect(handlers.map(({ route }) => route).sort()).toEqual(ROUTES.toSorted());
});

describe.each(ROUTES)('%s', (route) => {
  test('never answers bad input with a server error', async () => {
    const { host, known } = await party();
    await fc.assert(
      fc.asyncProperty(requestsFor(route, known), async ({ method, url, body }) => {
        const answer = await host.send(method, url, body);
        expect(answer.status, JSON.stringify(answer.body)).toBeLessThan(500);
        if (answer.status >= 400) expect(answer.body.error.message).toEqual(expect.any(String));
      }),
      { numRuns: runsFor(route), endOnFailure: true },
    );
  });

  test('shows a stranger nothing, changes nothing for them, and needs a session outside /auth', async () => {
    const { host, known } = await party();
    const stranger = await world.member('Stranger');
    const { events, plans } = known.byParent;
    const hostsView = () =>
      Promise.all(
        [
          `/events/${events[0]}`,
          `/events/${events[0]}/bring-items`,
          `/plans/${plans[0]}`,
          '/friendships',
        ].map((url) => host.get(url)),
      );
    const before = await hostsView();
    for (const { method, url, body } of fc.sample(requestsFor(route, known), runsFor(route) / 2)) {
      expect(JSON.stringify((await stranger.send(method, url, body)).body)).not.toContain(SECRET);
      if (!route.includes(' /auth/'))
        expect((await world.anonymous.send(method, url, body)).status).toBe(401);
    }
    expect(await hostsView()).toEqual(before);
  });
});
