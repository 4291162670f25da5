import { expect, test } from './support/fixtures';

async function openAndKeep(open, person) {
  const page = await open(person);
  await expect(page.getByRole('button', { name: 'Create' })).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return page;
}

test('after one visit the app opens with no signal, with or without the slash', async ({ member, open }) => {
  const page = await openAndKeep(open, await member('Maya'));
  await page.context().setOffline(true);
  for (const path of ['/app', '/app/']) {
    const answer = await page.goto(path);
    expect(answer.fromServiceWorker()).toBe(true);
    await page.getByRole('button', { name: 'Create' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
  }
});

test('the service worker leaves API calls alone', async ({ member, open }) => {
  const page = await openAndKeep(open, await member('Maya'));
  const [answer] = await Promise.all([
    page.waitForResponse('**/openapi.json'),
    page.evaluate(() => void fetch('/openapi.json')),
  ]);
  expect(answer.fromServiceWorker()).toBe(false);
});

test('an open tab still gets the files of its own build after an upgrade', async ({ member, open }) => {
  const page = await openAndKeep(open, await member('Maya'));
  const script = await page.evaluate(async () => {
    const url = '/app/_expo/static/js/web/gone-from-the-server.js';
    await (await caches.open('social-plans-earlier')).put(url, new Response('earlier screen'));
    return (await fetch(url)).text();
  });
  expect(script).toBe('earlier screen');
});
