import { readdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { PERMISSIONS } from '@steady/domain/access/permissions';
import { EMPTY_STEP_DRAFT } from '@steady/domain/routines/routine-draft';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestAccount } from '../testing/test-account';
import { signInTestClient } from '../testing/test-client';
import { linkAccounts } from '../testing/test-links';
import { createTestProfile } from '../testing/test-profile';
import { listNativeViolations } from './native-rules';
import { createPhone, renderApp, ROUTES_DIRECTORY } from './phone-app';
import { server } from './server';

const TODAY = '2027-06-10';
const IDLE_TICK_COUNT = 5;
/** What a screen says in place of its data. */
const NO_DATA_TEXT = /did not load|is not here|Nothing is here|no longer exists|^Not shared$/;

/** Such as `/(account)/routines/[routineId]`. */
const ROUTES = readdirSync(ROUTES_DIRECTORY, { recursive: true })
  .map((path) => `/${path.replaceAll('\\', '/')}`)
  .filter((path) => path.endsWith('.tsx') && !/\/[_+]/.test(path))
  .map((path) => path.replace(/(\/index)?\.tsx$/, ''));
const CAREGIVER_ROUTES = ROUTES.filter((route) => /\/(alerts|people)\//.test(route));
const RECIPIENT_ROUTES = ROUTES.filter((route) => !CAREGIVER_ROUTES.includes(route));
const GUEST_ROUTES = ROUTES.filter((route) => !route.includes('(account)') && !route.includes('['));

const routeParameters = {
  alertId: 'route-alert',
  appointmentId: 'dentist',
  cardId: 'card',
  doseId: `vitamin-d-0_${TODAY}`,
  medicationId: 'vitamin-d',
  routineId: 'morning',
  taskId: 'task',
};
const QUERY_STRINGS = { '/emotions/suggestions': '?entryId=entry' };
const phones = {};
const monitoring = { reportError: jest.fn() };
let pendingRequestCount = 0;

function buildPath(route) {
  const path = route.replace(/\/\(\w+\)/g, '').replace(/\[(\w+)\]/g, (_match, name) => {
    if (!routeParameters[name]) throw new Error(`routeParameters has no value for ${name}`);
    return routeParameters[name];
  });
  return `${path || '/'}${QUERY_STRINGS[path] ?? ''}`;
}

async function createRecipient() {
  const recipient = await createTestAccount(server);
  const card = { text: 'Water', color: 'blue', picture: null, groupId: null, order: 0 };
  const task = { ...EMPTY_STEP_DRAFT, title: 'Post', time: '12:00', date: TODAY, plannedAt: 0 };
  const entry = {
    date: TODAY,
    at: server.clock.now(),
    emotion: 'anxious',
    intensity: 4,
    trigger: 'Noise',
    behaviors: [],
    note: '',
    onlyMe: false,
  };
  await server.seedHistory(recipient.id);
  await recipient.writeEdits([
    { entity: 'card', id: routeParameters.cardId, data: card },
    { entity: 'emotionEntry', id: 'entry', data: entry },
    { entity: 'oneOffTask', id: routeParameters.taskId, data: task },
  ]);
  await server.grantPlan(recipient.id, 'premium');
  return recipient;
}

async function createSyncedPhone(account) {
  const phone = createPhone();
  const { fetch } = phone.network;
  phone.network.fetch = (url, init) => {
    pendingRequestCount += 1;
    return fetch(url, init).finally(() => (pendingRequestCount -= 1));
  };
  const { sync } = await signInTestClient(server, account, phone);
  await sync.syncNow();
  return phone;
}

/** Each read renders on a later tick, and that render can start another read. */
async function waitUntilIdle() {
  let idleTickCount = 0;
  while (idleTickCount < IDLE_TICK_COUNT) {
    await sleep(1);
    idleTickCount = pendingRequestCount === 0 ? idleTickCount + 1 : 0;
  }
}

async function expectRouteRendered(route) {
  await screen.findAllByRole('heading', {}, { interval: 5 });
  await waitUntilIdle();

  const failures = [
    ...monitoring.reportError.mock.calls,
    ...screen.queryAllByText(NO_DATA_TEXT).map(({ props }) => props.children),
    ...listNativeViolations(screen.toJSON()),
  ];
  expect({ route, failures }).toEqual({ route, failures: [] });
}

beforeAll(async () => {
  await server.resetTime();
  const recipient = await createRecipient();
  const caregiver = await createTestAccount(server, { displayName: 'Alex', role: 'caregiver' });
  const ownerId = recipient.id;
  const linkId = await linkAccounts(recipient, caregiver, PERMISSIONS);
  await caregiver.callApi('sendNote', { linkId, id: 'route-note', text: 'Home at 6' });
  const alert = { id: routeParameters.alertId, ownerId, need: null, pressedAt: server.clock.now() };
  await recipient.callApi('sendAlert', alert);
  const profile = await createTestProfile(recipient);

  Object.assign(routeParameters, { linkId, personId: ownerId, profileId: profile.id });
  phones.recipient = await createSyncedPhone(recipient);
  phones.caregiver = await createSyncedPhone(caregiver);
  phones.guest = createPhone();
});

// A launch costs more than most screens, so each viewer launches once and navigates.
test.each([
  ['recipient', RECIPIENT_ROUTES],
  ['caregiver', CAREGIVER_ROUTES],
  ['guest', GUEST_ROUTES],
])('every route of a %s renders', async (viewer, routes) => {
  await renderApp({ ...phones[viewer], monitoring });
  await expectRouteRendered('/');

  for (const route of routes) {
    await act(async () => router.replace(buildPath(route)));
    await expectRouteRendered(route);
  }
});

test.each([
  ['recipient', '/follow/[routineId]'],
  ['recipient', '/health/doses/[doseId]'],
  ['recipient', '/health/appointments/[appointmentId]'],
  ['recipient', '/notes/[linkId]'],
  ['caregiver', '/alerts/[alertId]'],
  ['caregiver', '/people/[personId]/health'],
  ['guest', '/cards'],
  ['guest', '/crisis'],
])('for a %s, a launch at %s renders', async (viewer, route) => {
  await renderApp({ ...phones[viewer], monitoring }, { path: buildPath(route) });
  await expectRouteRendered(route);
});

test('a launch at an unknown path renders the not-found screen', async () => {
  await renderApp(phones.guest, { path: '/unknown' });
  expect(await screen.findByText(NO_DATA_TEXT)).toBeOnTheScreen();
});
