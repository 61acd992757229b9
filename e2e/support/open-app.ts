import { trackAppActivity, waitForAppIdle } from './app-activity';
import {
  activatePrecachingWorker,
  deferPrecaching,
  IMAGELESS_WORKER_PATH,
} from './deferred-precaching';

/**
 * A blank page in a new browser profile, which takes the other options. Only `precacheOnLoad`,
 * `goOffline` or `launchAppOffline` fills its offline cache.
 */
export async function createAppPage(
  browser,
  server,
  isReusable,
  { precacheOnLoad, initScript, ...overrides },
) {
  const options = { baseURL: server.url, ...overrides };
  // A private profile starts faster, but reads files slowly, caches no code and takes no `args`.
  const context =
    isReusable || options.args
      ? await browser.browserType().launchPersistentContext('', options)
      : await browser.newContext(options);
  if (!precacheOnLoad) await context.addInitScript(deferPrecaching);
  if (initScript) await context.addInitScript(initScript);
  await trackAppActivity(context);
  await context.clock.install({ time: server.clock.now() });
  return context.pages()[0] ?? context.newPage();
}

/** Loads the app at `path`. The dev entry point first stores the session of `grant`, if given. */
export async function launchApp(page, grant, path) {
  const script = await page.addInitScript((value) => (window.DEV_SESSION_GRANT = value), grant);
  await page.goto(path);
  await script.dispose();
  if (grant) await page.locator('h1').first().waitFor({ state: 'attached' });
}

/** A cold start from the offline cache, with the network off. */
export async function launchAppOffline(page, grant, path) {
  if (page.url() === 'about:blank') await page.goto('/api/health');
  await page.evaluate(activatePrecachingWorker, IMAGELESS_WORKER_PATH);
  // The HTTP cache would hide a file that the service worker lacks.
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
  await session.detach();
  await page.context().setOffline(true);
  await launchApp(page, grant, path);
}

/** Runs in the page. Leaves `path` as the only screen, as a launch at that address does. */
function resetNavigation(path) {
  const router = window.DEV_ROUTER;
  if (router.canDismiss()) router.dismissAll();
  router.replace(path);
}

/** Brings a running, signed-out app to the state that `launchApp` gives. */
export async function reopenApp(page, grant, path) {
  if (grant) await page.evaluate((value) => window.DEV_SESSION_MANAGER.startSession(value), grant);
  await waitForAppIdle(page);
  await page.evaluate(resetNavigation, path);
  await waitForAppIdle(page);
}
