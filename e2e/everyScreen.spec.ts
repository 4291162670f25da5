// With SCREENSHOTS set, this is also a walk through the app. WALK picks its conditions and leaves out axe, and ONLY is a
// pattern for the screens' names: SCREENSHOTS=/tmp/shots WALK=small ONLY=bring npx playwright test everyScreen
import { readdirSync } from 'node:fs';
import { seriousIssuesIn } from './support/axe';
import { expect, picture, test } from './support/fixtures';
import { everyScreen } from './support/screens';
import { moveTo, watchLoading } from './support/settled';

const CONDITIONS = {
  usual: { viewport: { width: 390, height: 844 } },
  small: { viewport: { width: 320, height: 568 } },
  wide: { viewport: { width: 1280, height: 800 } },
  long: { viewport: { width: 320, height: 640 }, longNames: true },
  large: { viewport: { width: 390, height: 844 }, textScale: 2 },
  offline: { viewport: { width: 390, height: 844 }, network: (route) => route.abort() },
  stalled: { viewport: { width: 390, height: 844 }, network: () => {} },
};
const { WALK, ONLY = '' } = process.env;
const { viewport, longNames, textScale, network } = CONDITIONS[WALK ?? 'usual'];
const only = new RegExp(ONLY);

/** It only closes the sign-in window again. */
const NO_SCREEN = ['sign-in-return'];

function routeFiles() {
  return readdirSync(new URL('../mobile/app', import.meta.url), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('(tabs)/', '').replace(/(\/?index)?\.tsx$/, ''));
}

/** As a phone's text size setting does it: words grow, headings up to 40 points, and icons and spacing stay. */
function enlargeText(scale) {
  const words = [
    ...document.querySelectorAll(':is([dir=auto], [dir=auto] span):not([aria-hidden] *), input, textarea'),
  ]
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => style.fontFamily.includes('Figtree'))
    .filter(({ element }) => !element.style.lineHeight.endsWith('px'))
    .map(({ element, style }) => ({
      element,
      size: parseFloat(style.fontSize),
      line: parseFloat(style.lineHeight),
    }));
  for (const { element, size, line } of words) {
    const growth = Math.min(scale, 40 / size);
    Object.assign(element.style, { fontSize: `${size * growth}px`, lineHeight: `${line * growth}px` });
  }
}

/** A browser has no font scale to report, so the app is told of a window that holds as few lines. */
function shortenWindow(scale) {
  Object.defineProperty(visualViewport, 'height', { value: innerHeight / scale });
  visualViewport.dispatchEvent(new Event('resize'));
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

  const visits = new Map();
  for (const [index, { who, route, path, taps }] of screens.entries()) {
    const name = [route || 'home', path.split('=')[1], ...taps].join(' ').match(/\w+/g).join('-');
    if (!only.test(name) || (network && taps.length > 0)) continue;
    if (!visits.has(who)) {
      const page = await open(who, '/nowhere', {
        viewport,
        serviceWorkers: 'block',
        reducedMotion: 'reduce',
      });
      visits.set(who, { page, settled: watchLoading(page) });
      await visits.get(who).settled();
      if (textScale) await page.evaluate(shortenWindow, textScale);
      if (network) await page.route(({ pathname }) => !pathname.startsWith('/app/'), network);
    }
    const { page, settled } = visits.get(who);
    await test.step(name, async () => {
      await moveTo(page, path);
      await settled({ withoutAnswers: Boolean(network) });
      for (const words of taps) {
        const control = page.getByLabel(words, { exact: true }).or(page.getByText(words, { exact: true }));
        await control.filter({ visible: true }).last().click();
        await settled();
      }
      if (textScale) await page.evaluate(enlargeText, textScale);
      await picture(page, `${String(index).padStart(2, '0')}-${name}`);
      expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(viewport.width);
      if (!WALK) expect.soft(await seriousIssuesIn(page), name).toEqual([]);
      // What was tapped open must not outlast its screen.
      if (taps.length > 0) {
        await moveTo(page, '/nowhere');
        await settled();
      }
    });
  }
});
