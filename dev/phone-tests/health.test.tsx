import { screen, userEvent, waitFor } from '@testing-library/react-native';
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
