import { createTestAccount } from '@steady/dev/testing/test-account';
import { expect, test } from '../support/fixtures';

// Chromium's test camera shows a moving pattern with no instructions in it.
test('a camera photo with no instructions gets a plain answer', async ({ server, openApp }) => {
  const account = await createTestAccount(server);
  const page = await openApp({ account, path: '/assistant', permissions: ['camera'] });

  for (const name of ['Attach a photo', 'Use the camera', 'Take photo', 'Send']) {
    await page.getByRole('button', { name, exact: true }).click();
  }

  const answer = page.getByRole('article', { name: /^Alba/ });
  await expect(answer).toContainText(/could not read this photo|no steps in this photo/);
  await expect(answer.getByRole('listitem')).toHaveCount(0);
});
