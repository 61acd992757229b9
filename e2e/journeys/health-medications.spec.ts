import { buildMedicationEdit } from '@steady/dev/testing/health-edits';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { reloadApp } from '../support/app-activity';
import { doubleTap } from '../support/double-tap';
import { expect, test } from '../support/fixtures';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function createAccountWithMedication(server, values, preferences) {
  const account = await createTestAccount(server, preferences);
  await account.writeEdits([buildMedicationEdit(values)]);
  return account;
}

test('check 12: a dose unmarked for 61 minutes is missed and adherence drops', async ({
  server,
  openApp,
  advanceTimeTo,
}) => {
  const page = await openApp({ account: await createTestAccount(server), path: '/health' });
  await getButton(page, 'Add medication').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Examplol');
  await getButton(page, 'Add another time').click();
  await page.getByRole('textbox', { name: 'Time 2' }).fill('9');
  await getButton(page, 'Save medication').click();
  await getButton(page, 'Taken: Examplol, 8:00').click();
  await advanceTimeTo('2027-06-10T09:58+02:00');
  const adherence = page.getByRole('group', { name: 'Last 7 days' });
  await expect(page.getByText('9:00 · Due now')).toBeVisible();
  await expect(adherence).toContainText('100%');

  await advanceTimeTo('2027-06-10T10:01+02:00');

  await expect(page.getByText('9:00 · Missed')).toBeVisible();
  await expect(adherence).toContainText('50%');
});

test('Taken tapped twice on Today leaves one dose taken and one upcoming', async ({
  server,
  openApp,
  advanceTimeTo,
}) => {
  const page = await openApp({
    account: await createAccountWithMedication(server, { times: ['09:00', '21:00'] }),
  });
  await advanceTimeTo('2027-06-10T09:01+02:00');
  await expect(page.getByText('9:00 · Due now')).toBeVisible();

  await doubleTap(getButton(page, 'Taken: Examplol, 9:00'));

  await expect(page.getByText('Examplol is marked as taken.')).toBeVisible();
  await reloadApp(page, '/health');
  await expect(page.getByText('9:00 · Taken at 9:01')).toBeVisible();
  await expect(getButton(page, 'Taken: Examplol, 21:00')).toBeVisible();
});

test('after a flight to Mexico City, Today gives the new gap and repeats no dose', async ({
  server,
  openApp,
  advanceTimeTo,
}) => {
  const account = await createAccountWithMedication(server, { times: ['08:00'] });
  const mark = {
    medicationId: 'examplol',
    slotId: 'examplol.1',
    date: '2027-06-10',
    status: 'taken',
    at: Date.parse('2027-06-10T08:00+02:00'),
  };
  await account.writeEdits([{ entity: 'doseRecord', id: 'examplol.1_2027-06-10', data: mark }]);
  await advanceTimeTo('2027-06-10T17:30-06:00');

  const page = await openApp({ account, timezoneId: 'America/Mexico_City' });

  await expect(
    page.getByText('is 32 hours after the one before. Usually it is 24 hours.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Taken:|Missed/ })).toHaveCount(0);
});
