import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { findAxeViolations } from './axe-violations';
import { findLayoutViolations } from './layout-violations';

const AXE_SOURCE = readFileSync(
  createRequire(import.meta.url).resolve('axe-core/axe.min.js'),
  'utf8',
);

export async function injectAxe(page) {
  await page.evaluate(AXE_SOURCE);
}

/** One line for each axe or layout violation in what `page` shows now. Call `injectAxe` first. */
export async function findViolations(page) {
  return [
    ...(await page.evaluate(findAxeViolations)),
    ...(await page.evaluate(findLayoutViolations)),
  ];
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
