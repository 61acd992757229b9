import { syncProfiles } from '@steady/app/data/profiles/sync-profiles';
import { grantPlan } from '@steady/dev/billing/grant-plan';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { linkAccounts } from '@steady/dev/testing/test-links';
import { createTestProfile } from '@steady/dev/testing/test-profile';

/** Links `caregiver` to `profile` and makes them a guardian. Resolves to the link's id. */
export async function addGuardian(guardian, profile, caregiver) {
  const linkId = await linkAccounts(profile, caregiver);
  await guardian.callApi('addGuardian', { linkId, password: guardian.credentials.password });
  return linkId;
}

/** Ana, who has a Family plan, and Ben are the guardians of Leo. */
export async function createFamily(server, language = 'en') {
  const ana = await createTestAccount(server, { displayName: 'Ana', language });
  const ben = await createTestAccount(server, { displayName: 'Ben', language });
  await grantPlan(server, ana.id, 'family');
  const leo = await createTestProfile(ana, { displayName: 'Leo', language });
  const benLinkId = await addGuardian(ana, leo, ben);
  return { ana, ben, leo, benLinkId, password: ana.credentials.password };
}

/** A device that holds the guardian's records and those of their profiles. */
export async function signInGuardian(server, guardian, device) {
  const client = await signInTestClient(server, guardian, device);
  await syncProfiles(client);
  return client;
}
