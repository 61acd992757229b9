import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { VITAMIN_EDIT } from '../testing/routine-edits';
import { pressButton, renderSignedInApp } from './phone-app';
import { server } from './server';

const pasteText = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);

test('an as-needed medication shows when it was last taken', async () => {
  await renderSignedInApp(server, { path: '/health' });
  await pressButton('Add medication');
  await pasteText('Name', 'Examplol');
  await userEvent.press(screen.getByRole('radio', { name: 'As needed' }));
  await pressButton('Save medication');

  await pressButton('Record a dose: Examplol');
  await pressButton('Taken at another time');
  await pasteText('Time', '5:30');
  await pressButton('Save as taken');

  expect(await screen.findByText(/^Last taken: Today, 5:30/)).toBeOnTheScreen();
});

test('Taken on a dose from hours ago asks when it was taken', async () => {
  const phone = await renderSignedInApp(server, { edits: [VITAMIN_EDIT] });
  await screen.findByText(/^Vitamin D/);
  await server.setTime('2027-06-10T20:00+02:00');
  await act(async () => phone.system.resumeApp());

  await pressButton(/^Taken: Vitamin D/);
  await pressButton(/^Taken at 0?8:20/);

  expect(await screen.findByText(/· Taken at 0?8:20/)).toBeOnTheScreen();
});

test('a deleted appointment comes back with Undo', async () => {
  await renderSignedInApp(server, { path: '/health?tab=appointments' });
  await pressButton('Add appointment');
  await pasteText('Title', 'Dentist');
  await pasteText('Time', '3 pm');
  await pressButton('Save appointment');
  await pressButton('Dentist, Today, 15:00');
  await pressButton('Delete appointment');
  expect(await screen.findByText('No upcoming appointments')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Dentist, Today, 15:00' })).toBeOnTheScreen();
});

test('Save as PDF hands the document to the share sheet', async () => {
  const { files } = await renderSignedInApp(server, { path: '/print/cards' });

  await pressButton('Save as PDF');

  await waitFor(() =>
    expect(files.sharedFiles).toMatchObject([
      { name: 'Sheet of cards.pdf', mimeType: 'application/pdf' },
    ]),
  );
});
