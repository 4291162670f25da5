import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import type { Tables } from '../db/tables';
import type { WriteContext } from '../http/context';

type NewEvent = Omit<Insertable<Tables['events']>, 'id' | 'hostId' | 'managerId' | 'createdAt'> & {
  id?: string;
};

/** Makes an event with me as its host, going, and returns its id. Adding the guests is left to the caller. */
export async function insertEvent(ctx: WriteContext, fields: NewEvent): Promise<string> {
  const { db, me, now } = ctx;
  const eventId = fields.id ?? randomUUID();
  await db
    .insertInto('events')
    .values({ ...fields, id: eventId, hostId: me.id, managerId: me.id, createdAt: now })
    .execute();
  await db
    .insertInto('eventGuests')
    // A moment earlier than the guests, so that the host heads the list.
    .values({ eventId, userId: me.id, via: 'invite', rsvp: 'going', answeredAt: now, createdAt: now - 1 })
    .execute();
  ctx.hint([me.id], `event:${eventId}`);
  return eventId;
}
