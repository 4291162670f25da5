import { befriend, expect, hostEvent, picture, test } from './support/fixtures';

const field = (page) => page.getByRole('textbox', { name: 'Add an item or paste a list' });
const button = (within, name) => within.getByRole('button', { name, exact: true });
const sheet = (page) => page.getByRole('dialog');
const row = (page, name) => sheet(page).getByRole('group', { name, exact: true });
const listPath = (event) => `/events/${event.id}/bring-items`;
const openList = (open, person, event) => open(person, `/event/${event.id}?tab=bring`);

async function paste(page, text) {
  await field(page).click();
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press('ControlOrMeta+V');
}

async function typeLine(page, line) {
  await page.keyboard.type(line);
  await page.keyboard.press('Enter');
}

/** Maya hosts. `listed()` is the server's list, as "label ×quantity claimers ?asked". */
async function party(member, guestNames = [], items = []) {
  const host = await member('Maya');
  const guests = await Promise.all(guestNames.map((name) => member(name)));
  await befriend(host, ...guests);
  const event = await hostEvent(host, guests);
  for (const guest of guests) await guest.post(`/events/${event.id}/rsvp`, { value: 'going' });
  const added = items.length > 0 ? (await host.post(listPath(event), { items })).items : [];
  const nameOf = ({ userId }) => [host, ...guests].find(({ id }) => id === userId).name;
  const listed = async () =>
    (await host.get(listPath(event))).items.map(({ label, quantity, claims, asks }) =>
      [`${label} ×${quantity}`, ...claims.map(nameOf), ...asks.map((ask) => `?${nameOf(ask)}`)].join(' '),
    );
  return { host, guests, event, added, listed };
}

test('group chat: a copy pasted back applies only what people added to it', async ({ member, open }) => {
  const { host, guests, event, added, listed } = await party(
    member,
    ['Priya', 'Sam Okafor', 'Sam Lind'],
    [
      { label: 'Lasagne', section: 'Food' },
      { label: 'Salad', section: 'Food' },
      { label: 'Trifle', section: 'Food' },
      { label: 'Ice', quantity: 3, unit: 'bags', section: 'Drinks' },
      { label: 'Lemonade', section: 'Drinks' },
    ],
  );
  const [priya] = guests;
  const [lasagne, , trifle] = added;
  await priya.put(`/bring-items/${lasagne.id}/claim`, { quantity: 1 });
  const page = await openList(open, host, event);
  await button(page, 'List options').click();
  await button(page, 'Copy as text').click();
  await expect(page.getByText(/^Copied/)).toBeVisible();
  await picture(page, 'chat-copied');
  const copy = await page.evaluate(() => navigator.clipboard.readText());
  await page.keyboard.press('Escape');

  await paste(page, copy);
  await expect(page.getByText('Nothing was added to this copy of the list')).toBeVisible();

  await priya.put(`/bring-items/${lasagne.id}/claim`, { quantity: 0 });
  await host.delete(`/bring-items/${trifle.id}`);
  await expect(page.getByText('Trifle')).toBeHidden();
  await paste(
    page,
    copy
      .replace('☐ Salad — still needed', '☑ Salad — Priya ✓')
      .replace('3 bags still needed', '3 bags still needed Maya x2')
      .replace('Lemonade — still needed', 'Lemonade — still needed Sam\n6 limes'),
  );
  await expect(sheet(page).getByRole('group')).toHaveCount(4);
  await expect(row(page, 'Lemonade')).toContainText('Which Sam?');
  await picture(page, 'chat-pasted-back');
  await button(row(page, 'Lemonade'), 'Sam Lind').click();
  await button(page, 'Apply 4').click();
  await expect
    .poll(listed)
    .toEqual(['Lasagne ×1', 'Salad ×1 ?Priya', 'Ice ×3 Maya', 'Lemonade ×1 ?Sam Lind', 'limes ×6']);
  await picture(page, 'chat-applied');

  await button(page, 'Undo').click();
  await expect.poll(listed).toEqual(['Lasagne ×1', 'Salad ×1', 'Ice ×3', 'Lemonade ×1']);
});

test('a paste is added by one tap in one request, and Undo says what it skipped', async ({
  member,
  open,
}) => {
  const { host, guests, event, listed } = await party(member, ['Priya'], [{ label: 'Ice' }]);
  const page = await openList(open, host, event);
  const posts = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));
  await paste(page, 'Drinks:\r\n- 3 bottles red wine\r\n- 7up\r\n- ice\r\nSnacks:\r\n- 20 samosas - Priya');
  await expect(row(page, 'ice')).toContainText('Already on the list');
  await picture(page, 'paste-preview');
  await button(page, 'Add 3').click();
  await expect.poll(listed).toEqual(['Ice ×1', 'red wine ×3', '7up ×1', 'samosas ×20 ?Priya']);
  expect(posts).toHaveLength(1);
  await expect(field(page)).toHaveValue('');

  const { items } = await host.get(listPath(event));
  await guests[0].put(`/bring-items/${items[2].id}/claim`, { quantity: 1 });
  await button(page, 'Undo').click();
  await expect(page.getByText('7up stays, because Priya has claimed it')).toBeVisible();
  expect(await listed()).toEqual(['Ice ×1', '7up ×1 Priya']);
});

test('preview rows are changed, restored or dropped, and closing keeps the text', async ({
  member,
  open,
}) => {
  const { host, event, listed } = await party(member);
  const page = await openList(open, host, event);
  const long = 'a very long cake '.repeat(6).trim();
  const text = `9 lives\n2 melons\nkazoo\n${long}`;
  await paste(page, text);
  await button(page, 'Cancel').click();
  await expect(field(page)).toHaveValue(text);
  await picture(page, 'paste-kept');
  await button(page, 'Add to the list').click();

  await row(page, 'lives').click();
  await button(page, 'Keep as typed').click();
  await row(page, 'kazoo').click();
  await sheet(page).getByRole('button', { name: 'Leave out' }).first().click();
  await row(page, 'melons').click();
  await page.getByRole('textbox', { name: 'Count' }).fill('5');
  await picture(page, 'paste-editing');
  await button(page, 'Fix 1 row').click();
  await expect(row(page, long)).toContainText('80');
  await row(page, long).click();
  await page.getByRole('textbox', { name: 'Item', exact: true }).fill('cake');
  await button(page, 'Add 3').click();
  await expect.poll(listed).toEqual(['9 lives ×1', 'melons ×5', 'cake ×1']);
});

test('a paste of 1,000 lines is added, and a longer one is refused and kept', async ({ member, open }) => {
  const { host, event, listed } = await party(member);
  const page = await openList(open, host, event);
  const lines = (count) => Array.from({ length: count }, (_, index) => `prize no${index}`).join('\n');
  await paste(page, lines(1001));
  await expect(page.getByText('A paste can have up to 1,000 lines, and this has 1,001')).toBeVisible();
  await expect(field(page)).toHaveValue(lines(1001));
  await field(page).fill(lines(1000));
  await button(page, 'Add to the list').click();
  await button(page, 'Add 1000').click();
  await expect.poll(async () => (await listed()).length).toBe(1000);
});

test('typed lines are added at once, and a duplicate is never merged unasked', async ({ member, open }) => {
  const { host, event, listed } = await party(member);
  const page = await openList(open, host, event);
  await field(page).click();
  await typeLine(page, '2 bags of ice');
  await typeLine(page, '9 lives');
  await picture(page, 'typed');
  await button(page, 'Keep as typed').click();
  await field(page).click();
  await typeLine(page, 'ICE');
  await picture(page, 'typed-duplicate');
  await button(page, 'Raise the count').click();
  await field(page).click();
  await typeLine(page, 'Ice');
  await button(page, 'Add anyway').click();
  await field(page).click();
  await typeLine(page, "I'm bringing pie");
  await page.getByRole('checkbox', { name: "I'm bringing…" }).click();
  await typeLine(page, '4 chairs');
  await expect.poll(listed).toEqual(['ice ×3', '9 lives ×1', 'Ice ×1', 'pie ×1 Maya', 'chairs ×4 Maya']);
});

test("an empty list starts from a starter, or from a past event's items alone", async ({ member, open }) => {
  const { host, event, listed } = await party(member);
  const past = await hostEvent(host, [], { title: 'Spring picnic' });
  await host.post(listPath(past), { items: [{ label: 'Rugs', quantity: 2, bringerId: host.id }] });
  await host.post(`/events/${past.id}/cancel`, {});
  const page = await openList(open, host, event);
  await expect(page.getByText('Spring picnic')).toBeVisible();
  await picture(page, 'empty-list');

  await button(page, 'Potluck').click();
  await picture(page, 'starter');
  await page.getByRole('button', { name: /^Add \d+$/ }).click();
  await expect.poll(listed).toContain('Main dish ×3');
  await button(page, 'Undo').click();

  await page.getByRole('button', { name: /Spring picnic/ }).click();
  await button(page, 'Add 1').click();
  await expect.poll(listed).toEqual(['Rugs ×2']);
});
