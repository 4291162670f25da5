import { formGroup } from '../server/src/testing/groups';
import { expect, hostEvent, picture, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('an owner starts a community, and groups join it from either side', async ({ member, open }) => {
  const [maya, sam] = [await member('Maya'), await member('Sam')];
  const runners = await formGroup(null, sam, [], { name: 'Canal runners', visibility: 'public' });
  const choir = await formGroup(null, sam, [], { name: 'Kitchen choir', category: 'Music' });
  await hostEvent(sam, [], { title: 'Spring concert', groupId: choir.id });

  const page = await open(maya, '/communities');
  await button(page, 'New community').click();
  await page.getByLabel('Name', { exact: true }).fill('Riverside neighbours');
  await picture(page, 'community-new');
  await button(page, 'Create').click();
  await button(page, 'Add a group').click();
  await page.getByLabel('Search public groups').fill('canal');
  await expect(button(page, 'Invite Canal runners')).toBeVisible();
  await picture(page, 'community-invite');
  await button(page, 'Invite Canal runners').click();

  const sams = await open(sam, `/group/${runners.id}/settings`);
  await button(sams, 'Accept Riverside neighbours').scrollIntoViewIfNeeded();
  await picture(sams, 'community-settings');
  await button(sams, 'Accept Riverside neighbours').click();
  await expect(button(page, 'Unlink: Canal runners')).toBeVisible();
  await sams.goto(`/app/group/${choir.id}/settings`);
  await sams.getByRole('button', { name: /^Join a community/ }).click();
  await sams.getByLabel('Search communities').fill('riverside n');
  await button(sams, 'Ask to join Riverside neighbours').click();
  await expect(button(page, 'Accept Kitchen choir')).toBeVisible();
  await picture(page, 'community-owner');
  await button(page, 'Accept Kitchen choir').click();

  await expect(sams.getByText("This group's community")).toBeVisible();
  await sams.goto('/app/communities');
  await expect(sams.getByText('A group of yours is in it')).toBeVisible();
  await picture(sams, 'community-list');
  await sams.getByRole('button', { name: /^Riverside neighbours/ }).click();
  await expect(sams.getByText('Spring concert')).toBeVisible();
  await expect(page.getByText('Spring concert')).toBeHidden();
  await picture(sams, 'community-page');

  await button(page, 'Unlink: Kitchen choir').click();
  await button(page, 'Unlink').click();
  await expect(sams.getByText('Spring concert')).toBeHidden();
  await button(page, 'Edit community').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete community').click();
  await expect(page.getByText('Search for one, or start your own.')).toBeVisible();
});
