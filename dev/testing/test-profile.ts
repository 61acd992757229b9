import { randomUUID } from 'node:crypto';
import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import type { Preferences } from '@steady/domain/entities/person';
import type { RecordEdit } from '@steady/domain/records/edits';
import { readEmailedCode } from './emailed-code';
import { createTestApiClient, type TestAccount } from './test-account';
import type { TestServer } from './test-server';

/** A managed profile in Madrid, made through the API. Its `callApi` is the guardian's. */
export async function createTestProfile(
  { callApi }: TestAccount,
  preferences: Partial<Preferences> = {},
) {
  const id = randomUUID();
  const writeEdits = (edits: RecordEdit[]) => callApi('writeRecords', { ownerId: id, edits });
  await callApi('createProfile', { ownerId: id });
  await writeEdits([
    {
      entity: 'preferences',
      id: SINGLETON_ID,
      data: { displayName: 'Leo', language: 'en', setupComplete: true, ...preferences },
    },
    { entity: 'zoneChange', id: randomUUID(), data: { zone: 'Europe/Madrid', from: 0 } },
  ]);
  return { id, callApi, writeEdits };
}

/** Starts a handover to a new address. Resolves to the input of `acceptHandover`. */
export async function startTestHandover(
  server: TestServer,
  { callApi, credentials }: TestAccount,
  ownerId: string,
) {
  const email = `${randomUUID().slice(0, 8)}@example.org`;
  await callApi('startHandover', { ownerId, email, password: credentials.password });
  const code = await readEmailedCode(server, email);
  return { email, code, password: 'river pencil orange', deviceName: 'Test client' };
}

/** Hands a profile over. Resolves to the new account. */
export async function handOverTestProfile(
  server: TestServer,
  guardian: TestAccount,
  ownerId: string,
) {
  const credentials = await startTestHandover(server, guardian, ownerId);
  const { token, account } = await createTestApiClient(server.url)('acceptHandover', credentials);
  return { ...account, credentials, token, callApi: createTestApiClient(server.url, token) };
}
