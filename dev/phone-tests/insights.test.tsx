import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCheckInEdit } from '../testing/insight-records';
import { createTestAccount } from '../testing/test-account';
import {
  createPhone,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
} from './phone-app';
import { server } from './server';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** The test renderer lays nothing out, and charts and maps wait for their width. */
const reportLayout = (element) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { width: 320, height: 200 } } });

async function renderRecordingPhone() {
  const phone = createPhone();
  const account = await createTestAccount(server);
  await renderApp(phone, { account, path: '/location' });
  await pressControl('switch', 'Record my location');
  await pressControl('button', 'Turn on location history');
  await waitFor(() => expect(phone.location.state.isUpdating).toBe(true));
  return phone;
}

test('a saved check-in is drawn by the chart library', async () => {
  const account = await createTestAccount(server);
  await renderApp(createPhone(), { account, path: '/emotions/check-in' });

  await pressControl('radio', 'Calm');
  await pressControl('radio', '2 Mild');
  await pressControl('button', 'Save check-in');
  reportLayout(await screen.findByText('Thu', INCLUDE_HIDDEN));

  expect(await screen.findByText('2', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

test('the location indicator stays on other screens', async () => {
  await renderRecordingPhone();

  await pressControl('button', 'Get help');

  await screen.findByRole('heading', { name: 'Get help' });
  expect(screen.getByText('Location history is on')).toBeOnTheScreen();
});

test('a permission withdrawn in the system settings is reported on resume', async () => {
  const phone = await renderRecordingPhone();

  phone.location.state.access = 'notGranted';
  act(() => phone.system.resumeApp());

  expect(await screen.findByText('Location history is on, but cannot record')).toBeOnTheScreen();
});

test('"delete history" on another device empties this one', async () => {
  const phone = createPhone();
  const account = await createTestAccount(server);
  const at = server.clock.now();
  const buildEventEdit = (kind) => ({
    entity: 'locationEvent',
    id: kind,
    data: { kind, at, sourceDeviceId: 'tablet' },
  });
  await account.writeEdits([
    buildEventEdit('enabled'),
    { entity: 'locationPoint', id: 'point', data: { at, lat: 40, lng: -3, accuracyM: 20 } },
  ]);
  await renderApp(phone, { account, path: '/location' });
  reportLayout(await screen.findByRole('img', { name: 'Map of 1 point' }));

  await account.writeEdits([buildEventEdit('cleared')]);

  expect(await screen.findByText('No points to show')).toBeOnTheScreen();
});

test('an old check-in can be edited, deleted and restored', async () => {
  const entryName = /^Sad · Mild, 2 of 5, Monday,? 1 March/;
  const edits = [buildCheckInEdit('2027-03-01T08:00Z', 'sad', 2)];
  await renderSignedInApp({ edits, path: '/emotions' });

  await pressButton('Earlier days');
  await pressButton(entryName);
  await pressButton('Add details');
  await fillField(/^Trigger/, 'NOISE ');
  await pressControl('checkbox', 'Stimming');
  await fillField('Another tag', 'Pacing');
  await pressButton('Save check-in');
  await screen.findByText('Trigger: Noise');

  await pressButton(entryName);
  await pressButton('Delete check-in');
  await screen.findByText('No check-ins on these days');

  await pressButton('Undo');
  expect(await screen.findByText('Behaviour: Stimming, Pacing')).toBeOnTheScreen();
});

test('Insights leaves out hidden features and percentages', async () => {
  const preferences = { showPercentages: false, hiddenFeatures: ['health', 'emotions'] };
  const account = await createTestAccount(server, preferences);
  await server.seedHistory(account.id, 30);
  await renderApp(createPhone(), { account, path: '/insights' });

  await pressControl('tab', '30 days');
  await pressButton('Show table: Routines');

  await screen.findByText(/12 May/);
  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['Insights', 'Routines', 'App activity']);
  expect(screen.queryByText(/%/, INCLUDE_HIDDEN)).toBeNull();
});
