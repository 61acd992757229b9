import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { savePin, startSimpleMode } from '@steady/app/data/profiles/simple-mode';
import { switchProfile } from '@steady/app/data/profiles/switch-profile';
import { syncProfiles } from '@steady/app/data/profiles/sync-profiles';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildRoutineEdits, MORNING, VITAMIN_EDIT } from '../testing/routine-edits';
import { createTestAccount } from '../testing/test-account';
import { signInTestClient } from '../testing/test-client';
import { createTestProfile } from '../testing/test-profile';
import {
  createPhone,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  waitUntilTextIsGone,
} from './phone-app';
import { server } from './server';

const PIN = '2468';
const OPEN_PATHS = [
  '/',
  '/today',
  '/follow/id',
  '/emotions/check-in',
  '/emotions/suggestions',
  '/calm',
  '/calm/breathing',
  '/calm/grounding',
  '/calm/timer',
  '/cards',
  '/cards/conversation',
  '/cards/quiet',
  '/cards/show',
  '/cards/type',
  '/about-me',
  '/crisis',
  '/crisis/country',
];

let phone;

beforeEach(async () => {
  phone = createPhone();
  const guardian = await createTestAccount(server, { displayName: 'Ana' });
  await guardian.writeEdits([
    { ...VITAMIN_EDIT, data: { ...VITAMIN_EDIT.data, name: 'Examplol' } },
  ]);
  const leo = await createTestProfile(guardian);
  await leo.writeEdits([...buildRoutineEdits(MORNING), VITAMIN_EDIT]);
  const client = await signInTestClient(server, guardian, phone);
  await syncProfiles(client);
  await switchProfile(client, leo.id);
  await savePin(client, phone, PIN);
  await startSimpleMode(client, phone);
  await renderApp(phone);
  await screen.findByText('Get dressed');
});

const getLastSpokenText = () => phone.speech.audibleUtterances.at(-1)?.text;

async function typePin() {
  for (const digit of PIN) await pressButton(digit);
}

function listRoutePaths() {
  return readdirSync(join(__dirname, '../../app/src/app'), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file))
    .map(
      (file) => `/${file.replace(/\(\w+\)\/|(\/?index)?\.tsx$/g, '').replace(/\[\w+\]/g, 'id')}`,
    );
}

test('every route outside the open list shows the PIN pad', async () => {
  const lockedPaths = listRoutePaths().filter((path) => !OPEN_PATHS.includes(path));
  expect(lockedPaths).toContain('/settings/subscription');
  for (const path of lockedPaths) {
    await act(async () => router.navigate(path));
    expect(await screen.findByText('This needs the PIN')).toBeOnTheScreen();
    await act(async () => router.back());
    expect(screen.queryByText('This needs the PIN')).toBeNull();
  }
});

test('the open screens have no edit controls', async () => {
  const textsByPath = {
    '/cards': 'Type something to show',
    '/calm': 'Write down what calms you. It will be here when you need it.',
    '/crisis': 'Alert my caregivers',
  };
  for (const [path, text] of Object.entries(textsByPath)) {
    await act(async () => router.navigate(path));
    await screen.findAllByText(text);
    expect(screen.queryAllByRole('button', { name: /^(Edit|Add|Write)|profile$/i })).toEqual([]);
  }
});

test('a step is read aloud, whatever the routine says', async () => {
  await pressButton('Start');
  await waitFor(() => expect(getLastSpokenText()).toBe('Get dressed'));
});

test('a check-in is saved with pictures alone', async () => {
  await pressButton('How do I feel?');
  await pressControl('radio', 'Happy');
  await waitFor(() => expect(getLastSpokenText()).toContain('How strong is it?'));
  await userEvent.press(screen.getByRole('radio', { name: '3 Medium' }));
  await pressButton('Save check-in');
  expect(await screen.findByText(/saved/i)).toBeOnTheScreen();
});

test('a dose is marked with the PIN, and the device stays locked', async () => {
  await pressButton(/^Vitamin D/);
  await typePin();
  await waitUntilTextIsGone(/types the PIN/);
  expect(screen.queryByRole('button', { name: /^Vitamin D/ })).toBeNull();
  expect(screen.getByRole('button', { name: 'Leo, Unlock' })).toBeOnTheScreen();
});

test("a tap on the guardian's reminder stays in the child's profile", async () => {
  await waitFor(async () => expect(await phone.notifications.listScheduledIds()).not.toEqual([]));
  await server.setTime('2027-06-10T08:21+02:00');
  const reminder = phone.notifications.listHistory().find(({ title }) => title.startsWith('Ana'));
  await act(async () => phone.notifications.tapNotification(reminder));
  expect(screen.getByRole('button', { name: 'Leo, Unlock' })).toBeOnTheScreen();
});

test('the PIN ends simple mode, and two taps then change person', async () => {
  await pressButton('Leo, Unlock');
  await typePin();
  await pressButton('Leo, Change person');
  await pressControl('radio', 'Ana');
  expect(await screen.findByText(/Examplol/)).toBeOnTheScreen();
});

test('a new profile cannot have the name of someone else on the device', async () => {
  await act(async () => router.navigate('/family/new'));
  await typePin();
  await fillField('Name', 'ana');
  await pressButton('Save profile');
  expect(await screen.findByText(/^Someone else on this device has this name/)).toBeOnTheScreen();
});
