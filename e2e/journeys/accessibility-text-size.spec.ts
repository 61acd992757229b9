import { seedHistory } from '@steady/dev/demo/seed-history';
import { buildCheckInEdit } from '@steady/dev/testing/insight-records';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { loadWithTextScale } from '../support/accessibility/browser-text-scale';
import { navigateInApp } from '../support/accessibility/navigation';
import { seedCircleAndFamily } from '../support/accessibility/tours/circle-and-family';
import { expect, test } from '../support/fixtures';

const MAIN_ACTIONS = {
  '/': 'Calm',
  '/follow/morning': 'Done',
  '/crisis': 'Call emergency: 999',
  '/about-me': 'Read aloud',
  '/emotions/check-in': 'Save check-in',
  '/calm/grounding': 'Done',
  '/calm/breathing': 'Start',
};

test('accessibility: main actions stay in view at 320 px with double text', async ({
  server,
  openApp,
}) => {
  const account = await createTestAccount(server, { textScale: 2 });
  await seedHistory(server.context, account.id, { dayCount: 1, seed: 1 });
  const page = await openApp({ account, viewport: { width: 320, height: 568 } });

  for (const [path, name] of Object.entries(MAIN_ACTIONS)) {
    await navigateInApp(page, path);
    await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
  }
});

test('accessibility: text follows the font size of the browser', async ({ openApp }) => {
  const page = await openApp({ path: 'about:blank', newProfile: true });

  await loadWithTextScale(page, '/welcome', 2);

  await expect(page.getByText('Create account')).toHaveCSS('font-size', '36px');
});

test('accessibility: chart labels grow with the text', async ({ server, openApp }) => {
  const account = await createTestAccount(server, { textScale: 2 });
  await account.writeEdits([buildCheckInEdit('2027-06-09T20:00Z', 'anxious', 4)]);

  const page = await openApp({ account, path: '/emotions' });

  await expect(page.getByText('Wed', { exact: true })).toHaveCSS('font-size', '26px');
});

test('accessibility: a shown card shrinks to fit above a message', async ({ openApp }) => {
  const page = await openApp({ path: 'about:blank', newProfile: true });
  await page.addInitScript(() => (speechSynthesis.getVoices = () => []));

  await page.goto('/cards/show?starter=tooLoud');
  await expect(page.getByText(/^This device has no English voice/)).toBeVisible();

  await expect(page.getByRole('heading', { name: 'It is too loud' })).toBeInViewport({ ratio: 1 });
});

test('accessibility: with several banners, the urgent ones and Today stay in view', async ({
  server,
  openApp,
}) => {
  const { account } = await seedCircleAndFamily(server, { textScale: 2, language: 'es' });

  const page = await openApp({ account, viewport: { width: 320, height: 568 } });

  await page.getByText('Noa quiere apoyarte').waitFor();
  await expect(page.getByText('Dani necesita ayuda')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('se marcó dos veces')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('heading', { level: 1 })).toBeInViewport({ ratio: 1 });
});
