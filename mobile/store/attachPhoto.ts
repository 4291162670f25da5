import type { Answer } from '@social-plans/core/contract';
import { addressOf, type Outcome, type Transport } from '@/services/http';
import { patch } from './definitions';
import { meRead } from './features/account';
import { eventPhotosRead } from './features/photos';
import type { Reads } from './reads';
import type { QueuedPhoto } from './slices/uploads';

/** Gives an uploaded photo to its event or to my profile, and shows it there. */
export async function attachPhoto(
  send: Transport,
  reads: Reads,
  { id, eventId }: QueuedPhoto,
): Promise<Outcome<unknown>> {
  const address = eventId
    ? addressOf('POST /events/:id/photos', { id: eventId })
    : addressOf('PUT /me/photo');
  // With the key, a late retry cannot bring back a photo that was deleted since.
  const outcome = await send({ ...address, body: { storageId: id }, idempotencyKey: id });
  if (!outcome.ok) return outcome;
  const shown = eventId
    ? patch(eventPhotosRead, { id: eventId }, (album) => {
        if (album.photos.some((photo) => photo.id === id)) return;
        album.photos.unshift(outcome.value as Answer<'POST /events/:id/photos'>);
        album.coverId ??= id;
      })
    : patch(meRead, {}, (me) => void Object.assign(me, outcome.value));
  void reads.confirm([shown], [eventId ? `photos:${eventId}` : 'me']);
  return outcome;
}
