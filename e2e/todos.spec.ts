import { formGroup } from '../server/src/testing/groups';
import { befriend, expect, picture, test } from './support/fixtures';
import { reconnect, restartOffline, stored } from './support/signal';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('acceptance check 8: of two who claim at once, one sees "Already claimed"', async ({ member, open }) => {
  const [maya, sam, jo] = [await member('Maya'), await member('Sam'), await member('Jo')];
  for (const friend of [sam, jo]) await befriend(maya, friend);
  await maya.post('/todos', { title: 'Buy charcoal', mode: 'open' });
  const pages = [await open(sam, '/todos?view=open'), await open(jo, '/todos?view=open')];

  let letThrough;
  const bothTapped = new Promise((resolve) => (letThrough = resolve));
  for (const page of pages) {
    await page.context().route('**/claim', (route) => bothTapped.then(() => route.continue()));
    await button(page, 'Claim Buy charcoal').click();
    await expect(page.getByText('Not confirmed yet')).toBeVisible();
  }
  letThrough();

  await expect.poll(async () => (await maya.get('/todos')).todos[0].state).toBe('claimed');
  const [{ assignee }] = (await maya.get('/todos')).todos;
  const [winner, loser] = assignee.userId === sam.id ? pages : pages.toReversed();
  await expect(loser.getByText('Already claimed')).toBeVisible();
  await expect(loser.getByText(`Claimed by ${assignee.displayName}`)).toBeVisible();
  await picture(loser, 'todos-lost');
  await winner.getByRole('checkbox', { name: 'Done: Buy charcoal' }).click();
  await expect(loser.getByText(/^Done · /)).toBeVisible();
});

test('acceptance check 11: a to-do made offline appears on a second device', async ({ member, open }) => {
  const maya = await member('Maya');
  const [phone, tablet] = [
    await open(maya, '/todos?view=personal'),
    await open(maya, '/todos?view=personal'),
  ];
  await stored(phone, 'lists');
  await picture(phone, 'todos-empty');
  await restartOffline(phone);
  await button(phone, 'New to-do').click();
  await phone.getByLabel('Title').fill('Buy charcoal');
  await choose(phone, 'Tomorrow');
  await phone.getByLabel('Time (optional)').fill('soon');
  await button(phone, 'Add to-do').click();
  await expect(phone.getByText('Type a time such as')).toBeVisible();
  await phone.getByLabel('Time (optional)').fill('6pm');
  await picture(phone, 'todo-new');
  await button(phone, 'Add to-do').click();
  await expect(phone.getByText('Tomorrow, 18:00')).toBeVisible();
  await expect(tablet.getByText('Nothing to do.')).toBeVisible();

  await reconnect(phone);
  await expect(tablet.getByText('Buy charcoal')).toHaveCount(1);
  await expect(tablet.getByText('Tomorrow, 18:00')).toBeVisible();
});

test("a group's list is made, filled, edited and emptied", async ({ member, open }) => {
  const [maya, sam] = [await member('Maya'), await member('Sam')];
  await formGroup(null, maya, [sam]);
  const page = await open(maya, '/todos');
  await page.getByRole('tab', { name: 'Shared' }).click();
  await button(page, 'New list').click();
  await page.getByLabel('Name').fill('Lake trip');
  await button(page, 'Create list').click();
  await button(page, 'Add a to-do to Lake trip').click();
  await page.getByLabel('Title').fill('Book the campsite');
  await choose(page, 'Assign');
  await choose(page, 'Sam');
  await picture(page, 'todo-assign');
  await button(page, 'Add to-do').click();

  await expect.poll(async () => (await sam.get('/todos')).todos.length).toBe(1);
  const [{ id: listId }] = (await sam.get('/todos')).lists;
  await sam.post('/todos', {
    title: 'Borrow the big tent from the club',
    listId,
    dueAt: '2020-06-12T18:00:00Z',
  });
  await expect(page.getByText(/^Overdue · .*2020/)).toBeVisible();
  await picture(page, 'todos-shared');

  await page.getByText('Book the campsite').click();
  await button(page, 'Edit to-do').click();
  await choose(page, 'Open to claim');
  await button(page, 'Save').click();
  await expect(page.getByText('Nobody has claimed it')).toBeVisible();
  await picture(page, 'todo');
  await button(page, 'Delete to-do').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Book the campsite')).toHaveCount(0);
  await expect.poll(async () => (await sam.get('/todos')).todos.length).toBe(1);
});

test('a circle is made, invites its members in one tap, and is deleted', async ({ member, open }) => {
  const [maya, ...friends] = await Promise.all(['Maya', 'Sam', 'Jo', 'Lena'].map((name) => member(name)));
  for (const friend of friends) await befriend(maya, friend);
  const page = await open(maya, '/circles');
  const tick = (name) => page.getByRole('checkbox', { name, exact: true });
  await button(page, 'New circle').click();
  await page.getByLabel('Name').fill('Climbers');
  for (const name of ['Sam', 'Jo']) await tick(name).click();
  await picture(page, 'circle-new');
  await button(page, 'Create circle').click();
  await expect(page.getByText('Jo and Sam')).toBeVisible();
  await picture(page, 'circles');

  await page.goto('/app/plan/new');
  await tick('Climbers').click();
  for (const name of ['Sam', 'Jo']) await expect(tick(name)).toBeChecked();
  await expect(tick('Lena')).not.toBeChecked();
  await picture(page, 'circle-invited');

  const other = await open(maya, '/circles');
  await other.getByText('Climbers').click();
  await other.getByLabel('Name').fill('Renamed');
  await button(other, 'Delete circle').click();
  await button(other, 'Delete').click();
  await expect(other.getByText(/^Put up to 12/)).toBeVisible();
  await expect(tick('Climbers')).toBeHidden();
});
