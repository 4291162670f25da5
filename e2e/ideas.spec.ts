import { formGroup } from '../server/src/testing/groups';
import { befriend, expect, picture, test } from './support/fixtures';
import { reconnect, restartOffline, stored } from './support/signal';

const button = (page, name) => page.getByRole('button', { name });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function threeFriends(member) {
  const people = await Promise.all(['Maya', 'Sam', 'Jo'].map((name) => member(name)));
  for (const friend of people.slice(1)) await befriend(people[0], friend);
  return people;
}

test('acceptance check 3: a second tap takes a like back, and a liked idea becomes a plan', async ({
  member,
  open,
}) => {
  const [maya, sam, jo] = await threeFriends(member);
  const [hers, his] = [await open(maya), await open(sam)];

  await test.step('Maya posts an idea with no signal', async () => {
    await stored(hers, 'myStatus');
    await restartOffline(hers);
    await button(hers, 'New idea').click();
    await button(hers, 'Post idea').click();
    await expect(hers.getByText("The idea can't be empty")).toBeVisible();
    await hers.getByLabel('Your idea').fill('Camping by the lake before summer ends?');
    await hers.getByLabel('Place (optional)').fill('North shore');
    await picture(hers, 'idea-new');
    await button(hers, 'Post idea').click();
    await expect(shown(hers, '3 days left')).toBeVisible();
    await reconnect(hers);
  });

  await test.step('Sam likes it, and taps again', async () => {
    await button(his, /^Like: Camping/).click();
    await jo.put(`/ideas/${(await jo.get('/feed')).ideas[0].id}/like`, {});
    await expect(button(hers, /^See 2 likes/)).toBeVisible();
    await expect(button(his, /^Liked · 2/)).toBeVisible();
    await picture(his, 'idea-feed');
    await button(his, /^Liked · 2/).click();
    await expect(button(his, /^Like · 1/)).toBeVisible();
  });

  await test.step('Maya plans it with Jo, who still likes it', async () => {
    await button(hers, /^See 1 like/).click();
    await expect(shown(hers, /^Jo$/)).toBeVisible();
    await picture(hers, 'idea-page');
    await button(hers, 'Make it a plan').click();
    await expect(hers.getByLabel('Title')).toHaveValue('Camping by the lake before summer ends?');
    await expect(hers.getByRole('checkbox', { name: 'Jo', exact: true })).toBeChecked();
    const days = hers.getByRole('group', { name: 'Days' }).getByRole('checkbox');
    for (const index of [2, 3]) await days.nth(index).click();
    await button(hers, 'Start the vote').click();
    await expect(his.getByText('Add friends or join a group to see ideas.')).toBeVisible();
    expect((await jo.get('/plans')).plans).toMatchObject([{ placeName: 'North shore' }]);
  });
});

test("an idea posted on a group's page reaches a member who is no friend, until it is deleted", async ({
  member,
  open,
}) => {
  const [maya, sam] = await Promise.all([member('Maya'), member('Sam')]);
  const group = await formGroup(null, maya, [sam]);
  const [hers, his] = [await open(maya, `/group/${group.id}?tab=ideas`), await open(sam)];
  await button(hers, 'Post an idea').click();
  await expect(radio(hers, `${group.name}, group`)).toBeChecked();
  await hers.getByLabel('Your idea').fill('A night walk?');
  await button(hers, 'Post idea').click();
  await button(his, 'Like: A night walk?').click();
  await expect(button(hers, /^See 1 like/)).toBeVisible();
  await picture(hers, 'idea-group');

  await button(hers, /^See 1 like/).click();
  await button(hers, 'Delete idea').click();
  await hers.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(shown(hers, /^No ideas yet/)).toBeVisible();
  await expect(his.getByText('A night walk?')).toBeHidden();
});

test('acceptance check 4: a status for a circle shows to its member until it ends, and to no other friend', async ({
  member,
  open,
}) => {
  const [maya, sam, jo] = await threeFriends(member);
  await maya.post('/circles', { name: 'Climbers', memberIds: [sam.id] });
  const [hers, his] = [await open(maya), await open(sam)];
  await his.clock.install();
  await his.reload();

  await button(hers, 'Set status').click();
  await hers.getByLabel('Emoji').fill('free');
  await button(hers, 'Share status').click();
  await expect(hers.getByText(/exactly one emoji/)).toBeVisible();
  await radio(hers, '☕').click();
  await radio(hers, '1 hour').click();
  await button(hers, /^Who sees it/).click();
  await picture(hers, 'status-audience');
  await radio(hers, 'Climbers').click();
  await picture(hers, 'status-form');
  await button(hers, 'Share status').click();
  await expect(button(hers, /^☕ You till/)).toBeVisible();
  await expect(button(his, /^☕ Maya till/)).toBeVisible();
  await picture(his, 'status-home');

  const outsider = await open(jo);
  await expect(outsider.getByText('Add friends or join a group to see ideas.')).toBeVisible();
  await expect(outsider.getByText(/Maya till/)).toBeHidden();

  await his.clock.fastForward('01:01:00');
  await expect(button(his, /^☕ Maya till/)).toBeHidden();

  await button(hers, /^☕ You till/).click();
  await radio(hers, 'Evening').click();
  await button(hers, 'Clear status').click();
  await expect(button(hers, 'Set status')).toBeVisible();
  await expect.poll(async () => (await sam.get('/feed')).statuses).toEqual([]);
});
