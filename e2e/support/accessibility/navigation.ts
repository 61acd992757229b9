const SCREEN_WAIT = { pollIntervalMs: 25, idleMs: 50, timeoutMs: 20_000 };

/** Closes every open screen, then opens `path` without a page load. */
export async function navigateInApp(page, path) {
  const isDismissing = await page.evaluate(() => {
    const canDismiss = window.DEV_ROUTER.canDismiss();
    if (canDismiss) window.DEV_ROUTER.dismissTo('/calm');
    return canDismiss;
  });
  if (isDismissing) await page.waitForURL('/calm', { timeout: SCREEN_WAIT.timeoutMs });
  await page.evaluate((href) => window.DEV_ROUTER.navigate(href), path);
  await page.waitForURL(({ pathname }) => pathname === path.split('?')[0], {
    timeout: SCREEN_WAIT.timeoutMs,
  });
}

/** Runs in the page. Resolves once a heading is shown, nothing is loading and the text is stable. */
async function pollScreen({ loadingText, pollIntervalMs, idleMs, timeoutMs }) {
  const isShown = (selector) =>
    [...document.querySelectorAll(selector)].some(
      (element) => !element.closest('[inert]') && element.checkVisibility(),
    );
  let previousText = null;
  let stableMs = 0;
  for (let elapsedMs = 0; stableMs < idleMs; elapsedMs += pollIntervalMs) {
    if (elapsedMs > timeoutMs) throw new Error(`Screen is still loading after ${timeoutMs} ms`);
    await new Promise((resolve) => setTimeout(resolve, pollIntervalMs));
    const text = document.body.innerText;
    const isLoaded = isShown('h1') && !isShown('[aria-busy=true]') && !text.includes(loadingText);
    stableMs = isLoaded && text === previousText ? stableMs + pollIntervalMs : 0;
    previousText = text;
  }
}

function waitForScreen(page, t) {
  return page.evaluate(pollScreen, { ...SCREEN_WAIT, loadingText: t('common.loading') });
}

/** Opens `visit.path` with each `:name` replaced from `ids`, then presses its buttons in order. */
export async function openVisit(page, { path, buttonKeys = [] }, { t, ids }) {
  await navigateInApp(
    page,
    path.replace(/:(\w+)/g, (_, name) => ids[name]),
  );
  await waitForScreen(page, t);
  for (const buttonKey of buttonKeys) {
    await page
      .getByRole('button', { name: t(buttonKey, { name: '' }) })
      .last()
      .click();
    await waitForScreen(page, t);
  }
}
