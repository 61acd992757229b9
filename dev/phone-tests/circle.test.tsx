import { screen, userEvent } from '@testing-library/react-native';
import { VITAMIN_EDIT } from '../testing/routine-edits';
import { createTestAccount } from '../testing/test-account';
import { createPhone, pressButton, renderApp } from './phone-app';
import { server } from './server';

async function createLinkedRecipient(caregiver, displayName, permissions) {
  const recipient = await createTestAccount(server, { displayName });
  const { code } = await recipient.callApi('createInvite', { ownerId: recipient.id });
  const { linkId } = await caregiver.callApi('requestLink', { code });
  await recipient.callApi('acceptLink', { linkId, permissions });
  return { ...recipient, linkId };
}

describe('a support worker', () => {
  const listRowLabels = () =>
    screen
      .getAllByRole('button', { name: /Last news|Open alert/ })
      .map(({ props }) => props.accessibilityLabel);

  beforeEach(async () => {
    const worker = await createTestAccount(server, { role: 'caregiver' });
    for (const name of ['Álvaro', 'Bea', 'Carlos', 'Dani', 'Fer', 'Gema']) {
      await createLinkedRecipient(worker, name, ['health']);
    }
    const eva = await createLinkedRecipient(worker, 'Eva', ['recordDoses']);
    await eva.writeEdits([VITAMIN_EDIT]);
    await server.setTime('2027-06-10T08:25+02:00');
    const zoe = await createLinkedRecipient(worker, 'Zoe', ['crisisAlerts']);
    const pressedAt = server.clock.now();
    await zoe.callApi('sendAlert', { id: zoe.id, ownerId: zoe.id, need: null, pressedAt });
    await renderApp(createPhone(server), { account: worker });
    await screen.findByRole('button', { name: /^Zoe, Open alert/ });
  });

  test('sees a person with an open alert first, then the others by name', () => {
    const names = listRowLabels().map((label) => label.split(',')[0]);
    expect(names.slice(0, 3)).toEqual(['Zoe', 'Álvaro', 'Bea']);
  });

  test('lists only the people with an unmarked dose', async () => {
    await userEvent.press(await screen.findByRole('tab', { name: 'Dose not marked (1)' }));
    expect(listRowLabels()).toEqual([expect.stringMatching(/^Eva/)]);
  });

  test('finds a person without typing the accent', async () => {
    await userEvent.type(screen.getByLabelText('Search'), 'alv');
    expect(listRowLabels()).toEqual([expect.stringMatching(/^Álvaro/)]);
  });
});

test("a dose marked on the dashboard is confirmed with its owner's name", async () => {
  const worker = await createTestAccount(server, { role: 'caregiver' });
  const eva = await createLinkedRecipient(worker, 'Eva', ['recordDoses']);
  await eva.writeEdits([VITAMIN_EDIT]);
  await server.setTime('2027-06-10T08:25+02:00');
  await renderApp(createPhone(server), { account: worker });

  await pressButton(/^Eva, 0?8:20 dose not marked/);
  await pressButton(/^Taken: Vitamin D/);

  expect(await screen.findByText('Eva · Vitamin D is marked as taken.')).toBeOnTheScreen();
});

test("the dashboard names today's next dose", async () => {
  const worker = await createTestAccount(server, { role: 'caregiver' });
  const eva = await createLinkedRecipient(worker, 'Eva', ['health']);
  await eva.writeEdits([VITAMIN_EDIT]);
  await renderApp(createPhone(server), { account: worker, path: `/people/${eva.id}` });
  expect(await screen.findByText(/^Next dose: 0?8:20/)).toBeOnTheScreen();
});

test('the dashboard says that a dose was marked twice', async () => {
  const worker = await createTestAccount(server, { role: 'caregiver' });
  const eva = await createLinkedRecipient(worker, 'Eva', ['recordDoses']);
  const dose = { medicationId: 'vitamin', slotId: 'vitamin-slot', date: '2027-06-10' };
  const buildMarkEdit = () => ({
    entity: 'doseRecord',
    id: 'vitamin-slot_2027-06-10',
    data: { ...dose, status: 'taken', at: server.clock.now() },
  });
  await eva.writeEdits([VITAMIN_EDIT, buildMarkEdit()]);
  await worker.callApi('writeRecords', { ownerId: eva.id, edits: [buildMarkEdit()], seenUntil: 0 });

  await renderApp(createPhone(server), { account: worker, path: `/people/${eva.id}` });

  expect(await screen.findByText('One dose was marked twice')).toBeOnTheScreen();
});

test('the dashboard gives the time of a person in another zone', async () => {
  const worker = await createTestAccount(server, { role: 'caregiver' });
  const eva = await createLinkedRecipient(worker, 'Eva', ['health']);
  const data = { zone: 'Asia/Tokyo', from: server.clock.now() + 60_000 };
  await eva.writeEdits([{ entity: 'zoneChange', id: 'move', data }]);

  await renderApp(createPhone(server), { account: worker, path: `/people/${eva.id}` });

  expect(await screen.findByText(/^Eva has another time zone. It is 14:0/)).toBeOnTheScreen();
});

test('a nickname ends the warning about two people with one name', async () => {
  const worker = await createTestAccount(server, { role: 'caregiver' });
  const eva = await createLinkedRecipient(worker, 'Eva', []);
  await createLinkedRecipient(worker, 'Eva', []);
  await renderApp(createPhone(server), { account: worker, path: `/people/${eva.id}` });
  await screen.findByText('You support more than one person called Eva');

  await pressButton('Choose a name that only I see');
  await userEvent.paste(await screen.findByLabelText('Your name for Eva'), 'Eva Ruiz');
  await pressButton('Save name');

  expect(await screen.findByText('More about Eva Ruiz')).toBeOnTheScreen();
  expect(screen.queryByText(/more than one person/)).toBeNull();
});

test('leaving with an unticked permission says that it is not saved yet', async () => {
  const alex = await createTestAccount(server, { displayName: 'Alex' });
  const sam = await createLinkedRecipient(alex, 'Sam', ['emotions']);
  await renderApp(createPhone(server), { account: sam, path: `/circle/${sam.linkId}/permissions` });

  await userEvent.press(await screen.findByRole('checkbox', { name: 'See my emotions' }));
  await pressButton('Back');

  expect(await screen.findByText('Nothing changes for Alex until you save.')).toBeOnTheScreen();
});

test('"Only me" names who can see a check-in until it is turned on', async () => {
  const alex = await createTestAccount(server, { displayName: 'Alex' });
  const sam = await createLinkedRecipient(alex, 'Sam', ['emotions']);
  await renderApp(createPhone(server), { account: sam, path: '/emotions/check-in' });
  await screen.findByText('Alex can see this unless you turn this on.');

  await userEvent.press(screen.getByRole('switch', { name: 'Only me' }));

  expect(screen.getByText('No caregiver can see this.')).toBeOnTheScreen();
});
