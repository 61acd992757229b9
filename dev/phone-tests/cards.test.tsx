import { PALETTES } from '@steady/app/ui/theme/palettes';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestAccount } from '../testing/test-account';
import { createPhone, fillField, pressButton, pressControl, renderApp } from './phone-app';
import { server } from './server';

test('a starter card is spoken when storage will not open', async () => {
  const phone = createPhone();
  phone.databases.open = () => Promise.reject(new Error('Disk is full'));
  await renderApp(phone, { path: '/cards' });

  await pressButton('I need a break');

  await waitFor(() =>
    expect(phone.speech.audibleUtterances).toMatchObject([{ text: 'I need a break' }]),
  );
});

test('with sound off, a card is spoken only on request', async () => {
  const phone = createPhone();
  await renderApp(phone, {
    account: await createTestAccount(server, { sound: false }),
    path: '/cards',
  });

  await pressButton('Yes');
  await screen.findByRole('heading', { name: 'Yes' });
  expect(phone.speech.audibleUtterances).toEqual([]);

  await pressButton('Read aloud');
  await waitFor(() => expect(phone.speech.audibleUtterances).toMatchObject([{ text: 'Yes' }]));
});

test('quiet mode keeps other cards dim and silent', async () => {
  const phone = createPhone();
  await renderApp(phone, { path: '/cards' });
  await pressButton("I can't speak right now");
  await pressButton('Back');

  await pressButton('It is too loud');

  expect(await screen.findByRole('heading', { name: 'It is too loud' })).toHaveStyle({
    color: PALETTES.dark.foreground,
  });
  expect(phone.speech.audibleUtterances).toEqual([]);
});

test('a card is moved into a new group', async () => {
  await renderApp(createPhone(), { path: '/cards/edit' });
  await pressButton('Groups');
  await pressButton('Add group');
  await fillField('Group name', 'School');
  await pressButton('Save group');
  await screen.findByRole('button', { name: 'School, 0 cards' });
  await pressButton('Back');

  await pressButton('It is too loud');
  await pressButton('Group: My cards');
  await pressControl('radio', 'School, 0 cards');
  await pressButton('Save card');
  await pressControl('tab', 'School');

  expect(await screen.findByRole('button', { name: 'It is too loud' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Yes' })).toBeNull();
});

test('a denied camera is explained, with a link to the settings', async () => {
  const phone = createPhone();
  phone.photos.state.isCameraAllowed = false;
  await renderApp(phone, { path: '/cards/new' });

  await pressButton('Choose a picture');
  await pressButton('Take photo');

  expect(await screen.findByText(/not allowed to use the camera/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('a photo taken while the system had closed the app is recovered', async () => {
  const phone = createPhone();
  phone.photos.pickPhoto = () => new Promise(() => undefined);
  await renderApp(phone, { path: '/cards/new' });
  await pressButton('Choose a picture');
  await pressButton('Take photo');
  screen.unmount();
  phone.photos.state.pendingPhoto = 'data:image/jpeg;base64,/9j/';

  await renderApp(phone, { path: '/cards/new' });
  await pressButton('Choose a picture');

  expect(await screen.findByRole('button', { name: 'Change picture' })).toBeOnTheScreen();
});
