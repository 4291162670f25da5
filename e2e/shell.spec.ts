import { expect, picture, test } from './support/fixtures';

test('the plus sheet opens, and closes on Escape', async ({ member, open }) => {
  const page = await open(await member('Maya'));
  await page.getByRole('button', { name: 'Create' }).click();
  await expect(page.getByRole('dialog', { name: 'Start something' })).toBeVisible();
  await picture(page, 'create-sheet');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});
