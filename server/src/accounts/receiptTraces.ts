import { DELETED_USER_NAME } from '@social-plans/core';
import type { Writer } from '../http/context';

const BLANKS = { displayName: DELETED_USER_NAME, handle: null, photoUrl: null, diets: [] };

/** Keeps the answer's shape, since an app that sends the write again still has to read it. */
function without(goneId: string, answer: string): string {
  return JSON.stringify(JSON.parse(answer), (key, value: Record<string, unknown> | null) => {
    // The bring list explains what it left out in sentences, which can hold any name that they ever had.
    if (key === 'skipped') return [];
    // A like is answered with the whole idea.
    if (value?.authorId === goneId && 'likers' in value) return { ...value, text: '', placeName: null };
    if (value?.userId !== goneId && value?.id !== goneId) return value;
    return { ...value, ...Object.fromEntries(Object.entries(BLANKS).filter(([field]) => field in value)) };
  });
}

/** Other people's receipts hold whole answers, such as an event with its guests. */
export async function blankInReceipts({ db }: Writer, goneId: string): Promise<void> {
  const fellowGuests = db
    .selectFrom('eventGuests as theirs')
    .innerJoin('eventGuests as others', 'others.eventId', 'theirs.eventId')
    .select('others.userId')
    .where('theirs.userId', '=', goneId);
  const mentions = await db
    .selectFrom('receipts')
    .select(['userId', 'key', 'answer'])
    .where((eb) =>
      eb.or([
        eb('answer', 'like', `%${goneId}%`),
        eb('userId', 'in', fellowGuests).and('answer', 'like', '%"skipped":["%'),
      ]),
    )
    .execute();
  for (const { userId, key, answer } of mentions) {
    const blanked = without(goneId, answer);
    if (blanked === answer) continue;
    await db
      .updateTable('receipts')
      .set({ answer: blanked })
      .where((eb) => eb.and({ userId, key }))
      .execute();
  }
}
