const TEST_EVENTS = ['console', 'filechooser', 'request', 'weberror', 'websocket'];

/** Runs in the page. Erases the open database, and the guest's if the test signed in after using it. */
async function eraseAppData(startedAsGuest) {
  const sessionManager = window.DEV_SESSION_MANAGER;
  const { session } = await sessionManager.openWorkspace();
  await sessionManager.endSession();
  if (session && startedAsGuest) await sessionManager.endSession();
}

/** A launch costs more than most journeys, so a worker keeps its running apps for later ones. */
export function createPagePool() {
  const idlePages = [];

  return {
    /** A running, signed-out app with no stored data, if one is idle. */
    acquirePage: () => idlePages.pop(),

    async releasePage(page, { startedAsGuest }) {
      const context = page.context();
      for (const event of TEST_EVENTS) {
        page.removeAllListeners(event);
        context.removeAllListeners(event);
      }
      for (const otherPage of context.pages()) {
        if (otherPage !== page) await otherPage.close();
      }
      // Online, the server would signal the sign-out, and the app would read everything again.
      await context.setOffline(true);
      await page.evaluate(eraseAppData, startedAsGuest);
      await context.setOffline(false);
      idlePages.push(page);
    },

    close: () => Promise.all(idlePages.map((page) => page.context().close())),
  };
}
