import { grantPlan } from '@steady/dev/billing/grant-plan';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { HAS_POSTGRES } from '@steady/dev/testing/test-backend';
import { createTestAccounts, requestLink } from '@steady/dev/testing/test-links';
import { beforeAll, describe, expect, test } from 'vitest';
import { getOutcome } from '../support/get-outcome';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();

async function countOutcomes(requests) {
  const counts = {};
  for (const outcome of await Promise.all(requests.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

const acceptLink = (recipient, linkId) =>
  recipient.callApi('acceptLink', { linkId, permissions: [] });

describe.runIf(HAS_POSTGRES)('PostgreSQL', () => {
  let people;
  beforeAll(async () => {
    people = await createTestAccounts(server, 50);
  });

  // The first round can miss the race, because the connection pool is still opening.
  test('50 simultaneous uses of one code make one request', { repeats: 3 }, async () => {
    const sam = await createTestAccount(server);
    const { code } = await sam.callApi('createInvite', { ownerId: sam.id });

    const requests = people.map((person) => person.callApi('requestLink', { code }));

    expect(await countOutcomes(requests)).toEqual({ ok: 1, inviteInvalid: 49 });
  });

  test('50 simultaneous accepts on Premium link two caregivers', async () => {
    const sam = await createTestAccount(server);
    await grantPlan(server, sam.id, 'premium');
    const linkIds = [];
    for (const person of people) linkIds.push(await requestLink(sam, person));

    const requests = linkIds.map((linkId) => acceptLink(sam, linkId));

    expect(await countOutcomes(requests)).toEqual({ ok: 2, circleFull: 48 });
  });

  test('50 recipients who accept one Family owner at once fill exactly five seats', async () => {
    const owner = await createTestAccount(server);
    await grantPlan(server, owner.id, 'family');
    const linkIds = [];
    for (const person of people) linkIds.push(await requestLink(person, owner));

    await Promise.all(people.map((person, index) => acceptLink(person, linkIds[index])));

    const { family } = await owner.callApi('getSeatUsage', { ownerId: owner.id });
    expect(family.usedCount).toBe(5);
  });
});
