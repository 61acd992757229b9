import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test as base, expect, startJourneyServer } from '../support/fixtures';

const SENSITIVE_TEXT = 'Examplol 20 mg\n    at Examplol (40.41678:3:70379)';

const test = base.extend({
  collector: async ({}, provide) => {
    const bodies = [];
    const collector = createServer(async (request, response) => {
      bodies.push(await text(request));
      response.setHeader('access-control-allow-origin', '*').end('{}');
    }).listen(0, '127.0.0.1');
    await once(collector, 'listening');
    await provide({ bodies, dsn: `http://key@127.0.0.1:${collector.address().port}/1` });
    collector.close();
  },
  server: async ({ collector }, provide) => {
    const server = await startJourneyServer({ sentryDsn: collector.dsn });
    await provide(server);
    await server.close();
  },
});

test('a crash report holds no health text, coordinates or address', async ({
  openApp,
  collector,
}) => {
  const initScript = `window.DEV_SENTRY_DSN = '${collector.dsn}'`;
  const page = await openApp({ path: '/welcome?note=Examplol', initScript });
  await page.waitForFunction(() => window.onerror);

  await page.evaluate((message) => {
    console.log(message);
    window.onerror(
      message,
      location.href,
      1,
      1,
      new TypeError(message, { cause: new Error(message) }),
    );
  }, SENSITIVE_TEXT);

  await expect.poll(() => collector.bodies.join()).toContain('"type":"TypeError"');
  expect(collector.bodies.join()).not.toMatch(/Examplol|40\.41678|"colno":70379|welcome/);
});

base('a crashed screen offers a retry and Get help', async ({ openApp }) => {
  const page = await openApp({ path: '/api/health', serviceWorkers: 'block' });
  await page.route('**/lazy-exports-*.js', (route) => route.abort());
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'This screen did not open' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Get help' })).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
});
