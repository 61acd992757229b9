import { setTimeout as sleep } from 'node:timers/promises';

const QUIET_PERIOD_MS = 250;
const loadingScriptsByContext = new WeakMap();

/** Runs in the page. SQLite's worker answers each message with one of its own. */
function countDatabaseCalls() {
  const calls = (window.databaseCalls = { startedCount: 0, finishedCount: 0 });
  window.Worker = class extends Worker {
    constructor(...parameters) {
      super(...parameters);
      this.addEventListener('message', () => calls.finishedCount++);
    }

    postMessage(...parameters) {
      calls.startedCount++;
      super.postMessage(...parameters);
    }
  };
}

export async function trackAppActivity(context) {
  const loadingScripts = new Set();
  loadingScriptsByContext.set(context, loadingScripts);
  context.on('request', (request) => {
    if (request.isNavigationRequest()) loadingScripts.clear();
    if (request.url().includes('/lazy-exports-') && !request.serviceWorker())
      loadingScripts.add(request);
  });
  context.on('requestfinished', (request) => loadingScripts.delete(request));
  context.on('requestfailed', (request) => loadingScripts.delete(request));
  await context.addInitScript(countDatabaseCalls);
}

/** Waits for work that no screen shows, such as planning reminders. */
export async function waitForAppIdle(page) {
  const loadingScripts = loadingScriptsByContext.get(page.context());
  let idleCallCount = null;
  for (;;) {
    const calls = await page.evaluate(() => window.databaseCalls);
    if (!calls) return;
    const isIdle = loadingScripts.size === 0 && calls.finishedCount >= calls.startedCount;
    if (isIdle && calls.startedCount === idleCallCount) return;
    idleCallCount = isIdle ? calls.startedCount : null;
    await sleep(QUIET_PERIOD_MS);
  }
}

/** Local values are shown before they are stored, and a test can reload within those milliseconds. */
export async function reloadApp(page) {
  await waitForAppIdle(page);
  await page.reload();
}
