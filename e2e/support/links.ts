import { createTestAccount } from '@steady/dev/testing/test-account';

/** Creates and enters a code through the API. Resolves to the id of the pending link. */
export async function requestLink(recipient, caregiver) {
  const { code } = await recipient.callApi('createInvite', { ownerId: recipient.id });
  return (await caregiver.callApi('requestLink', { code })).linkId;
}

/** Links two accounts through the API, under the seat rules. Resolves to the link's id. */
export async function linkAccounts(recipient, caregiver, permissions = []) {
  const linkId = await requestLink(recipient, caregiver);
  await recipient.callApi('acceptLink', { linkId, permissions });
  return linkId;
}

export async function createTestAccounts(server, count) {
  const accounts = [];
  for (let index = 1; index <= count; index++) {
    accounts.push(await createTestAccount(server, { displayName: `Person ${index}` }));
  }
  return accounts;
}

/** Resolves to `ok`, or to the error code that `request` rejects with. */
export function getOutcome(request) {
  return request.then(
    () => 'ok',
    (error) => error.code ?? Promise.reject(error),
  );
}
