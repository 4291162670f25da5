import type { BringList, EventLink, NewBringItem } from '@social-plans/core/contract';
import { enter, hoursOn, LOCAL_ZONE, type Caller } from '../api';
import { daysToSaturday, type Cast } from './cast';

type Claim = [who: Caller, quantity: number, note?: string, tags?: string[]];
type SampleItem = NewBringItem & { claims?: Claim[] };

async function invite(host: Caller, guests: Caller[], fields: object): Promise<string> {
  const guestIds = guests.map(({ id }) => id);
  const { id } = await host.call('POST /events', { timeZone: LOCAL_ZONE, guestIds, ...fields });
  for (const guest of guests) await guest.call(`POST /events/${id}/rsvp`, { value: 'going' });
  return id;
}

/** Returns each item's id by its label. */
async function fillList(host: Caller, eventId: string, samples: SampleItem[]): Promise<Map<string, string>> {
  const { items } = await host.call<Pick<BringList, 'items'>>(`POST /events/${eventId}/bring-items`, {
    items: samples.map(({ claims: _, ...item }) => item),
  });
  const ids = new Map(items.map(({ label, id }) => [label, id]));
  for (const { label, claims = [] } of samples) {
    for (const [who, quantity, note, tags] of claims) {
      await who.call(`PUT /bring-items/${ids.get(label)}/claim`, { quantity, note, tags });
    }
  }
  return ids;
}

/** Returns the event's link. */
export async function gardenPotluck(url: string, cast: Cast): Promise<string> {
  const { theo, maya, priya, sam, alex, lena, jo } = cast;
  const id = await invite(maya, [theo, priya, sam, alex, lena, jo], {
    title: 'Garden potluck',
    placeName: "Maya's garden, 14 Linden Road",
    description: 'Come through the side gate. If it rains, we move into the kitchen.',
    ...hoursOn(daysToSaturday(), 18, 22),
  });
  const rsvp = `POST /events/${id}/rsvp`;
  await priya.call(rsvp, { value: 'going', extraGuests: 1 });
  await sam.call(rsvp, { value: 'going', extraGuests: 2 });
  await alex.call(rsvp, { value: 'going', extraGuests: 1, diets: ['nut_allergy'], dietsShared: true });
  await lena.call(rsvp, { value: 'going', diets: ['vegan'], dietsShared: true });
  const link = await maya.call<EventLink>(`POST /events/${id}/link`);
  const rosa = await enter(url, 'POST /auth/guest', { code: link.code, displayName: 'Rosa', rsvp: 'going' });
  const ben = await enter(url, 'POST /auth/guest', { code: link.code, displayName: 'Ben', rsvp: 'going' });

  const mains: Claim[] = [
    [priya, 1, 'chicken curry', ['gluten_free']],
    [sam, 1, 'lasagne', ['vegetarian']],
    [jo, 1, 'lentil bake', ['vegan']],
  ];
  const rolls: Claim[] = [
    [alex, 12],
    [lena, 12],
  ];
  // prettier-ignore
  const ids = await fillList(maya, id, [
    { section: 'Mains', label: 'Main dish', quantity: 3, claims: mains },
    { section: 'Mains', label: 'Bread rolls', perPerson: 2, claims: rolls },
    { section: 'Drinks', label: 'Ice', quantity: 3, unit: 'bags', claims: [[theo, 2]] },
    { section: 'Drinks', label: 'Lemonade', quantity: 4, unit: 'bottles' },
    { section: 'Drinks', label: 'Red wine', quantity: 3, unit: 'bottles', claims: [[ben, 3]] },
    { section: 'Sides', label: 'Green salad', claims: [[lena, 1, 'with lemon dressing', ['vegan']]] },
    { section: 'Sides', label: 'Potato salad', claims: [[maya, 1]] },
    { section: 'Sides', label: 'Hummus', note: 'No tahini, please', claims: [[priya, 1]] },
    { section: 'Desserts', label: 'Cake', claims: [[rosa, 1, 'carrot cake', ['contains_nuts']]] },
    { section: 'Desserts', label: 'Strawberries', quantity: 2, unit: 'kg' },
    { section: 'Gear', label: 'Speaker', claims: [[sam, 1]] },
    { section: 'Gear', label: 'Plates', perPerson: 1, claims: [[maya, 12]] },
    { section: 'Gear', label: 'A chair', everyonesOwn: true },
  ]);
  await theo.call(`PUT /bring-items/${ids.get('Ice')}/packed`, { packed: true });
  await jo.call(rsvp, { value: 'declined' });
  return link.url;
}

export async function lakeCamping({ theo, maya, sam, alex, lena }: Cast): Promise<string> {
  const friday = daysToSaturday() + 20;
  const id = await invite(sam, [theo, maya, alex, lena], {
    title: 'Lake camping',
    placeName: 'North shore campsite',
    startsAt: hoursOn(friday, 16, 17).startsAt,
    endsAt: hoursOn(friday + 2, 11, 12).endsAt,
  });
  await maya.call(`POST /events/${id}/rsvp`, { value: 'maybe' });
  await fillList(sam, id, [
    { section: 'Camp', label: 'Two-person tent', quantity: 3, claims: [[sam, 2]] },
    { section: 'Camp', label: 'Sleeping bag', everyonesOwn: true },
    { section: 'Camp', label: 'Firewood', quantity: 2, unit: 'bundles', claims: [[alex, 2]] },
    { section: 'Kitchen', label: 'Gas stove', bringerId: theo.id },
    { section: 'Kitchen', label: 'Coffee', claims: [[lena, 1]] },
    { section: 'Kitchen', label: 'Water', perPerson: 4, unit: 'litres' },
  ]);
  return id;
}
