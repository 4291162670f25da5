import { expect } from './fixtures';

async function isDrawn(mayLoad) {
  await document.fonts.ready;
  await new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)));
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((each) => each.checkVisibility());
  return shown('main').length > 0 && (mayLoad || shown('[aria-label=Loading]').length === 0);
}

/** Returns a function that waits until the page has drawn a screen and has nothing more on its way. */
export function watchLoading(page) {
  const inFlight = new Set();
  let started = 0;
  page.on('request', (request) => {
    started += 1;
    inFlight.add(request);
  });
  for (const end of ['requestfinished', 'requestfailed']) page.on(end, (request) => inFlight.delete(request));

  return ({ withoutAnswers = false } = {}) => {
    const isAwaited = (request) => !withoutAnswers || request.resourceType() !== 'fetch';
    async function isSettled() {
      const before = started;
      return (
        ![...inFlight].some(isAwaited) && (await page.evaluate(isDrawn, withoutAnswers)) && started === before
      );
    }
    return expect.poll(isSettled, { intervals: [30], timeout: 30_000 }).toBe(true);
  };
}

/** Goes to an address as the browser's Back button does, without loading the app again. */
export function moveTo(page, path) {
  return page.evaluate(
    (url) => {
      history.replaceState(history.state, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    },
    path.startsWith('http') ? new URL(path).pathname : `/app${path}`,
  );
}
