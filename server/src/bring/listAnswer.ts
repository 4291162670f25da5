import { dropOutText } from '@social-plans/core/bring/dropOuts';
import { groupedBy } from '@social-plans/core/bring/order';
import type { BringList } from '@social-plans/core/contract';
import { LRUCache } from 'lru-cache';
import { stateOf, type EventAccess } from '../events/access';
import type { ReadContext, Reader } from '../http/context';
import { RawAnswer, serialize } from '../http/handlers';
import { dietCounter } from './dietNeeds';
import { openDropOuts, type DropOut } from './dropOuts';
import { loadList, type SharedList } from './items';

const MOST_CACHED_ROWS = 20_000;
const MOST_CACHED_BYTES = 16 * 1024 * 1024;

/** Everything that any guest's answer is made from. It holds private parts, so only `viewOf` reads it. */
interface Snapshot extends SharedList {
  version: number;
  dropOuts: DropOut[];
  needsSeenBy: Awaited<ReturnType<typeof dietCounter>>;
  ticks: Map<string, { itemId: string }[]>;
  dismissals: Map<string, { dropOutId: string }[]>;
}

/*
 * Whatever changes a list raises its event's version, so an entry is good for as long as the version stands.
 * On PostgreSQL a load can see part of a later write; that write's version and hint then replace it at once.
 */
const snapshots = new LRUCache<string, Snapshot>({
  maxSize: MOST_CACHED_ROWS,
  sizeCalculation: ({ items, rsvps, ticks }) =>
    items.reduce(
      (rows, { claims, asks }) => rows + 1 + claims.length + asks.length,
      1 + rsvps.size + [...ticks.values()].flat().length,
    ),
});
const loading = new Map<string, Promise<Snapshot>>();
const answers = new LRUCache<string, { version: number; locked: boolean; json: Buffer }>({
  maxSize: MOST_CACHED_BYTES,
  sizeCalculation: ({ json }) => json.length,
});

async function loadSnapshot(ctx: Reader, eventId: string, version: number): Promise<Snapshot> {
  const list = await loadList(ctx, eventId);
  const ticks = await ctx.db
    .selectFrom('bringTicks')
    .select(['userId', 'itemId'])
    .where('eventId', '=', eventId)
    .execute();
  const dismissals = await ctx.db
    .selectFrom('bringDismissals')
    .select(['userId', 'dropOutId'])
    .where('eventId', '=', eventId)
    .execute();
  const snapshot = {
    ...list,
    version,
    dropOuts: await openDropOuts(ctx, eventId, list.items),
    needsSeenBy: await dietCounter(ctx, eventId),
    ticks: groupedBy(ticks, ({ userId }) => userId),
    dismissals: groupedBy(dismissals, ({ userId }) => userId),
  };
  snapshots.set(eventId, snapshot);
  return snapshot;
}

/** One hint makes every guest ask at the same moment, so they share one load. */
function snapshotAt(ctx: Reader, eventId: string, version: number): Snapshot | Promise<Snapshot> {
  const cached = snapshots.get(eventId);
  if (cached?.version === version) return cached;
  const key = `${eventId} ${version}`;
  if (!loading.has(key))
    loading.set(
      key,
      loadSnapshot(ctx, eventId, version).finally(() => loading.delete(key)),
    );
  return loading.get(key)!;
}

function viewOf(snapshot: Snapshot, { guest, canManage }: EventAccess, locked: boolean): BringList {
  const { version, headcount, items } = snapshot;
  const packed = new Set(snapshot.ticks.get(guest.userId)?.map(({ itemId }) => itemId));
  const dismissed = new Set(snapshot.dismissals.get(guest.userId)?.map(({ dropOutId }) => dropOutId));
  const dietNeeds = snapshot.needsSeenBy(guest.userId, canManage);
  const seesCards = !locked && (canManage || guest.rsvp === 'going');
  return {
    version,
    headcount,
    locked,
    items: items.map((item) => (packed.has(item.id) ? { ...item, packed: true } : item)),
    dietNeeds,
    dropOuts: snapshot.dropOuts
      .filter(({ id, userId }) => seesCards && !dismissed.has(id) && userId !== guest.userId)
      .map((dropOut) => ({ ...dropOut, text: dropOutText(dropOut.reopened, items, dietNeeds) })),
  };
}

/** For reads only: inside a write, the version may yet be rolled back and given to another write. */
export async function listAnswer(ctx: ReadContext, access: EventAccess): Promise<RawAnswer> {
  const { id, version } = access.event;
  const locked = stateOf(access.event, ctx.now) !== 'upcoming';
  const key = `${id} ${ctx.me.id}`;
  let answer = answers.get(key);
  if (answer?.version !== version || answer.locked !== locked) {
    const list = viewOf(await snapshotAt(ctx, id, version), access, locked);
    answer = { version, locked, json: Buffer.from(serialize('GET /events/:id/bring-items', list)) };
    answers.set(key, answer);
  }
  return new RawAnswer(answer.json);
}
