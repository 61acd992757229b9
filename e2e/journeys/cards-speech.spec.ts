import { expect, goOffline } from '../support/fixtures';
import { readUtterances, testWithVoices } from '../support/speech-fixtures';

testWithVoices('offline: two taps from a fresh install speak a card', async ({ openApp }) => {
  const page = await openApp({ path: '/' });
  await goOffline(page);

  await page.getByRole('button', { name: 'Cards' }).click();
  await page.getByRole('button', { name: 'It is too loud' }).click();

  await expect(page.getByRole('heading', { name: 'It is too loud' })).toBeVisible();
  await expect.poll(() => readUtterances(page)).toMatchObject([{ text: 'It is too loud' }]);
});
