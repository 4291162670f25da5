import { bringListRead } from '../features/bring';
import { phoneOf } from './phone';

/** An event with a bring list, open on each guest's phone. The first name is the host. */
export async function potluckOnPhones(world, names, items) {
  const people = await world.friends(...names);
  const { id: eventId } = await world.event(people[0], people.slice(1));
  const listUrl = `/events/${eventId}/bring-items`;
  await people[0].post(listUrl, { items });
  const phones = [];
  for (const person of people) {
    const phone = await phoneOf(world, person);
    await phone.open(bringListRead, { id: eventId });
    const list = () => phone.sees(bringListRead, { id: eventId });
    phones.push(
      Object.assign(phone, { list, item: (label) => list().items.find((item) => item.label === label) }),
    );
  }
  return { eventId, listUrl, phones };
}
