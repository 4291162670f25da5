// What a person does on the screens, for journeys that start with an empty app.
import { randomUUID } from 'node:crypto';
import { expect, PASSWORD } from './fixtures';

/** From the sign-in page, in either of its modes, to the end of profile setup. Returns the handle. */
export async function signUpThroughScreens(page, name, visibility = 'Public') {
  const handle = `u${randomUUID().slice(0, 8)}`;
  await createAccount(page, `${handle}@example.com`);
  await page.getByLabel('Your name').last().fill(name);
  await page.getByLabel('Handle', { exact: true }).fill(handle);
  await page.getByRole('radio', { name: visibility }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeHidden();
  return handle;
}

export async function createAccount(page, email) {
  await page.getByLabel('E-mail').fill(email);
  const create = page.getByRole('button', { name: 'Create account' });
  if (await page.getByText('Welcome back').isVisible()) await create.click();
  await page.getByLabel('Password').fill(PASSWORD);
  await create.click();
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
}

export async function signInThroughScreens(page, email) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** One person asks, and the other accepts. Both end on Home. */
export async function addFriendByHandle(page, handle, theirPage) {
  await page.goto('/app/friends');
  await page.getByLabel('Search by handle').fill(handle);
  await page.getByRole('button', { name: /^Add / }).click();
  await theirPage.goto('/app/friends');
  await theirPage.getByRole('button', { name: /^Accept / }).click();
  await expect(page.getByRole('button', { name: /^Unfriend / })).toBeVisible();
  for (const each of [page, theirPage]) await each.getByRole('button', { name: 'Back' }).click();
}
