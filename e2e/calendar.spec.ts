import { readFile } from 'node:fs/promises';
import ICAL from 'ical.js';
import { befriend, evening, expect, hostEvent, picture, test } from './support/fixtures';
import { reconnect, restartOffline, stored } from './support/signal';

const DAY = 86_400_000;
const button = (page, name) => page.getByRole('button', { name, exact: true });
const dayIn = (days) => new Date(Date.now() + days * DAY).toISOString().slice(0, 10);
const at = (days, clock) => `${dayIn(days)}T${clock}:00.000Z`;

test("acceptance check 6: suggested times avoid an invitee's shared block tomorrow", async ({
  member,
  open,
}) => {
  const [maya, sam, jo] = [await member('Maya'), await member('Sam'), await member('Jo')];
  await befriend(maya, sam, jo);
  // Maya is free only tomorrow evening, so that the weekday on which this runs makes no difference.
  await maya.post('/busy', { startsAt: at(0, '00:00'), endsAt: at(1, '18:00') });
  await maya.post('/busy', { startsAt: at(2, '00:00'), endsAt: at(16, '00:00') });

  const his = await open(sam, '/calendar');
  await button(his, 'Add a busy time').click();
  await his.getByRole('radio', { name: 'Tomorrow' }).click();
  await his.getByLabel('Starts').fill('6pm');
  await his.getByLabel('Ends', { exact: true }).fill('8');
  await picture(his, 'busy-add');
  await button(his, 'Save time').click();
  await expect(his.getByText('18:00 – 20:00', { exact: true })).toBeVisible();

  const hers = await open(maya, '/calendar');
  await button(hers, "Friends' busy times").click();
  await expect(hers.getByText(/No friend shares/)).toBeVisible();
  await button(his, 'Share busy times').click();
  await his.getByRole('switch', { name: 'All friends' }).click();
  await expect(his.getByText('All your friends see your busy times.')).toBeVisible();
  await picture(his, 'busy-share');
  await expect(hers.getByRole('dialog').getByText(/18:00 – 20:00/)).toBeVisible();
  await picture(hers, 'busy-friends');

  await hers.goto('/app/plan/new');
  for (const name of ['Sam', 'Jo']) await hers.getByRole('checkbox', { name }).click();
  await button(hers, 'Suggest times').click();
  await expect(hers.getByText('Availability unknown: Jo', { exact: true })).toBeVisible();
  await expect(hers.getByRole('dialog').getByText(/\d\d:\d\d/)).toHaveText(['20:00 – 22:00']);
  await picture(hers, 'suggest');
  await hers.getByRole('radio', { name: '3 h' }).click();
  await expect(hers.getByText(/No time suits everyone/)).toBeVisible();
  await hers.getByRole('radio', { name: '1 h' }).click();
  await button(hers, 'Use these times').click();
  await hers.getByLabel('Title').fill('Cards');
  await picture(hers, 'suggest-used');
  await button(hers, 'Start the vote').click();
  await expect
    .poll(async () => (await sam.get('/plans')).plans[0]?.slots.map(({ startsAt }) => startsAt))
    .toEqual([at(1, '20:00'), at(1, '21:00')]);
});

test('the calendar shows my days in three views, also with no signal, and an event saves as a file', async ({
  member,
  open,
}) => {
  const [maya, sam] = [await member('Maya'), await member('Sam', { countryCode: 'DE' })];
  await befriend(maya, sam);
  const camping = { title: 'Tents, lake; stars', startsAt: at(0, '16:00'), endsAt: at(2, '12:00') };
  await hostEvent(maya, [sam], camping);
  await maya.post('/plans', {
    title: 'Board game night',
    timeZone: 'UTC',
    inviteeIds: [sam.id],
    slots: [evening(4), evening(5)],
  });
  await sam.post('/todos', { title: 'Buy charcoal', dueAt: at(0, '23:59') });
  await sam.post('/busy', evening(3));

  const page = await open(sam);
  await stored(page, 'Buy charcoal', 'holidays');
  await restartOffline(page);
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(button(page, /^Today, [23] entries, selected/)).toBeVisible();
  await expect(page.getByRole('button', { name: /Buy charcoal/ })).toBeVisible();
  await picture(page, 'calendar-month');

  const event = page.getByRole('button', { name: /^Tents, lake.*(From|All day|Until)/ });
  await page.getByRole('tab', { name: 'Week' }).click();
  await expect(event.first()).toContainText('From 16:00');
  await picture(page, 'calendar-week');
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await expect(event).toContainText(['From 16:00', 'All day', 'Until 12:00']);
  await picture(page, 'calendar-agenda');
  await page.getByRole('button', { name: /^Remove busy time/ }).click();
  await expect(page.getByRole('button', { name: /^Remove busy time/ })).toBeHidden();
  await expect(page.getByText('18:00 – 22:00 · Proposed')).toHaveCount(2);

  await reconnect(page);
  await expect
    .poll(() => sam.get(`/busy?from=${at(0, '00:00')}&to=${at(9, '00:00')}`))
    .toEqual({ blocks: [] });
  await event.first().click();
  await page.getByRole('tab', { name: 'Info' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save to calendar').click(),
  ]);
  const file = new ICAL.Component(ICAL.parse(await readFile(await download.path(), 'utf8')));
  expect(download.suggestedFilename()).toBe('Tents-lake-stars.ics');
  expect(file.getFirstSubcomponent('vevent').getFirstPropertyValue('summary')).toBe(camping.title);
});
