// With SCREENSHOTS set, this is also the walk through the app. WALK=small, wide, long or large picks its conditions.
import { readdirSync } from 'node:fs';
import { seriousIssuesIn } from './support/axe';
import { expect, picture, test } from './support/fixtures';
import { everyScreen } from './support/screens';

const CONDITIONS = {
  usual: { viewport: { width: 390, height: 844 } },
  small: { viewport: { width: 320, height: 568 } },
  wide: { viewport: { width: 1280, height: 800 } },
  long: { viewport: { width: 320, height: 640 }, longNames: true },
  large: { viewport: { width: 390, height: 844 }, textScale: 2 },
};
const { viewport, longNames, textScale } = CONDITIONS[process.env.WALK ?? 'usual'];

/** It only closes the sign-in window again. */
const NO_SCREEN = ['sign-in-return'];

function routeFiles() {
  return readdirSync(new URL('../mobile/app', import.meta.url), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('(tabs)/', '').replace(/(\/?index)?\.tsx$/, ''));
}

/** As a phone's text size setting does it: words grow, and icons and spacing stay. */
function enlargeText(scale) {
  const words = [...document.querySelectorAll('[dir=auto]:not([aria-hidden] *), input, textarea')]
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => style.fontFamily.includes('Figtree'))
    .map(({ element, style }) => ({
      element,
      size: parseFloat(style.fontSize),
      line: parseFloat(style.lineHeight),
    }));
  for (const { element, size, line } of words)
    Object.assign(element.style, { fontSize: `${size * scale}px`, lineHeight: `${line * scale}px` });
}

// The samples need a server on which nobody has signed up yet.
test.use({ serverSettings: { LOG_LEVEL: 'error' } });

test('every screen opens, fits its window, and has nothing that axe finds serious', async ({
  server,
  open,
}) => {
  test.setTimeout(900_000);
  const screens = await everyScreen(server.url, longNames);
  expect(new Set([...screens.map(({ route }) => route), ...NO_SCREEN])).toEqual(new Set(routeFiles()));

  const pages = new Map();
  for (const [index, { who, route, path, taps }] of screens.entries()) {
    if (pages.has(who)) await pages.get(who).goto(path.startsWith('http') ? path : `/app${path}`);
    else
      pages.set(who, await open(who, path, { viewport, serviceWorkers: 'block', reducedMotion: 'reduce' }));
    const page = pages.get(who);
    await expect(page.getByRole('button').first()).toBeVisible();
    for (const words of taps)
      await page
        .getByLabel(words, { exact: true })
        .or(page.getByText(words, { exact: true }))
        .first()
        .click();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await page.evaluate(() =>
      Promise.all(document.getAnimations().map(({ finished }) => finished.catch(() => null))),
    );
    if (textScale) await page.evaluate(enlargeText, textScale);

    await picture(page, `${String(index).padStart(2, '0')}-${route.replace(/\W+/g, '-')}`);
    expect
      .soft(await page.evaluate(() => document.documentElement.scrollWidth), path)
      .toBeLessThanOrEqual(viewport.width);
    expect.soft(await seriousIssuesIn(page), path).toEqual([]);
  }
});
