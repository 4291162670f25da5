import { seriousIssuesIn } from './support/axe';
import { formGroup } from '../server/src/testing/groups';
import { plainPicture } from '../server/src/testing/photos';
import { numberedLines, socketOf } from '../server/src/testing/socket';
import { expect, picture, test } from './support/fixtures';
import { reconnect, restartOffline, stored } from './support/signal';

const field = (page) => page.getByRole('textbox', { name: 'Message' });
const sendButton = (page) => page.getByRole('button', { name: 'Send', exact: true });
const bubble = (page, text) => page.getByRole('button', { name: new RegExp(`, \\d\\d:\\d\\d: ${text}$`) });

async function say(page, text) {
  await field(page).fill(text);
  await expect(sendButton(page)).toBeEnabled();
  await field(page).press('Enter');
  await expect(field(page)).toHaveValue('');
}

/** The texts of the bubbles, oldest first, after scrolling back to this one. */
async function readBackTo(page, oldest) {
  const list = page.getByTestId('messages');
  await expect(async () => {
    await list.evaluate((element) => element.scrollBy(0, 600));
    await expect(bubble(page, oldest)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  const bubbles = await list
    .getByRole('button')
    .evaluateAll((all) => all.map((each) => [each.getBoundingClientRect().top, each.ariaLabel]));
  return bubbles.sort(([a], [b]) => a - b).map(([, label]) => label.split(': ')[1]);
}

test('two browsers chat live, and one that misses 50 messages ends with each once and in order', async ({
  member,
  open,
  server,
}) => {
  const [maya, sam] = [await member('Maya'), await member('Sam')];
  const group = await formGroup(null, maya, [sam]);
  const [mayas, sams] = [
    await open(maya, `/group/${group.id}/chat`),
    await open(sam, `/group/${group.id}/chat`),
  ];
  await expect(sams.getByText('No messages yet')).toBeVisible();
  await picture(sams, 'chat-empty');
  await say(mayas, 'Lake on Sunday?');
  await expect(bubble(sams, 'Lake on Sunday\\?')).toBeVisible();
  await say(sams, 'Count me in');
  await expect(bubble(mayas, 'Count me in')).toBeVisible();

  await field(sams).fill('Typed in a tunnel');
  await sams.context().setOffline(true);
  await expect(sams.getByText("You're offline")).toBeVisible();
  await expect(sendButton(sams)).toBeDisabled();
  const missed = numberedLines(50);
  const mayasPhone = await socketOf(server.url, maya);
  for (const line of missed) await mayasPhone.say(group, line);
  await expect(bubble(mayas, 'Line 50')).toBeInViewport();
  await expect(bubble(sams, 'Line 1')).toBeHidden();
  await picture(sams, 'chat-offline');

  const caughtUp = sams.waitForResponse(/messages\?after=/);
  await reconnect(sams);
  await caughtUp;
  await expect(bubble(sams, 'Line 50')).toBeInViewport();
  await sendButton(sams).click();
  await expect(bubble(mayas, 'Typed in a tunnel')).toBeVisible();
  const whole = ['Lake on Sunday?', 'Count me in', ...missed, 'Typed in a tunnel'];
  for (const page of [sams, mayas]) expect(await readBackTo(page, 'Lake on Sunday\\?')).toEqual(whole);

  // Someone who is reading back keeps their place.
  const placeOf = async () => (await bubble(sams, 'Count me in').boundingBox()).y;
  const place = await placeOf();
  await mayasPhone.say(group, 'One more');
  await stored(sams, 'One more');
  expect(await placeOf()).toBeCloseTo(place, -1);

  await restartOffline(sams);
  await expect(bubble(sams, 'One more')).toBeVisible();
  await reconnect(sams);
  expect(await readBackTo(sams, 'Lake on Sunday\\?')).toEqual([...whole, 'One more']);
});

test('badges, photos, deleting and removal', async ({ member, open, server }) => {
  const [maya, sam] = [await member('Maya'), await member('Sam')];
  const group = await formGroup(null, maya, [sam]);
  await formGroup(null, sam, [], { name: 'Thursday evening board games and pizza' });
  const sams = await open(sam, '/groups');
  const mayas = await open(maya, `/group/${group.id}/chat`);
  await say(mayas, 'The forecast says sun until four, so shall we take the early train and swim first?');
  await (await socketOf(server.url, maya)).say(group, `https://example.com/${'timetable'.repeat(8)}`);
  const way = sams.getByRole('button', { name: 'Chat of Sunday hikers, 2 unread' });
  await expect(way).toBeVisible();
  await picture(sams, 'chat-list');
  await way.click();

  await field(sams).fill('x'.repeat(2001));
  await sendButton(sams).click();
  await expect(sams.getByRole('alert')).toContainText('up to 2000 characters');
  await picture(sams, 'chat-too-long');
  await say(sams, 'Wrong group');
  await bubble(mayas, 'Wrong group').click();
  await picture(mayas, 'chat-sheet');
  await mayas.getByRole('button', { name: 'Delete message' }).click();
  await mayas.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(sams.getByText('Message deleted')).toBeVisible();
  await say(sams, 'Early train it is');

  const chooser = mayas.waitForEvent('filechooser');
  await mayas.getByRole('button', { name: 'Attach a photo' }).click();
  const buffer = await plainPicture(900, 600).png().toBuffer();
  await (await chooser).setFiles({ name: 'lake.png', mimeType: 'image/png', buffer });
  await expect(mayas.getByText('Photo ready to send')).toBeVisible();
  await picture(mayas, 'chat-attached');
  await say(mayas, 'Last year');
  await sams.getByRole('button', { name: 'Photo from Maya' }).click();
  await expect(sams.getByRole('img', { name: 'Photo from Maya' })).toHaveJSProperty('naturalWidth', 900);
  await sams.getByRole('button', { name: 'Close' }).click();
  await picture(sams, 'chat');
  expect(await seriousIssuesIn(sams)).toEqual([]);
  expect((await sam.get('/me/chats')).chats.map(({ unread }) => unread)).toEqual([0, 0]);

  await maya.delete(`/groups/${group.id}/members/${sam.id}`);
  await expect(sams.getByText("That group is gone, or isn't shared with you")).toBeVisible();
  await expect(field(sams)).toBeHidden();
});
