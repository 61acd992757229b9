import type { Permission } from '@steady/domain/access/permissions';
import { createTestAccount, type TestAccount } from './test-account';
import type { TestServer } from './test-server';

/** An account, or a managed profile. */
type TestPerson = Pick<TestAccount, 'id' | 'callApi'>;

/** Creates and enters a code through the API. Resolves to the id of the pending link. */
export async function requestLink(recipient: TestPerson, caregiver: TestPerson): Promise<string> {
  const { code } = await recipient.callApi('createInvite', { ownerId: recipient.id });
  return (await caregiver.callApi('requestLink', { code })).linkId;
}

/** Links two accounts through the API, under the seat rules. Resolves to the link's id. */
export async function linkAccounts(
  recipient: TestPerson,
  caregiver: TestPerson,
  permissions: Permission[] = [],
): Promise<string> {
  const linkId = await requestLink(recipient, caregiver);
  await recipient.callApi('acceptLink', { linkId, permissions });
  return linkId;
}

export async function createTestAccounts(server: TestServer, count: number) {
  const accounts = [];
  for (let index = 1; index <= count; index++) {
    accounts.push(await createTestAccount(server, { displayName: `Person ${index}` }));
  }
  return accounts;
}
