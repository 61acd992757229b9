import { countAppVisit } from '@steady/app/features/insights/count-app-visit';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { PERMISSIONS } from '@steady/domain/access/permissions';
import { MINUTE_MS } from '@steady/domain/time/clock';
import { beforeEach, expect, test } from 'vitest';
import { startFileServer } from '../support/scenario-server';

const date = '2027-06-10';
const server = await startFileServer();
let owner;
let caregiver;

beforeEach(async () => {
  owner = await createTestAccount(server);
  caregiver = await createTestAccount(server);
});

async function readDays(reader) {
  const input = { ownerId: owner.id, lastDate: date, dayCount: 1 };
  return (await reader.callApi('readActivityDays', input)).days;
}

async function visitApp(client) {
  await countAppVisit(client.workspace, owner.id, 'Europe/Madrid');
  await client.sync.syncNow();
}

test('a caregiver with the activity permission gets counts and nothing else', async () => {
  // Half past midnight in Madrid, which is still the 9th in UTC.
  const at = Date.parse('2027-06-09T22:30Z');
  const message = { date, at, channel: 'chat', language: 'en', text: 'A private thought' };
  const session = { date, startedAt: at, activity: 'timer', durationSec: 60, afterRating: 1 };
  await owner.writeEdits([
    { entity: 'chatMessage', id: 'question', data: { ...message, role: 'user' } },
    { entity: 'chatMessage', id: 'reply', data: { ...message, role: 'assistant' } },
    { entity: 'calmSession', id: 'session', data: session },
  ]);
  await insertCareLink(server, owner, caregiver, ['activity']);

  expect(await readDays(caregiver)).toEqual([
    { date, calmSessionCount: 1, messageCount: 1, visitCount: 0 },
  ]);
});

test('no other permission reveals the counts', async () => {
  const otherPermissions = PERMISSIONS.filter((permission) => permission !== 'activity');
  await insertCareLink(server, owner, caregiver, otherPermissions);
  expect(await readDays(caregiver)).toBeNull();
});

test('visits from two devices add up', async () => {
  await visitApp(await signInTestClient(server, owner));
  await visitApp(await signInTestClient(server, owner));
  expect(await readDays(owner)).toMatchObject([{ visitCount: 2 }]);
});

test('a return within 30 minutes is the same visit', async () => {
  const phone = await signInTestClient(server, owner);
  for (const minuteCount of [0, 29, 2]) {
    server.clock.advance(minuteCount * MINUTE_MS);
    await visitApp(phone);
  }
  expect(await readDays(owner)).toMatchObject([{ visitCount: 2 }]);
});
