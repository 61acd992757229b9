import { expect, test } from '../support/fixtures';

const SENSITIVE_TEXT = 'Examplol 20 mg\n    at Examplol (40.41678:3:70379)';

test('a crash report holds no health text, coordinates or address', async ({
  openApp,
  crashCollector,
}) => {
  const initScript = `window.DEV_SENTRY_DSN = '${crashCollector.dsn}'`;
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

  await expect.poll(() => crashCollector.bodies.join()).toContain('"type":"TypeError"');
  expect(crashCollector.bodies.join()).not.toMatch(/Examplol|40\.41678|"colno":70379|welcome/);
});

test('a crashed screen offers a retry and Get help', async ({ openApp }) => {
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
