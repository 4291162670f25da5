import { fromWallSpan, hoursText, relativeDayText, toMillis } from '@social-plans/core';
import { expect, test } from 'vitest';
import { viewerZone } from '@/utils/viewerZone';
import { choiceFor, readTimes } from './statusTimes';

const now = toMillis(fromWallSpan({ day: '2027-06-12', start: '15:10', end: '16:00' }, viewerZone).startsAt);

test.each([
  [{ hours: 2 }, 'Today 15:10 – 17:10'],
  [{ start: ' now', end: '6' }, 'Today 15:10 – 18:00'],
  [{ start: '7', end: '10' }, 'Today 19:00 – 22:00'],
  [{ start: '3', end: '5' }, 'Today 15:00 – 17:00'],
  [{ start: '9am', end: 'noon' }, 'Tomorrow 09:00 – 12:00'],
])('%j is %s, also when the form is opened again', (choice, meant) => {
  const { span } = readTimes(choice, now);
  expect(`${relativeDayText(span.startsAt, viewerZone, now)} ${hoursText(span, viewerZone)}`).toBe(meant);
  expect(readTimes(choiceFor(span, now), now).span.endsAt).toBe(span.endsAt);
});

test('what is no time gets an example', () => {
  expect(readTimes({ start: 'Now', end: 'later' }, now)).toMatchObject({
    span: null,
    problem: expect.stringContaining('19:30'),
  });
});
