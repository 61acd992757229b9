import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { reloadApp } from '../support/app-activity';
import { doubleTap } from '../support/double-tap';
import { expect, test } from '../support/fixtures';
import { buildLogEdit, buildMedicationEdit } from '../support/health-edits';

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

test('moving a weekly dose to the next day asks first, and can leave that dose out', async ({
  server,
  openApp,
  advanceTimeTo,
}) => {
  const account = await createAccountWithMedication(server, {
    frequencyKind: 'weekdays',
    days: [4],
  });
  const page = await openApp({ account, path: '/health/medications/examplol' });
  await getButton(page, 'Taken: Examplol, 8:00').click();
  await getButton(page, 'Edit medication').click();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await getButton(page, 'Save medication').click();

  await getButton(page, 'Save without that dose').click();

  await expect(page.getByText('Friday · 8:00')).toBeVisible();
  await advanceTimeTo('2027-06-18T08:05+02:00');
  await expect(page.getByText('8:00 · Due now')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Last 30 days' })).toContainText('1 of 1 dose');
});

test('a corrected past dose counts towards adherence and supply', async ({
  server,
  openApp,
  advanceTimeTo,
}) => {
  const account = await createAccountWithMedication(server, {}, { showPercentages: false });
  const supply = {
    unitCount: 8,
    countedAt: server.clock.now(),
    unitsPerDose: 1,
    refillThreshold: 7,
  };
  await account.writeEdits([{ entity: 'medicationSupply', id: 'examplol', data: supply }]);
  await advanceTimeTo('2027-06-11T07:00+02:00');
  const page = await openApp({ account, path: '/health/history' });

  await getButton(page, 'Examplol, 8:00 · Missed').click();
  await getButton(page, 'Taken at 8:00').click();
  await expect(getButton(page, 'Remove this mark')).toBeVisible();

  await reloadApp(page, '/health');
  await expect(page.getByRole('group', { name: 'Last 7 days' })).toHaveText(
    'Last 7 days1 of 1 dose taken',
  );
  await getButton(page, 'Add a refill: Examplol').click();
  await page.getByRole('textbox', { name: 'Amount to add' }).fill('28');
  await getButton(page, 'Save refill').click();
  await expect(page.getByRole('listitem').filter({ hasText: '35 left' })).toBeVisible();
});

test('a caregiver records a dose and reads the log, and the owner sees who marked it', async ({
  server,
  openApp,
}) => {
  const owner = await createAccountWithMedication(server);
  await owner.writeEdits([
    buildLogEdit('shared', { text: 'Slept well' }),
    buildLogEdit('private', { text: 'Slept at a friend', onlyMe: true }),
  ]);
  const caregiver = await createTestAccount(server, { displayName: 'Ana' });
  await insertCareLink(server, owner, caregiver, ['recordDoses']);
  const ownerPage = await openApp({ account: owner, path: '/health' });
  const page = await openApp({ account: caregiver, path: `/people/${owner.id}/health` });

  await getButton(page, 'Taken: Examplol, 8:00').click();

  await expect(ownerPage.getByText(/Taken at 7:0\d · Recorded by Ana/)).toBeVisible();
  await page.getByRole('tab', { name: 'Daily log' }).click();
  await expect(page.getByText(/^Slept/)).toHaveText(['Slept well']);
  await expect(page.getByRole('button', { name: /^(Add|Edit)/ })).toHaveCount(0);
});
