import type { Plan } from '@social-plans/core/contract';
import { hoursOn, LOCAL_ZONE, type Caller } from '../api';
import { daysToSaturday, type Cast } from './cast';

/** Each person's votes, slot by slot. */
type Ballot = [who: Caller, ...votes: ('yes' | 'maybe' | 'no')[]];

async function propose(organizer: Caller, fields: object, ballots: Ballot[]): Promise<void> {
  const inviteeIds = ballots.map(([who]) => who.id).filter((id) => id !== organizer.id);
  const { slots } = await organizer.call<Plan>('POST /plans', {
    timeZone: LOCAL_ZONE,
    inviteeIds,
    ...fields,
  });
  for (const [who, ...votes] of ballots) {
    for (const [index, value] of votes.entries())
      await who.call('PUT /votes', { slotId: slots[index]!.id, value });
  }
}

/** One plan waits for Theo's vote, and one for him to finalize. */
export async function openPlans({ theo, maya, priya, sam, alex, lena, jo }: Cast): Promise<void> {
  const saturday = daysToSaturday() + 7;
  const evenings = [hoursOn(saturday - 1, 19, 22), hoursOn(saturday, 18, 21), hoursOn(saturday + 1, 15, 18)];
  await propose(priya, { title: 'Board game night', placeName: "Priya's flat", slots: evenings }, [
    [priya, 'yes', 'yes', 'no'],
    [maya, 'yes', 'yes', 'no'],
    [sam, 'maybe', 'yes', 'yes'],
    [alex, 'no', 'yes', 'no'],
    [theo],
    [lena],
  ]);
  const mornings = [hoursOn(saturday + 7, 10, 13), hoursOn(saturday + 8, 11, 14)];
  await propose(theo, { title: "Brunch for Lena's new job", slots: mornings }, [
    [theo, 'yes', 'yes'],
    [lena, 'maybe', 'yes'],
    [maya, 'no', 'yes'],
    [sam, 'yes', 'maybe'],
    [jo],
  ]);
}
