import { randomUUID } from 'node:crypto';
import type { Writer } from '../http/context';

interface NewNotice {
  /** `<area>.<what>`, such as `event.cancelled`. */
  kind: `${'friend' | 'plan' | 'event' | 'bring' | 'cost' | 'todo' | 'idea' | 'group'}.${string}`;
  /** Who did it. Their present name is put before `text` when it is read, and they are not told themselves. */
  actorId?: string;
  text: string;
  /** The app page to open, such as `/event/<id>?tab=bring`. */
  path: string;
  subjectId?: string;
  /** A person gets at most one entry with this key, however often it is sent. */
  onceKey?: string;
}

export async function notify(ctx: Writer, userIds: Iterable<string>, notice: NewNotice): Promise<void> {
  const recipients = [...new Set(userIds)].filter((userId) => userId !== notice.actorId);
  if (recipients.length === 0) return;
  const told = await ctx.db
    .insertInto('notifications')
    .values(recipients.map((userId) => ({ id: randomUUID(), userId, ...notice, createdAt: ctx.now })))
    .onConflict((clash) => clash.doNothing())
    .returning('userId')
    .execute();
  ctx.hint(
    told.map(({ userId }) => userId),
    'inbox',
  );
}

/** Takes back what a person was told about something that no longer needs them. */
export async function retractNotices(
  ctx: Writer,
  userId: string,
  kind: NewNotice['kind'],
  subjectId: string,
): Promise<void> {
  const { numDeletedRows } = await ctx.db
    .deleteFrom('notifications')
    .where((eb) => eb.and({ userId, kind, subjectId }))
    .executeTakeFirstOrThrow();
  if (numDeletedRows) ctx.hint([userId], 'inbox');
}
