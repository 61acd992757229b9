import { buildCheckInEdit } from '@steady/dev/testing/insight-records';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { expect, test } from '../support/fixtures';

test('offline: a check-in takes four taps from Today and joins the chart', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ account: await createTestAccount(server), offline: true });

  await page.getByRole('button', { name: 'How do I feel?' }).click();
  await page.getByRole('radio', { name: 'Happy' }).click();
  await page.getByRole('radio', { name: '4 Strong' }).click();
  await page.getByRole('button', { name: 'Save check-in' }).click();

  await expect(page.getByRole('button', { name: 'Happy · Strong, 4 of 5' })).toBeVisible();
  const chart = page.getByRole('region', { name: 'Strength of feelings' });
  await expect(chart.getByText('4', { exact: true })).toBeVisible();
});

test('offline: "Not sure" leads through the body check to the matching card', async ({
  server,
  openApp,
}) => {
  const account = await createTestAccount(server);
  const page = await openApp({ account, path: '/emotions/check-in', offline: true });

  await page.getByRole('radio', { name: 'Not sure' }).click();
  await page.getByRole('checkbox', { name: 'Noise' }).click();
  await page.getByRole('button', { name: 'Save check-in' }).click();
  await page.getByRole('button', { name: 'It is too loud, Show this card' }).click();

  await expect(page).toHaveURL(/cards\/show/);
  await expect(page.getByText('It is too loud').filter({ visible: true })).toBeVisible();
});

test('the history chart shows a day with no check-in as a gap', async ({ server, openApp }) => {
  const account = await createTestAccount(server);
  await account.writeEdits([
    buildCheckInEdit('2027-06-07T08:00Z', 'anxious', 4),
    buildCheckInEdit('2027-06-07T16:00Z', 'happy', 2),
    buildCheckInEdit('2027-06-09T08:00Z', 'happy', 5),
  ]);
  const page = await openApp({ account, path: '/emotions' });
  const barLabels = page.getByRole('region').getByText(/^[\d—]$/);

  await expect(barLabels).toHaveText(['—', '—', '—', '3', '—', '5', '—']);

  await test.step('also when it is split by emotion', async () => {
    await page.getByRole('button', { name: 'Feeling to show' }).click();
    await page.getByRole('dialog').getByRole('radio', { name: 'Anxious' }).click();
    await expect(barLabels).toHaveText(['—', '—', '—', '4', '—', '—', '—']);
  });
});
