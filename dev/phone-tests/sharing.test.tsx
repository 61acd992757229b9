import { screen, waitFor } from '@testing-library/react-native';
import { buildCheckInEdit } from '../testing/insight-records';
import { createTestAccount } from '../testing/test-account';
import { linkAccounts } from '../testing/test-links';
import {
  createPhone,
  findButton,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  waitUntilTextIsGone,
} from './phone-app';
import { server } from './server';

let sam;
let alex;
let linkId;

beforeEach(async () => {
  sam = await createTestAccount(server);
  alex = await createTestAccount(server, { displayName: 'Alex', role: 'caregiver' });
  linkId = await linkAccounts(sam, alex, ['emotions']);
  await sam.writeEdits([buildCheckInEdit('2027-06-10T04:00Z', 'anxious', 4)]);
});

/** Null if they are not shared. */
async function readCheckInsAsAlex() {
  const input = { ownerId: sam.id, entity: 'emotionEntry', range: {} };
  return (await alex.callApi('readRecords', input)).records;
}

async function removeEmotionsPermission() {
  await pressButton('Change permissions');
  await pressControl('checkbox', 'See my emotions');
  await pressButton('Save permissions');
  await findButton('Change permissions');
}

test('leaving with an unticked permission says that it is not saved yet', async () => {
  await renderApp(createPhone(), { account: sam, path: `/circle/${linkId}/permissions` });

  await pressControl('checkbox', 'See my emotions');
  await pressButton('Back');

  expect(await screen.findByText('Nothing changes for Alex until you save.')).toBeOnTheScreen();
});

test('"Only me" names who can see a check-in until it is turned on', async () => {
  await renderApp(createPhone(), { account: sam, path: '/emotions/check-in' });
  await screen.findByText('Alex can see this unless you turn this on.');

  await pressControl('switch', 'Only me');

  expect(screen.getByText('No caregiver can see this.')).toBeOnTheScreen();
});

test('the owner sees that the caregiver has looked', async () => {
  await readCheckInsAsAlex();
  await renderApp(createPhone(), { account: sam, path: `/circle/${linkId}` });
  expect(await screen.findByText(/^Looked/)).toBeOnTheScreen();
});

test('a reduction made offline says that it is not yet in effect, then applies', async () => {
  const phone = createPhone();
  await renderApp(phone, { account: sam, path: `/circle/${linkId}` });
  await findButton('Change permissions');
  phone.network.setOffline(true);

  await removeEmotionsPermission();
  await restartApp(phone);
  await pressButton('See details');
  await screen.findByText(/Not yet in effect/);
  expect(await readCheckInsAsAlex()).toHaveLength(1);
  phone.network.setOffline(false);

  await waitUntilTextIsGone(/Not yet in effect/);
  expect(await readCheckInsAsAlex()).toBeNull();
});

test('"See what they see" follows a change of permissions', async () => {
  await renderApp(createPhone(), { account: sam, path: `/circle/${linkId}` });
  await pressButton('See what Alex sees');
  await screen.findAllByText(/Anxious/);
  await pressButton('Close');

  await removeEmotionsPermission();
  await pressButton('See what Alex sees');

  await waitFor(() => expect(screen.root).toHaveTextContent(/EmotionsNot shared/));
  expect(screen.queryByText(/Anxious/)).toBeNull();
});

test("unlinking ends the caregiver's access", async () => {
  await renderApp(createPhone(), { account: sam, path: `/circle/${linkId}` });

  await pressButton('Unlink Alex');
  await pressButton('Unlink');

  expect(await screen.findByText('No caregivers yet')).toBeOnTheScreen();
  await waitFor(async () => expect(await readCheckInsAsAlex()).toBeNull());
});

describe("the caregiver's open dashboard", () => {
  beforeEach(async () => {
    await renderApp(createPhone(), { account: alex, path: `/people/${sam.id}` });
    await screen.findAllByText(/Anxious/);
  });

  test('drops the data of a removed permission', async () => {
    await server.setTime('2027-06-10T07:05+02:00');

    await sam.callApi('revokePermission', {
      linkId,
      permission: 'emotions',
      decidedAt: server.clock.now(),
    });

    await waitUntilTextIsGone(/Anxious/);
  });

  test('is cleared by unlinking', async () => {
    await sam.callApi('revokeLink', { linkId });

    expect(await screen.findByText(/^You are not linked with this person/)).toBeOnTheScreen();
    expect(screen.queryByText(/Sam|Anxious/)).toBeNull();
  });
});
