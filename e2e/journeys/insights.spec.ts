import { buildCheckInEdit } from '@steady/dev/testing/insight-records';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { expect, test } from '../support/fixtures';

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
