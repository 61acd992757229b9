import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { findLayoutViolations } from './layout-violations';

const AXE_SOURCE = readFileSync(
  createRequire(import.meta.url).resolve('axe-core/axe.min.js'),
  'utf8',
);
const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page, on the topmost dialog, or on the document when no dialog is open. */
async function findAxeViolations(tags) {
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document;
  // Without these options, axe builds the markup and a selector of each element that passes.
  window.axe.configure({ noHtml: true });
  const { violations } = await window.axe.run(root, {
    runOnly: tags,
    reporter: 'no-passes',
    selectors: false,
    elementRef: true,
    iframes: false,
    preload: false,
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ element }) => {
      const markup = element.outerHTML.replace(/ (class|style)=".*?"/g, '');
      return `axe ${id}: ${markup.slice(0, 200)}`;
    }),
  );
}

export async function injectAxe(page) {
  await page.evaluate(AXE_SOURCE);
}

/** One line for each axe or layout violation in what `page` shows now. Call `injectAxe` first. */
export async function findViolations(page) {
  return [
    ...(await page.evaluate(findAxeViolations, WCAG_22_AA_TAGS)),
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
