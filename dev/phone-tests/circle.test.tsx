import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { buildLogEdit, buildMedicationEdit } from '../testing/health-edits';
import { buildRoutineEdits, MORNING, VITAMIN_EDIT } from '../testing/routine-edits';
import { createTestAccount } from '../testing/test-account';
import { linkAccounts } from '../testing/test-links';
import {
  createPhone,
  fillField,
  findButton,
  pressButton,
  pressControl,
  renderApp,
  waitForReminder,
  waitUntilTextIsGone,
} from './phone-app';
import { server } from './server';

async function createLinkedRecipient(caregiver, displayName, permissions) {
  const recipient = await createTestAccount(server, { displayName });
  return { ...recipient, linkId: await linkAccounts(recipient, caregiver, permissions) };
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
    await renderApp(createPhone(), { account: worker });
    await screen.findByRole('button', { name: /^Zoe, Open alert/ });
  });

  test('sees a person with an open alert first, then the others by name', () => {
    const names = listRowLabels().map((label) => label.split(',')[0]);
    expect(names.slice(0, 3)).toEqual(['Zoe', 'Álvaro', 'Bea']);
  });

  test('lists only the people with an unmarked dose', async () => {
    await pressControl('tab', 'Dose not marked (1)');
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
  await renderApp(createPhone(), { account: worker });

  await pressButton(/^Eva, 0?8:20 dose not marked/);
  await pressButton(/^Taken: Vitamin D/);

  expect(await screen.findByText('Eva · Vitamin D is marked as taken.')).toBeOnTheScreen();
});

test("the dashboard names today's next dose", async () => {
  const worker = await createTestAccount(server, { role: 'caregiver' });
  const eva = await createLinkedRecipient(worker, 'Eva', ['health']);
  await eva.writeEdits([VITAMIN_EDIT]);
  await renderApp(createPhone(), { account: worker, path: `/people/${eva.id}` });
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

  await renderApp(createPhone(), { account: worker, path: `/people/${eva.id}` });

  expect(await screen.findByText('One dose was marked twice')).toBeOnTheScreen();
});

test('the dashboard gives the time of a person in another zone', async () => {
  const worker = await createTestAccount(server, { role: 'caregiver' });
  const eva = await createLinkedRecipient(worker, 'Eva', ['health']);
  const data = { zone: 'Asia/Tokyo', from: server.clock.now() + 60_000 };
  await eva.writeEdits([{ entity: 'zoneChange', id: 'move', data }]);

  await renderApp(createPhone(), { account: worker, path: `/people/${eva.id}` });

  expect(await screen.findByText(/^Eva has another time zone. It is 14:0/)).toBeOnTheScreen();
});

test('a nickname ends the warning about two people with one name', async () => {
  const worker = await createTestAccount(server, { role: 'caregiver' });
  const eva = await createLinkedRecipient(worker, 'Eva', []);
  await createLinkedRecipient(worker, 'Eva', []);
  await renderApp(createPhone(), { account: worker, path: `/people/${eva.id}` });
  await screen.findByText('You support more than one person called Eva');

  await pressButton('Choose a name that only I see');
  await fillField('Your name for Eva', 'Eva Ruiz');
  await pressButton('Save name');

  expect(await screen.findByText('More about Eva Ruiz')).toBeOnTheScreen();
  expect(screen.queryByText(/more than one person/)).toBeNull();
});

test('a note is sent from the dashboard', async () => {
  const ana = await createTestAccount(server, { displayName: 'Ana', role: 'caregiver' });
  const sam = await createLinkedRecipient(ana, 'Sam', []);
  await renderApp(createPhone(), { account: ana, path: `/people/${sam.id}` });

  await pressButton('Notes');
  await fillField('New note', 'Home at 6');
  await pressButton('Send note');

  await waitFor(() => expect(screen.getByLabelText('New note')).toHaveDisplayValue(''));
  const { messages } = await sam.callApi('listInbox', {});
  expect(messages).toMatchObject([{ title: 'Ana sent you a note' }]);
});

test('the support details have no edit controls', async () => {
  const worker = await createTestAccount(server, { role: 'caregiver' });
  const eva = await createLinkedRecipient(worker, 'Eva', ['supportDetails']);
  await eva.writeEdits([{ entity: 'profile', id: 'self', data: { allergies: 'Peanuts' } }]);

  await renderApp(createPhone(), { account: worker, path: `/people/${eva.id}/profile` });

  expect(await screen.findByText('Peanuts')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
});

test('the daily log has no "Only me" entry and no edit controls', async () => {
  const worker = await createTestAccount(server, { role: 'caregiver' });
  const eva = await createLinkedRecipient(worker, 'Eva', ['recordDoses']);
  await eva.writeEdits([
    buildLogEdit('shared', { text: 'Slept well' }),
    buildLogEdit('private', { text: 'Slept at a friend', onlyMe: true }),
  ]);
  await renderApp(createPhone(), { account: worker, path: `/people/${eva.id}/health` });

  await pressControl('tab', 'Daily log');

  expect(await screen.findByText(/^Slept/)).toHaveTextContent('Slept well');
  expect(screen.queryByRole('button', { name: /^(Add|Edit)/ })).toBeNull();
});

test('the owner sees which caregiver recorded a dose', async () => {
  const ana = await createTestAccount(server, { displayName: 'Ana' });
  const sam = await createLinkedRecipient(ana, 'Sam', ['recordDoses']);
  await sam.writeEdits([buildMedicationEdit()]);
  await renderApp(createPhone(), { account: ana, path: `/people/${sam.id}/health` });
  await pressButton('Taken: Examplol, 8:00');
  await screen.findByText(/Examplol is marked as taken/);
  screen.unmount();

  await renderApp(createPhone(), { account: sam, path: '/health' });

  expect(await screen.findByText(/Taken at 7:0\d · Recorded by Ana/)).toBeOnTheScreen();
});

test("the dashboard says that the owner's device has not synced since a step came due", async () => {
  const worker = await createTestAccount(server, { role: 'caregiver' });
  const eva = await createLinkedRecipient(worker, 'Eva', ['routinesView']);
  await server.seedHistory(eva.id);
  await server.setTime('2027-06-10T10:00:00Z');
  const phone = createPhone();
  phone.system.settings.zone = 'America/Mexico_City';

  await renderApp(phone, { account: worker, path: `/people/${eva.id}` });

  const tile = within(await screen.findByLabelText('Routines today'));
  expect(await tile.findByText('0 of 5 steps done')).toBeOnTheScreen();
  expect(await tile.findByText(/No news since 0?7:00/)).toBeOnTheScreen();
});

describe('a step that a caregiver adds', () => {
  let ownerPhone;

  beforeEach(async () => {
    const alex = await createTestAccount(server, { displayName: 'Alex' });
    const sam = await createLinkedRecipient(alex, 'Sam', ['routinesEdit']);
    await sam.writeEdits(buildRoutineEdits(MORNING));
    await renderApp(createPhone(), { account: alex, path: `/people/${sam.id}/routines` });
    await pressButton(/^Morning, Every day/);
    await pressButton('Add step');
    await fillField('What to do', 'Feed the cat');
    await fillField('Time', '6 pm');
    await pressButton('Save routine');
    await findButton(/^Morning, .* 4 steps$/);
    screen.unmount();
    ownerPhone = createPhone();
    await renderApp(ownerPhone, { account: sam });
    await findButton('Done: Feed the cat');
  });

  test('reminds the owner', async () => {
    await waitForReminder(ownerPhone, 'Feed the cat', '2027-06-10T18:00+02:00');
  });

  test('names its author, and the owner can undo it', async () => {
    await screen.findByText(/Changed by Alex/);
    expect(screen.getByText('Added: Feed the cat · 18:00')).toBeOnTheScreen();

    await pressButton('Undo');

    await waitUntilTextIsGone(/Feed the cat/);
  });
});
