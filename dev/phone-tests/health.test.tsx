import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildMedicationEdit } from '../testing/health-edits';
import { VITAMIN_EDIT } from '../testing/routine-edits';
import { createTestAccount } from '../testing/test-account';
import {
  createPhone,
  fillField,
  findButton,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
  restartApp,
  resumeAppAt,
} from './phone-app';
import { server } from './server';

test('an as-needed medication shows when it was last taken', async () => {
  await renderSignedInApp({ path: '/health' });
  await pressButton('Add medication');
  await fillField('Name', 'Examplol');
  await userEvent.press(screen.getByRole('radio', { name: 'As needed' }));
  await pressButton('Save medication');

  await pressButton('Record a dose: Examplol');
  await pressButton('Taken at another time');
  await fillField('Time', '5:30');
  await pressButton('Save as taken');

  expect(await screen.findByText(/^Last taken: Today, 5:30/)).toBeOnTheScreen();
});

test('Taken on a dose from hours ago asks when it was taken', async () => {
  const phone = await renderSignedInApp({ edits: [VITAMIN_EDIT] });
  await screen.findByText(/^Vitamin D/);
  await resumeAppAt(phone, '2027-06-10T20:00+02:00');

  await pressButton(/^Taken: Vitamin D/);
  await pressButton(/^Taken at 0?8:20/);

  expect(await screen.findByText(/· Taken at 0?8:20/)).toBeOnTheScreen();
});

test('a deleted appointment comes back with Undo', async () => {
  await renderSignedInApp({ path: '/health?tab=appointments' });
  await pressButton('Add appointment');
  await fillField('Title', 'Dentist');
  await fillField('Time', '3 pm');
  await pressButton('Save appointment');
  await pressButton('Dentist, Today, 15:00');
  await pressButton('Delete appointment');
  expect(await screen.findByText('No upcoming appointments')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Dentist, Today, 15:00' })).toBeOnTheScreen();
});

test('Save as PDF hands the document to the share sheet', async () => {
  const { files } = await renderSignedInApp({ path: '/print/cards' });

  await pressButton('Save as PDF');

  await waitFor(() =>
    expect(files.sharedFiles).toMatchObject([
      { name: 'Sheet of cards.pdf', mimeType: 'application/pdf' },
    ]),
  );
});

test('moving a weekly dose to the next day asks first, and can leave that dose out', async () => {
  const phone = await renderSignedInApp({
    edits: [buildMedicationEdit({ frequencyKind: 'weekdays', days: [4] })],
    path: '/health/medications/examplol',
  });
  await pressButton('Taken: Examplol, 8:00');
  await pressButton('Edit medication');
  await pressControl('checkbox', 'Thursday');
  await pressControl('checkbox', 'Friday');
  await pressButton('Save medication');

  await pressButton('Save without that dose');

  await screen.findByText('Friday · 8:00');
  await resumeAppAt(phone, '2027-06-18T08:05+02:00');
  await screen.findByText('8:00 · Due now');
  await waitFor(() =>
    expect(screen.getByLabelText('Last 30 days')).toHaveTextContent(/1 of 1 dose/),
  );
});

test('a corrected past dose counts towards adherence and supply', async () => {
  const account = await createTestAccount(server, { showPercentages: false });
  const supply = {
    unitCount: 8,
    countedAt: server.clock.now(),
    unitsPerDose: 1,
    refillThreshold: 7,
  };
  await account.writeEdits([
    buildMedicationEdit(),
    { entity: 'medicationSupply', id: 'examplol', data: supply },
  ]);
  await server.setTime('2027-06-11T07:00+02:00');
  const phone = createPhone();
  await renderApp(phone, { account, path: '/health/history' });

  await pressButton('Examplol, 8:00 · Missed');
  await pressButton('Taken at 8:00');
  await findButton('Remove this mark');

  await restartApp(phone, '/health');
  expect(await screen.findByLabelText('Last 7 days')).toHaveTextContent(
    'Last 7 days1 of 1 dose taken',
  );
  await pressButton('Add a refill: Examplol');
  await fillField('Amount to add', '28');
  await pressButton('Save refill');
  expect(await screen.findByText(/35 left/)).toBeOnTheScreen();
});

test('an over-long log entry gets a message, and its draft survives a restart', async () => {
  const path = '/health/edit-log-entry';
  const text = 'x'.repeat(2001);
  const phone = await renderSignedInApp({ path });
  await fillField('What do you want to note?', text);

  await pressButton('Save entry');

  await screen.findByText('This is too long. Use 2000 characters or fewer.');
  await restartApp(phone, path);
  expect(await screen.findByDisplayValue(text)).toBeOnTheScreen();
});
