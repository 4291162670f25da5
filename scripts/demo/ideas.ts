import { HOUR, toIso } from '@social-plans/core';
import type { Caller } from '../api';
import type { Cast } from './cast';

async function float(author: Caller, idea: object, likers: Caller[]): Promise<void> {
  const { id } = await author.call('POST /ideas', idea);
  for (const liker of likers) await liker.call(`PUT /ideas/${id}/like`, { liked: true });
}

/** One idea for Theo to like, one for him to plan, and two friends who are free. */
export async function shareIdeas({ theo, maya, priya, sam, alex, lena, jo }: Cast): Promise<void> {
  await float(theo, { text: 'Karaoke one of these Fridays?', expiresInDays: 7 }, [jo, priya, maya]);
  await float(sam, { text: 'Sunrise swim before work?', placeName: 'North shore' }, [maya, lena, alex, jo]);
  await priya.call('PUT /status', { emoji: '☕', endsAt: toIso(Date.now() + 3 * HOUR) });
  await sam.call('PUT /status', { emoji: '🏃', endsAt: toIso(Date.now() + 6 * HOUR) });
}
