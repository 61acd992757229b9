/** Runs in the page. Erases the account's database, then the guest's. */
async function eraseAppData() {
  const sessionManager = window.DEV_SESSION_MANAGER;
  if ((await sessionManager.openWorkspace()).session) await sessionManager.endSession();
  await sessionManager.endSession();
}

/** A launch costs more than most journeys, so a worker keeps its running apps for later ones. */
export function createPagePool(browserType) {
  const idlePages = [];

  return {
    /** A temporary profile on disk: a private one has no code cache, and slow file access. */
    createContext: (options) => browserType.launchPersistentContext('', options),

    /** The port of the server that the idle pages call, or 0 if there are none. */
    getPort: () => (idlePages.length > 0 ? Number(new URL(idlePages[0].url()).port) : 0),

    /** Resolves to a running app with no stored data, or to null if none is idle. */
    async acquirePage(server) {
      const page = idlePages.shift();
      if (!page?.url().startsWith(`${server.url}/`)) {
        await page?.context().close();
        return null;
      }
      await page.clock.setSystemTime(server.clock.now());
      return page;
    },

    async releasePage(page) {
      for (const otherPage of page.context().pages()) {
        if (otherPage !== page) await otherPage.close();
      }
      await page.context().setOffline(false);
      await page.evaluate(eraseAppData);
      idlePages.push(page);
    },

    close: () => Promise.all(idlePages.map((page) => page.context().close())),
  };
}
