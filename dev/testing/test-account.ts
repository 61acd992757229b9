import { randomBytes, randomUUID } from 'node:crypto';
import { createApiClient, type CallApi } from '@steady/app/data/api/api-client';
import type { Permission } from '@steady/domain/access/permissions';
import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import type { Preferences } from '@steady/domain/entities/person';
import type { RecordEdit } from '@steady/domain/records/edits';
import { careLinksTable, type CareLinkRow } from '@steady/server/access/care-links-table';
import { createNodeNetwork } from '../device/node-network';
import { TEST_PASSWORD } from './test-password';
import type { TestServer } from './test-server';

export type TestAccount = Awaited<ReturnType<typeof createTestAccount>>;

/** An API client that the test server sees as a client of its own, in the documentation range. */
export function createTestApiClient(apiUrl: string, token: string | null = null): CallApi {
  const network = createNodeNetwork(apiUrl);
  const clientAddress = `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`;
  const fetchAsClient = (url: string, init: RequestInit) =>
    network.fetch(url, {
      ...init,
      headers: { ...(init.headers as object), 'x-forwarded-for': clientAddress },
    });
  return createApiClient({ ...network, fetch: fetchAsClient }, token);
}

/** Signs up in Madrid, with setup already complete. A server in another process has only a `url`. */
export async function createTestAccount(
  {
    url,
    signUp = (input) => createTestApiClient(url)('signUp', input),
  }: { url: string; signUp?: TestServer['signUp'] },
  preferences: Partial<Preferences> = {},
) {
  const { displayName = 'Sam', language = 'en' } = preferences;
  const credentials = {
    email: `${randomUUID().slice(0, 8)}@example.org`,
    password: TEST_PASSWORD,
    deviceName: 'Test client',
  };
  const { token, account } = await signUp({
    ...credentials,
    displayName,
    language,
    zone: 'Europe/Madrid',
  });
  const callApi = createTestApiClient(url, token);
  const writeEdits = (edits: RecordEdit[]) =>
    callApi('writeRecords', { ownerId: account.id, edits });

  await writeEdits([
    {
      entity: 'preferences',
      id: SINGLETON_ID,
      data: { setupComplete: true, language, ...preferences },
    },
  ]);
  return { ...account, credentials, token, callApi, writeEdits };
}

/** Inserts an active link, for tests that are not about linking or seats. */
export async function insertCareLink(
  { store, clock }: TestServer,
  recipient: { id: string },
  caregiver: { id: string },
  permissions: Permission[],
  overrides: Partial<CareLinkRow> = {},
): Promise<CareLinkRow> {
  const now = clock.now();
  const link: CareLinkRow = {
    id: randomUUID(),
    recipientId: recipient.id,
    caregiverId: caregiver.id,
    status: 'active',
    permissions,
    isGuardian: false,
    locationGrantedAt: permissions.includes('location') ? now : null,
    createdAt: now,
    updatedAt: now,
    ...overrides,
  };
  await store.put(careLinksTable, [link]);
  return link;
}
