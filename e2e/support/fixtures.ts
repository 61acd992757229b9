import '@steady/app/i18n/add-lazy-strings';
import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { createTestApiClient } from '@steady/dev/testing/test-account';
import { startTestServer } from '@steady/dev/testing/test-server';
import { rateLimitsTable } from '@steady/server/accounts/tables';
import { waitForAppIdle } from './app-activity';
import {
  activatePrecachingWorker,
  IMAGELESS_WORKER_PATH,
  WORKER_PATH,
} from './deferred-precaching';
import { applyEmulation, DEFAULT_EMULATION } from './emulation';
import { createAppPage, launchApp, launchAppOffline, reopenApp } from './open-app';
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
  workerServer: [
    async ({}, provide) => {
      const server = await startTestServer({ webDirectory: WEB_DIRECTORY });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  pagePool: [
    async ({}, provide) => {
      const pagePool = createPagePool();
      await provide(pagePool);
      await pagePool.close();
    },
    { scope: 'worker' },
  ],

  /** The worker's server, at the start time. Each test makes accounts of its own. */
  server: async ({ workerServer }, provide) => {
    workerServer.clock.reset();
    await workerServer.store.remove(rateLimitsTable, { attemptCount: { gt: 0 } });
    await provide(workerServer);
  },

  openedPages: ({}, provide) => provide([]),

  /**
   * Opens the app with no stored data, in a profile that no other page shares. It reuses an earlier
   * test's, unless an option outside `DEFAULT_EMULATION` needs a new one. A test that alters its
   * browser in any other way must set `newProfile`.
   */
  openApp: async ({ browser, server, pagePool, openedPages }, provide, testInfo) => {
    const pageErrors = [];

    await provide(async ({ account, path = '/', offline, newProfile, ...options } = {}) => {
      const isReusable =
        !newProfile && Object.keys(options).every((name) => name in DEFAULT_EMULATION);
      const idlePage = isReusable && pagePool.acquirePage();
      const page = idlePage || (await createAppPage(browser, server, isReusable, options));
      openedPages.push({ page, isReusable, startedAsGuest: !account });
      page.context().on('weberror', (webError) => pageErrors.push(webError.error()));
      await applyEmulation(page, options);
      await page.clock.setSystemTime(server.clock.now());

      const grant =
        account && (await createTestApiClient(server.url)('signIn', account.credentials));
      if (offline) await launchAppOffline(page, grant, path);
      else if (idlePage) await reopenApp(page, grant, path);
      else await launchApp(page, grant, path);
      return page;
    });

    for (const { page, isReusable, startedAsGuest } of openedPages.toReversed()) {
      if (isReusable && testInfo.status === 'passed') {
        await pagePool.releasePage(page, { startedAsGuest });
      } else {
        await page.context().close();
      }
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
