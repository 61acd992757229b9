import { screen, waitFor } from '@testing-library/react-native';
import { VITAMIN_EDIT } from '../testing/routine-edits';
import { createTestAccount } from '../testing/test-account';
import { launchTestClient } from '../testing/test-client';
import { linkAccounts } from '../testing/test-links';
import { TEST_PASSWORD } from '../testing/test-password';
import { createTestProfile } from '../testing/test-profile';
import {
  createPhone,
  fillField,
  findButton,
  findHeading,
  pressButton,
  renderApp,
  resumeAppAt,
} from './phone-app';
import { server } from './server';

let ana;
let leo;

beforeEach(async () => {
  ana = await createTestAccount(server, { displayName: 'Ana', role: 'caregiver' });
  leo = await createTestProfile(ana);
  await leo.writeEdits([VITAMIN_EDIT]);
});

async function addSecondGuardian() {
  const ben = await createTestAccount(server, { displayName: 'Ben', role: 'caregiver' });
  await server.grantPlan(ana.id, 'family');
  const linkId = await linkAccounts(leo, ben);
  await ana.callApi('addGuardian', { linkId, password: TEST_PASSWORD });
  return ben;
}

/** Resolves to the phone, which is back online with the app closed and the mark unsent. */
async function markDoseOffline(account) {
  const phone = createPhone();
  await renderApp(phone, { account });
  await pressButton('Leo, Open their day');
  await findButton(/^Taken: Vitamin D/);
  phone.network.setOffline(true);
  await pressButton(/^Taken: Vitamin D/);
  await screen.findByText(/Vitamin D is marked as taken/);
  screen.unmount();
  phone.network.setOffline(false);
  return phone;
}

test('both guardians are notified when both marked one dose offline', async () => {
  const anaPhone = await markDoseOffline(ana);
  const benPhone = await markDoseOffline(await addSecondGuardian());
  await (await launchTestClient(anaPhone)).sync.syncNow();

  for (const phone of [benPhone, anaPhone]) {
    await renderApp(phone);
    await screen.findByText(/^One dose for Leo was marked twice/);
    await pressButton('See details');
    expect(await screen.findAllByText(/^(Ana|Ben) · Taken at/)).toHaveLength(2);
    screen.unmount();
  }
});

test("offline, Circle shows a child's unmarked dose and opens their day", async () => {
  const phone = createPhone();
  await renderApp(phone, { account: ana });
  await findButton('Leo, Open their day');
  phone.network.setOffline(true);

  await resumeAppAt(phone, '2027-06-10T08:21+02:00');
  await pressButton('Leo, 8:20 dose not marked');

  expect(await findButton(/^Taken: Vitamin D/)).toBeOnTheScreen();
});

test('a sole guardian deletes the profile before the account', async () => {
  await renderApp(createPhone(), { account: ana, path: '/settings/delete-account' });
  await screen.findByText(/^You are the only guardian of Leo/);

  await pressButton('Open profile: Leo');
  await pressButton('Delete this profile');
  await fillField('Your account password', TEST_PASSWORD);
  await pressButton('Delete profile');

  expect(await findHeading('A profile for each child')).toBeOnTheScreen();
});

test('a change of profile keeps the socket open', async () => {
  const phone = createPhone();
  const openSocket = jest.spyOn(phone.network, 'openSocket');
  await renderApp(phone, { account: ana });

  await pressButton('Leo, Open their day');
  await findButton(/^Taken: Vitamin D/);

  const sockets = openSocket.mock.results.map(({ value }) => value);
  await waitFor(() =>
    expect(sockets.map(({ readyState }) => readyState)).toEqual([sockets[0].OPEN]),
  );
});
