import '@steady/app/i18n/add-lazy-strings';
import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { createTestApiClient } from '@steady/dev/testing/test-account';
import { startTestServer } from '@steady/dev/testing/test-server';
import { waitForAppIdle } from './app-activity';
import {
  activatePrecachingWorker,
  IMAGELESS_WORKER_PATH,
  WORKER_PATH,
} from './deferred-precaching';
import { createAppPage, launchApp, reopenApp } from './open-app';
import { createPagePool } from './page-pool';

export { expect };

const WEB_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));

export async function signIn(page, { credentials }) {
  await page.getByRole('textbox', { name: /^(Email|Correo)$/ }).fill(credentials.email);
  await page.getByRole('textbox', { name: /^(Password|Contraseña)$/ }).fill(credentials.password);
  const button = page.getByRole('button', { name: /^(Sign in|Iniciar sesión)$/ });
  await button.click();
  await page.waitForURL(({ pathname }) => pathname !== '/sign-in');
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

  pagePool: [
    async ({ playwright }, provide) => {
      const pagePool = createPagePool(playwright.chromium);
      await provide(pagePool);
      await pagePool.close();
    },
    { scope: 'worker' },
  ],

  /** A server, database, mailbox and clock of this test's own. */
  server: async ({ serverOptions, pagePool }, provide) => {
    const options = { webDirectory: WEB_DIRECTORY, ...serverOptions };
    const server = await startTestServer(options, pagePool.getPort());
    await provide(server);
    await server.close();
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  openedPages: ({}, provide) => provide([]),

  /**
   * Opens the app with no stored data, in a browser profile that no other page shares. Given only
   * `account` and `path`, it reuses a running app. Any option of `createAppPage` gets a new profile and
   * a launch; so does `newProfile`, which a test that alters its browser must set.
   */
  openApp: async ({ browser, server, pagePool, openedPages }, provide, testInfo) => {
    const pageErrors = [];
    const recordError = (webError) => pageErrors.push(webError.error());

    await provide(async ({ account, path = '/', newProfile = false, ...launchOptions } = {}) => {
      const isReusable = !newProfile && Object.keys(launchOptions).length === 0;
      const grant =
        account && (await createTestApiClient(server.url)('signIn', account.credentials));
      const idlePage = isReusable && (await pagePool.acquirePage(server));
      const createContext = isReusable ? pagePool.createContext : browser.newContext.bind(browser);
      const page = idlePage || (await createAppPage(createContext, server, launchOptions));
      openedPages.push({ page, isReusable });
      page.context().on('weberror', recordError);
      await (idlePage ? reopenApp : launchApp)(page, grant, path);
      return page;
    });

    for (const { page, isReusable } of openedPages) {
      page.context().off('weberror', recordError);
      if (isReusable && testInfo.status === 'passed') await pagePool.releasePage(page);
      else await page.context().close();
    }
    expect(pageErrors).toEqual([]);
  },

  /** Moves the server's clock and every browser's forward to an ISO time, firing due timers once. */
  advanceTimeTo: async ({ openedPages, server }, provide) => {
    await provide(async (isoTime) => {
      await Promise.all(openedPages.map(({ page }) => waitForAppIdle(page)));
      const durationMs = Date.parse(isoTime) - server.clock.now();
      server.clock.setTime(isoTime);
      for (const { page } of openedPages) await page.clock.fastForward(durationMs);
    });
  },
});
