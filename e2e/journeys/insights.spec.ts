import { seedHistory } from '@steady/dev/demo/seed-history';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { expect, test } from '../support/fixtures';
import { buildCheckInEdit } from '../support/insight-records';

test("check 5: an offline check-in is on the caregiver's chart after reconnecting", async ({
  server,
  openApp,
}) => {
  const recipient = await createTestAccount(server);
  const caregiver = await createTestAccount(server, { role: 'caregiver' });
  await insertCareLink(server, recipient, caregiver, ['emotions']);
  await recipient.writeEdits([buildCheckInEdit('2027-06-09T08:00Z', 'calm', 1)]);
  const caregiverPage = await openApp({
    account: caregiver,
    path: `/people/${recipient.id}/insights`,
  });
  const chart = caregiverPage.getByRole('region', { name: 'Strength of feelings' });
  const page = await openApp({ account: recipient, path: '/emotions/check-in', offline: true });
  await page.getByRole('radio', { name: 'Anxious' }).click();
  await page.getByRole('radio', { name: '3 Medium' }).click();
  await page.getByRole('button', { name: 'Save check-in' }).click();
  await expect(page.getByText('Check-in saved.')).toBeVisible();
  await expect(chart.getByText(/^\d$/)).toHaveText(['1']);

  await page.context().setOffline(false);

  await expect(chart.getByText('3', { exact: true })).toBeVisible();
});

test("a caregiver reads that the owner's device has not synced since a step came due", async ({
  server,
  openApp,
}) => {
  const recipient = await createTestAccount(server);
  const caregiver = await createTestAccount(server, { role: 'caregiver' });
  await seedHistory(server.context, recipient.id, { dayCount: 7, seed: 1 });
  await insertCareLink(server, recipient, caregiver, ['routinesView']);
  server.clock.setTime('2027-06-10T10:00:00Z');

  const page = await openApp({
    account: caregiver,
    path: `/people/${recipient.id}`,
    timezoneId: 'America/Mexico_City',
  });

  const tile = page.getByRole('region', { name: 'Routines today' });
  await expect(tile).toContainText('0 of 5 steps done');
  await expect(tile).toContainText(/No news since 0?7:00/);
});

test('Insights leaves out hidden features and percentages', async ({ server, openApp }) => {
  const preferences = { showPercentages: false, hiddenFeatures: ['health', 'emotions'] };
  const account = await createTestAccount(server, preferences);
  await seedHistory(server.context, account.id, { dayCount: 30, seed: 1 });
  const page = await openApp({ account, path: '/insights' });

  await page.getByRole('tab', { name: '30 days' }).click();
  await page.getByRole('button', { name: 'Show table: Routines' }).click();

  await expect(page.getByRole('row')).toHaveCount(30);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Routines', 'App activity']);
  await expect(page.getByRole('main')).not.toContainText('%');
});
