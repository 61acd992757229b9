const SCREEN_WAIT = { pollIntervalMs: 40, timeoutMs: 20_000 };

/** Opens `path` without a page load. Replacing the screen keeps the document small for axe. */
export function navigateInApp(page, path) {
  return page.evaluate((href) => window.DEV_ROUTER.replace(href), path);
}

/** Runs in the page. Resolves once a heading is shown, nothing is loading and the text is stable. */
async function pollScreen({ pathname, selector, loadingText, pollIntervalMs, timeoutMs }) {
  const isShown = (shownSelector) =>
    [...document.querySelectorAll(shownSelector)].some(
      (element) => !element.closest('[inert]') && element.checkVisibility(),
    );
  let previousText = null;
  for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += pollIntervalMs) {
    await new Promise((resolve) => setTimeout(resolve, pollIntervalMs));
    const text = document.body.textContent;
    const { startedCount, finishedCount } = window.databaseCalls;
    const isLoaded =
      location.pathname === (pathname ?? location.pathname) &&
      finishedCount >= startedCount &&
      isShown(selector) &&
      !isShown('[aria-busy=true]') &&
      !text.includes(loadingText);
    if (isLoaded && text === previousText) return;
    previousText = isLoaded ? text : null;
  }
  throw new Error(`${location.pathname} shows no loaded ${selector} after ${timeoutMs} ms`);
}

/** Waits until `selector` is shown, at `pathname` if that is given. */
export function waitForScreen({ page, t }, { pathname, selector = 'h1, h2' } = {}) {
  const loadingText = t('common.loading');
  return page.evaluate(pollScreen, { ...SCREEN_WAIT, pathname, selector, loadingText });
}
