import { hoursOn } from '../api';
import { daysToSaturday, type Cast } from './cast';

/** Maya and Priya share their busy times, and the others' availability is unknown. */
export async function markBusyTimes({ theo, maya, priya }: Cast): Promise<void> {
  const saturday = daysToSaturday();
  await theo.call('POST /busy', hoursOn(1, 18, 20));
  await maya.call('POST /busy', hoursOn(saturday, 8, 13));
  await priya.call('POST /busy', hoursOn(saturday + 1, 8, 16));
  for (const friend of [maya, priya]) await friend.call('PUT /busy/sharing', { sharedWith: 'friends' });
}
