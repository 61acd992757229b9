import { trackAppActivity, waitForAppIdle } from './app-activity';
import {
  activatePrecachingWorker,
  deferPrecaching,
  IMAGELESS_WORKER_PATH,
} from './deferred-precaching';

/**
 * A blank page in a new browser profile. With `offline`, the app will launch from the offline cache;
 * otherwise only `precacheOnLoad` or `goOffline` fills that. Other options go to `createContext`.
 */
export async function createAppPage(
  createContext,
  server,
  { offline, precacheOnLoad, initScript, ...contextOptions },
) {
  const context = await createContext({
    baseURL: server.url,
    permissions: ['notifications'],
    ...contextOptions,
  });
  if (!precacheOnLoad) await context.addInitScript(deferPrecaching);
  if (initScript) await context.addInitScript(initScript);
  await trackAppActivity(context);
  await context.clock.install({ time: server.clock.now() });
  const page = await context.newPage();
  await context.clock.setSystemTime(server.clock.now());
  if (offline) {
    await page.goto('/api/health');
    await page.evaluate(activatePrecachingWorker, IMAGELESS_WORKER_PATH);
    await context.setOffline(true);
  }
  return page;
}

/** Loads the app at `path`. The dev entry point first stores the session of `grant`, if given. */
export async function launchApp(page, grant, path) {
  const script = await page.addInitScript((value) => (window.DEV_SESSION_GRANT = value), grant);
  await page.goto(path);
  await script.dispose();
  if (grant) await page.locator('h1').first().waitFor({ state: 'attached' });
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
