import { onlyFriends } from '../friends/queries';
import type { WriteContext } from '../http/context';
import { myself, read, write, type Handler } from '../http/handlers';
import { conflict, forbidden, notFound } from '../http/refusals';
import { notify } from '../inbox/notify';
import { eventAsGuest, eventAsHost, guestActedFor, loadEvent, requireUpcoming } from './access';
import { insertEvent } from './create';
import { describeEvent, describeEventById } from './describe';
import { addGuests, guestIdsOf } from './guests';
import { dropGuest, recordRsvp } from './rsvp';

function tellInvited(ctx: WriteContext, userIds: string[], eventId: string, title: string): Promise<void> {
  const text = `invited you to ${title}`;
  return notify(ctx, userIds, { kind: 'event.invited', actorId: ctx.me.id, text, path: `/event/${eventId}` });
}

export const eventHandlers: Handler[] = [
  write('POST /events', {
    limits: [{ most: 200, minutes: 60 }],
    access: myself,
    async run(ctx, me, { body: { guestIds = [], ...fields } }) {
      const earlier = fields.id ? await loadEvent(ctx, fields.id) : undefined;
      if (earlier?.hostId === me.id) return describeEventById(ctx, earlier.id);
      const invited = await onlyFriends(ctx, guestIds);
      const eventId = await insertEvent(ctx, fields, invited);
      await tellInvited(ctx, invited, eventId, fields.title);
      return describeEventById(ctx, eventId);
    },
  }),
  read('GET /events/:id', {
    openToGuests: true,
    access: (ctx, { params }) => eventAsGuest(ctx, params.id),
    run: describeEvent,
  }),
  write('POST /events/:id/guests', {
    access: (ctx, { params }) => eventAsHost(ctx, params.id),
    async run(ctx, { event }, { body }) {
      requireUpcoming(event, ctx.now);
      const added = await addGuests(ctx, event.id, await onlyFriends(ctx, body.guestIds), 'invite');
      await tellInvited(ctx, added, event.id, event.title);
      return describeEventById(ctx, event.id);
    },
  }),
  write('DELETE /events/:id/guests/:userId', {
    access: (ctx, { params }) => eventAsHost(ctx, params.id),
    async run(ctx, { event }, { params }) {
      if (params.userId === ctx.me.id)
        throw forbidden('The host stays on the guest list. Cancel the event instead.');
      if (!(await guestIdsOf(ctx, event.id)).includes(params.userId)) throw notFound('guest');
      await dropGuest(ctx, event, params.userId);
    },
  }),
  write('POST /events/:id/rsvp', {
    openToGuests: true,
    access: (ctx, { params }) => eventAsGuest(ctx, params.id),
    async run(ctx, access, { body }) {
      const guest = await guestActedFor(ctx, access, body.userId);
      requireUpcoming(access.event, ctx.now);
      const changesAnswer = guest.rsvp !== null && guest.rsvp !== body.value;
      if (changesAnswer && access.event.startsAt <= ctx.now) {
        throw conflict('event_started', "Answers can't change once the event has started");
      }
      await recordRsvp(ctx, access.event, guest.userId, body);
    },
  }),
];
