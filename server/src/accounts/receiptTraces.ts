import { DELETED_USER_NAME } from '@social-plans/core';
import type { Writer } from '../http/context';
import type { User } from './users';

const BLANKS = { displayName: DELETED_USER_NAME, handle: null, photoUrl: null, diets: [] };

/** Keeps the answer's shape, since an app that sends the write again still has to read it. */
function without({ id, displayName }: User, answer: string): string {
  return JSON.stringify(JSON.parse(answer), (key, value: Record<string, unknown> | null) => {
    // The bring list explains what it left out in sentences that name people.
    if (key === 'skipped' && Array.isArray(value))
      return value.map((line: string) => line.replaceAll(`${displayName} `, `${DELETED_USER_NAME} `));
    // A like is answered with the whole idea.
    if (value?.authorId === id && 'likers' in value) return { ...value, text: '', placeName: null };
    if (value?.userId !== id && value?.id !== id) return value;
    return { ...value, ...Object.fromEntries(Object.entries(BLANKS).filter(([field]) => field in value)) };
  });
}

/** Other people's receipts hold whole answers, such as an event with its guests. */
export async function blankInReceipts({ db }: Writer, user: User): Promise<void> {
  const nameInJson = JSON.stringify(user.displayName).slice(1, -1);
  // The engines read a backslash in a pattern differently, and a wildcard only finds a few rows too many.
  const namePattern = `%"skipped":%${nameInJson.replaceAll('\\', '_').replaceAll('%', '_')}%`;
  const mentions = await db
    .selectFrom('receipts')
    .select(['userId', 'key', 'answer'])
    .where((eb) => eb('answer', 'like', `%${user.id}%`).or('answer', 'like', namePattern))
    .execute();
  for (const { userId, key, answer } of mentions) {
    const blanked = without(user, answer);
    if (blanked === answer) continue;
    await db
      .updateTable('receipts')
      .set({ answer: blanked })
      .where((eb) => eb.and({ userId, key }))
      .execute();
  }
}
