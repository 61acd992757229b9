import { expect, test } from '../support/fixtures';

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
