const QUIET_PERIOD_MS = 100;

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

/** Runs in the page. Counts API requests, and the scripts that the app loads lazily. */
function countNetworkCalls() {
  // Sentry takes an unwrapped `fetch` from a frame.
  if (window !== window.top) return;
  const calls = (window.networkCalls = { startedCount: 0, finishedCount: 0 });
  const finishCall = () => calls.finishedCount++;

  const { fetch } = window;
  window.fetch = (...parameters) => {
    calls.startedCount++;
    const request = fetch(...parameters);
    request.then((response) => response.clone().arrayBuffer()).then(finishCall, finishCall);
    return request;
  };

  HTMLHeadElement.prototype.appendChild = function (element) {
    if (element instanceof HTMLScriptElement && element.src) {
      calls.startedCount++;
      element.addEventListener('load', finishCall);
      element.addEventListener('error', finishCall);
    }
    return Node.prototype.appendChild.call(this, element);
  };
}

export async function trackAppActivity(context) {
  await context.addInitScript(countDatabaseCalls);
  await context.addInitScript(countNetworkCalls);
}

/** Runs in the page, so that the app's shorter timers fire first however slow the machine is. */
async function waitForQuietPeriod(durationMs) {
  const getTotal = (name) => window.databaseCalls[name] + window.networkCalls[name];
  for (;;) {
    const finishedCount = getTotal('finishedCount');
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    // React renders in tasks of its own, which precede an idle-priority task.
    await scheduler.postTask(() => undefined, { priority: 'background' });
    if (getTotal('startedCount') <= finishedCount) return;
  }
}

/** Waits for a screen, and then for work that no screen shows, such as planning reminders. */
export async function waitForAppIdle(page) {
  await page.locator('h1').first().waitFor({ state: 'attached' });
  await page.evaluate(waitForQuietPeriod, QUIET_PERIOD_MS);
}

/** Local values are shown before they are stored, and a test can reload within those milliseconds. */
export async function reloadApp(page, path) {
  await waitForAppIdle(page);
  await (path ? page.goto(path) : page.reload());
}
