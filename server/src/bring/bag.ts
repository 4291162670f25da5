import { isoSpan } from '@social-plans/core';
import { isInBag } from '@social-plans/core/bring/bag';
import type { Answer } from '@social-plans/core/contract';
import type { ReadContext } from '../http/context';
import { loadLists } from './items';

export async function bagOf(ctx: ReadContext): Promise<Answer<'GET /bag'>> {
  const { db, me, now } = ctx;
  const events = await db
    .selectFrom('eventGuests as guest')
    .innerJoin('events', 'events.id', 'guest.eventId')
    .select(['id', 'title', 'startsAt', 'endsAt', 'timeZone', 'rsvp'])
    .where((eb) => eb.and({ userId: me.id, removed: 0, cancelled: 0, id: me.onlyEventId ?? undefined }))
    .where('endsAt', '>', now)
    // Spares loading the lists that hold nothing of mine.
    .select(({ or, exists, selectFrom }) =>
      or([
        ...(['bringClaims', 'bringAsks'] as const).map((table) =>
          exists(
            selectFrom(table)
              .select('itemId')
              .whereRef('eventId', '=', 'guest.eventId')
              .where('userId', '=', me.id),
          ),
        ),
        exists(
          selectFrom('bringItems')
            .select('label')
            .whereRef('eventId', '=', 'guest.eventId')
            .where('everyonesOwn', '=', 1),
        ),
      ]).as('holdsMine'),
    )
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  const eventIds = events.filter(({ holdsMine }) => holdsMine).map(({ id }) => id);
  const empty = events.map(({ rsvp, ...event }) => ({
    ...event,
    ...isoSpan(event),
    myRsvp: rsvp,
    items: [],
    askers: {},
  }));
  if (eventIds.length === 0) return { events: empty };

  const lists = await loadLists(ctx, eventIds);
  const ticks = await db
    .selectFrom('bringTicks')
    .select('itemId')
    .where('eventId', 'in', eventIds)
    .where('userId', '=', me.id)
    .execute();
  const packed = new Set(ticks.map(({ itemId }) => itemId));
  const askers = await db
    .selectFrom('bringAsks')
    .innerJoin('users', 'users.id', 'askerId')
    .select(['eventId', 'askerId', 'displayName'])
    .distinct()
    .where('eventId', 'in', eventIds)
    .where('userId', '=', me.id)
    .execute();

  return {
    events: empty.map((event) => ({
      ...event,
      items: (lists.get(event.id)?.items ?? [])
        .filter((item) => isInBag(item, me.id, event.myRsvp))
        .map((item) => ({ ...item, packed: packed.has(item.id) })),
      askers: Object.fromEntries(
        askers
          .filter(({ eventId }) => eventId === event.id)
          .map(({ askerId, displayName }) => [askerId, displayName]),
      ),
    })),
  };
}
