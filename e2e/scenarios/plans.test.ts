import { GRANT_PATH } from '@steady/dev/billing/grant-path';
import { grantPlan } from '@steady/dev/billing/grant-plan';
import { createMemoryBackend } from '@steady/dev/memory/memory-backend';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { createTestAccounts, linkAccounts, requestLink } from '@steady/dev/testing/test-links';
import { DAY_MS } from '@steady/domain/time/clock';
import { createServer } from '@steady/server/create-server';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { getOutcome } from '../support/get-outcome';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
let sam;
let alex;
let jo;

beforeEach(async () => {
  [sam, alex, jo] = await createTestAccounts(server, 3);
});

const getTier = async (account) => (await account.callApi('getEntitlement', {})).tier;
const listTiers = (accounts) => Promise.all(accounts.map(getTier));

/** Links new caregivers until the circle is full, and resolves to how many were accepted. */
async function linkCaregiversUntilFull(recipient) {
  for (let acceptedCount = 0; ; acceptedCount++) {
    const outcome = await getOutcome(linkAccounts(recipient, await createTestAccount(server)));
    if (outcome === 'circleFull') return acceptedCount;
    expect(outcome).toBe('ok');
  }
}

test.each([
  [[], 1],
  [['premium'], 2],
  [['premium', 'oneSeat', 'tenSeats'], 13],
  [['family'], 4],
  [['family', 'oneSeat'], 5],
])('a recipient who bought %j can link %i caregivers', async (planIds, expected) => {
  for (const planId of planIds) await grantPlan(server, sam.id, planId);
  expect(await linkCaregiversUntilFull(sam)).toBe(expected);
});

test('a request refused for a full circle can be accepted after an upgrade', async () => {
  await linkAccounts(sam, alex);
  const input = { linkId: await requestLink(sam, jo), permissions: [] };
  expect(await getOutcome(sam.callApi('acceptLink', input))).toBe('circleFull');

  await grantPlan(server, sam.id, 'premium');

  expect(await getOutcome(sam.callApi('acceptLink', input))).toBe('ok');
});

test("a caregiver's Premium adds no seat to a recipient's circle", async () => {
  await grantPlan(server, alex.id, 'premium');
  await linkAccounts(sam, alex);
  expect(await linkCaregiversUntilFull(sam)).toBe(0);
});

describe('after a plan expires', () => {
  beforeEach(async () => {
    await grantPlan(server, sam.id, 'premium');
    await grantPlan(server, sam.id, 'tenSeats');
    await linkAccounts(sam, alex);
    await linkAccounts(sam, jo, ['crisisAlerts']);
    server.clock.advance(30 * DAY_MS);
  });

  test('the tier is Free', async () => {
    expect(await getTier(sam)).toBe('free');
  });

  test('a link beyond the Free limit keeps its permissions', async () => {
    const { person } = await jo.callApi('getLinkedPerson', { ownerId: sam.id });
    expect(person.permissions).toEqual(['crisisAlerts']);
  });

  test('add-ons give no new seat', async () => {
    expect(await linkCaregiversUntilFull(sam)).toBe(0);
  });

  test('an add-on cannot be bought', async () => {
    expect(await getOutcome(grantPlan(server, sam.id, 'oneSeat'))).toBe('addOnNeedsPlan');
  });
});

test('buying Family seats recipients before their other caregivers', async () => {
  await grantPlan(server, sam.id, 'premium');
  await linkAccounts(sam, jo);
  const others = await createTestAccounts(server, 4);
  for (const recipient of [sam, ...others]) await linkAccounts(recipient, alex);

  await grantPlan(server, alex.id, 'family');

  expect(await listTiers([...others, jo])).toEqual([
    'premium',
    'premium',
    'premium',
    'free',
    'free',
  ]);
});

test("linking with a Family owner also seats the recipient's earlier caregiver", async () => {
  await linkAccounts(sam, jo);
  await grantPlan(server, alex.id, 'family');

  await linkAccounts(sam, alex);

  expect(await listTiers([sam, jo])).toEqual(['premium', 'premium']);
});

describe('a Family owner linked to a recipient who has another caregiver', () => {
  let ownerLinkId;
  const setSeat = (member, hasSeat) =>
    getOutcome(alex.callApi('setFamilySeat', { memberId: member.id, hasSeat }));

  beforeEach(async () => {
    await grantPlan(server, alex.id, 'family');
    ownerLinkId = await linkAccounts(sam, alex);
    await linkAccounts(sam, jo);
  });

  test('gives both Premium', async () => {
    expect(await listTiers([sam, jo])).toEqual(['premium', 'premium']);
  });

  test('has capacity for two more caregivers', async () => {
    expect(await linkCaregiversUntilFull(sam)).toBe(2);
  });

  test('gains no permission by paying', async () => {
    const { people } = await alex.callApi('listLinkedPeople', {});
    expect(people).toMatchObject([{ id: sam.id, permissions: [] }]);
  });

  test('frees a seat without ending the link', async () => {
    await setSeat(jo, false);
    expect(await getTier(jo)).toBe('free');
    expect((await jo.callApi('listLinkedPeople', {})).people).toHaveLength(1);
  });

  test('gives a freed seat again', async () => {
    await setSeat(jo, false);
    await setSeat(jo, true);
    expect(await getTier(jo)).toBe('premium');
  });

  test('renews without refilling a freed seat', async () => {
    await setSeat(jo, false);
    await grantPlan(server, alex.id, 'family');
    expect(await getTier(jo)).toBe('free');
  });

  test('cannot give a sixth seat', async () => {
    await setSeat(jo, false);
    await linkCaregiversUntilFull(sam);
    expect(await setSeat(jo, true)).toBe('circleFull');
  });

  test('cannot give a seat to a stranger', async () => {
    expect(await setSeat(await createTestAccount(server), true)).toBe('forbidden');
  });

  test('is the only one who can change seats', async () => {
    const request = sam.callApi('setFamilySeat', { memberId: jo.id, hasSeat: false });
    expect(await getOutcome(request)).toBe('familyPlanRequired');
  });

  test('gets both seats back when the recipient unlinks', async () => {
    await sam.callApi('revokeLink', { linkId: ownerLinkId });
    const { family } = await alex.callApi('getSeatUsage', { ownerId: alex.id });
    expect(family).toEqual({ capacity: 5, usedCount: 1, members: [] });
  });

  test('stops giving Premium when the plan expires', async () => {
    server.clock.advance(30 * DAY_MS);
    expect(await listTiers([sam, jo])).toEqual(['free', 'free']);
  });

  test('stops giving Premium after changing to Premium', async () => {
    await grantPlan(server, alex.id, 'premium');
    expect(await listTiers([sam, jo])).toEqual(['free', 'free']);
  });
});

test('the production server has no route that grants a plan', async () => {
  const { app } = await createServer({
    ...server.context,
    jobRunner: createMemoryBackend().jobRunner,
    webDirectory: null,
    proxyCount: 0,
    sentryDsn: null,
    logStream: { write: () => undefined },
  });
  onTestFinished(() => app.close());

  const response = await app.inject({
    method: 'POST',
    url: GRANT_PATH,
    headers: { authorization: `Bearer ${sam.token}` },
    payload: { planId: 'premium' },
  });

  expect(response.statusCode).toBe(404);
});
