import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { testWorld } from '../../../server/src/testing/world';
import { eventually, phoneOf } from '../testing/phone';
import { calendarRead } from './calendar';
import { moveSlot, planRef, proposeSlot, rewordPlan, slotInput, withdrawSlot } from './plans';

const world = testWorld();

test('changes to a plan made offline show on the calendar as the server will have them', async () => {
  const maya = await world.member('Maya');
  const slots = [1, 2, 3].map((days) => world.span(days));
  const plan = await maya.post('/plans', { title: 'Wlak', timeZone: 'UTC', slots });
  const range = { from: world.span(0).startsAt, to: world.span(30).startsAt };
  const phone = await phoneOf(world, maya);
  await phone.open(calendarRead, range);
  const outline = ({ entries }) => entries.map(({ id, title, startsAt }) => [startsAt, title, id]).sort();

  phone.setOnline(false);
  phone.submit(proposeSlot, slotInput(plan, { id: randomUUID(), ...world.span(4) }));
  phone.submit(moveSlot, slotInput(plan, { ...plan.slots[0], ...world.span(5) }));
  phone.submit(withdrawSlot, slotInput(plan, plan.slots[1]));
  phone.submit(rewordPlan, { ...planRef(plan), title: 'Walk', placeName: '' });
  const offline = outline(phone.sees(calendarRead, range));

  phone.setOnline(true);
  await eventually(() => expect(phone.writes()).toEqual([]));
  expect(offline).toEqual(outline(await maya.get(`/calendar?from=${range.from}&to=${range.to}`)));
});
