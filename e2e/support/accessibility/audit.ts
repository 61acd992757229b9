import axe from 'axe-core';
import { findLayoutViolations } from './layout-violations';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findAxeViolations(page) {
  const isInjected = await page.evaluate(() => 'axe' in window);
  if (!isInjected) await page.evaluate(axe.source);
  return page.evaluate(async (tags) => {
    const options = { runOnly: tags, resultTypes: ['violations'], iframes: false, preload: false };
    const { violations } = await window.axe.run({ ...options, selectors: false });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `axe ${id}: ${html.replace(/ (class|style)=".*?"/g, '')}`),
    );
  }, WCAG_22_AA_TAGS);
}

/** One line for each axe or layout violation in what `page` shows now. */
export async function findViolations(page) {
  return [...(await findAxeViolations(page)), ...(await page.evaluate(findLayoutViolations))];
}

/** Returns a list that grows with each console error and each request outside `serverUrl`'s host. */
export function recordPageErrors(page, serverUrl) {
  const errors = [];
  function checkHost(connection) {
    // `data:` and `blob:` URLs have no host.
    const { host, href } = new URL(connection.url());
    if (host && host !== new URL(serverUrl).host) errors.push(`request to another host: ${href}`);
  }
  page.context().on('request', checkHost);
  page.on('websocket', checkHost);
  page.on('console', (message) => {
    if (message.type() !== 'error') return;
    errors.push(`console error: ${message.text()} (${message.location().url})`);
  });
  return errors;
}
