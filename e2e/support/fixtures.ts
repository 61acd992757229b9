import '@steady/app/i18n/add-lazy-strings';
import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { createTestApiClient } from '@steady/dev/testing/test-account';
import { startTestServer } from '@steady/dev/testing/test-server';
import { trackAppActivity, waitForAppIdle } from './app-activity';
import {
  activatePrecachingWorker,
  deferPrecaching,
  IMAGELESS_WORKER_PATH,
  WORKER_PATH,
} from './deferred-precaching';

export { expect };

const WEB_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));

export async function signIn(page, { credentials }) {
  await page.getByRole('textbox', { name: /^(Email|Correo)$/ }).fill(credentials.email);
  await page.getByRole('textbox', { name: /^(Password|Contraseña)$/ }).fill(credentials.password);
  const button = page.getByRole('button', { name: /^(Sign in|Iniciar sesión)$/ });
  await button.click();
  await page.waitForURL(({ pathname }) => pathname !== '/sign-in');
}

/** Launches the app with a session from the API, which the dev entry point stores first. */
async function launchSignedIn(page, server, { credentials }, path) {
  const grant = await createTestApiClient(server.url)('signIn', credentials);
  const script = await page.addInitScript((value) => (window.DEV_SESSION_GRANT = value), grant);
  await page.goto(path);
  await script.dispose();
  await page.locator('h1').first().waitFor({ state: 'attached' });
}

/** Caches the app, then turns the network off. Reload afterwards for a cold start. */
export async function goOffline(page, { cacheImages = false } = {}) {
  await waitForAppIdle(page);
  await page.evaluate(activatePrecachingWorker, cacheImages ? WORKER_PATH : IMAGELESS_WORKER_PATH);
  await page.context().setOffline(true);
}

/** The notifications that the browser is really showing, read under the app's lock for them. */
export function readNotifications(page) {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    const notifications = await navigator.locks.request('steady-notifications', () =>
      registration.getNotifications(),
    );
    return notifications.map(({ title, body }) => ({ title, body }));
  });
}

export const test = base.extend({
  serverOptions: [{}, { option: true }],

  /** A server, database, mailbox and clock of this test's own. */
  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer({ webDirectory: WEB_DIRECTORY, ...serverOptions });
    await provide(server);
    await server.close();
  },

  /**
   * Opens the app in a separate browser profile. With `offline`, it launches from the offline cache;
   * otherwise only `precacheOnLoad` or `goOffline` fills that. Other options go to `newContext`.
   */
  openApp: async ({ browser, server }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(
      async ({
        account,
        path = '/',
        offline,
        precacheOnLoad,
        initScript,
        ...contextOptions
      } = {}) => {
        const context = await browser.newContext({
          baseURL: server.url,
          permissions: ['notifications'],
          ...contextOptions,
        });
        contexts.push(context);
        context.on('weberror', (webError) => pageErrors.push(webError.error()));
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
        if (account) await launchSignedIn(page, server, account, path);
        else await page.goto(path);
        return page;
      },
    );
    for (const context of contexts) await context.close();
    expect(pageErrors).toEqual([]);
  },

  /** Moves the server's clock and every browser's forward to an ISO time, firing due timers once. */
  advanceTimeTo: async ({ browser, server }, provide) => {
    await provide(async (isoTime) => {
      await Promise.all(
        browser.contexts().flatMap((context) => context.pages().map(waitForAppIdle)),
      );
      const durationMs = Date.parse(isoTime) - server.clock.now();
      server.clock.setTime(isoTime);
      for (const context of browser.contexts()) await context.clock.fastForward(durationMs);
    });
  },
});
