import { screen, waitFor } from '@testing-library/react-native';
import { createTestAccount } from '../testing/test-account';
import { linkAccounts, requestLink } from '../testing/test-links';
import {
  createPhone,
  findButton,
  findHeading,
  pressButton,
  renderApp,
  restartApp,
} from './phone-app';
import { server } from './server';

function waitForPlan(text) {
  return waitFor(() => expect(screen.getByLabelText('Your plan')).toHaveTextContent(text));
}

async function createFamilyMembers() {
  const member = await createTestAccount(server);
  const payer = await createTestAccount(server, { displayName: 'Alex', role: 'caregiver' });
  await linkAccounts(member, payer);
  await server.grantPlan(payer.id, 'family');
  return { member, payer };
}

test('a full circle takes a second caregiver after buying Premium', async () => {
  const sam = await createTestAccount(server);
  await linkAccounts(sam, await createTestAccount(server, { displayName: 'Alex' }));
  await requestLink(sam, await createTestAccount(server, { displayName: 'Jo' }));
  await renderApp(createPhone(), { account: sam });

  await pressButton('See request');
  await pressButton('Accept');
  await findHeading('Circle full – add a seat');
  await pressButton('Add a seat');
  await pressButton('See plans');
  await pressButton('Choose Premium');
  await screen.findAllByText(/Nothing is charged/);
  await pressButton('Confirm purchase');
  await waitForPlan(/Premium/);
  await pressButton('Back');
  await pressButton('Accept');

  expect(await findButton('See what Jo sees')).toBeOnTheScreen();
});

test('the payer adds seats and frees one', async () => {
  const { payer } = await createFamilyMembers();
  await renderApp(createPhone(), { account: payer, path: '/settings/seats' });

  await pressButton('Add 10 seats');
  await pressButton('Confirm purchase');
  await pressButton('Remove seat: Sam');

  expect(await screen.findByText('1 of 15 seats used')).toBeOnTheScreen();
});

test("a freed seat ends the member's Premium at once", async () => {
  const { member, payer } = await createFamilyMembers();
  await renderApp(createPhone(), { account: member, path: '/settings/subscription' });
  await waitForPlan(/You have a seat in the Family plan of Alex/);

  await payer.callApi('setFamilySeat', { memberId: member.id, hasSeat: false });

  await waitForPlan(/Free/);
});

test('the cached entitlement lasts offline until it expires', async () => {
  const path = '/settings/subscription';
  const account = await createTestAccount(server);
  await server.grantPlan(account.id, 'premium');
  const phone = createPhone();
  await renderApp(phone, { account, path });
  await pressButton('Restore purchases');
  await screen.findByText('Restored. You have Premium.');

  phone.network.setOffline(true);
  await restartApp(phone, path);
  await waitForPlan(/Premium/);
  await server.setTime('2027-07-11T05:00:00Z');
  await restartApp(phone, path);

  await waitForPlan(/Free/);
});
