import { seedHistory } from '@steady/dev/demo/seed-history';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { navigateInApp } from '../support/accessibility/navigation';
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
