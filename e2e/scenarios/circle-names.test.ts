import { grantPlan } from '@steady/dev/billing/grant-plan';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { beforeEach, expect, test } from 'vitest';
import { listInboxTitles, sendTestAlert } from '../support/alerts';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
let alex;
let sam;
let otherSam;
let link;

const getSuffix = ({ id }) => `#${id.slice(-4).toUpperCase()}`;
const setNickname = (nickname) => alex.callApi('setNickname', { ownerId: sam.id, nickname });

async function listNames() {
  const { people } = await alex.callApi('listLinkedPeople', {});
  return [sam, otherSam].map((account) => people.find(({ id }) => id === account.id).name);
}

beforeEach(async () => {
  alex = await createTestAccount(server, { displayName: 'Alex' });
  sam = await createTestAccount(server);
  otherSam = await createTestAccount(server, { displayName: 'sám' });
  link = await insertCareLink(server, sam, alex, ['crisisAlerts']);
  await insertCareLink(server, otherSam, alex, []);
});

test('names that differ only in case or accents get an id suffix', async () => {
  expect(await listNames()).toEqual([`Sam ${getSuffix(sam)}`, `sám ${getSuffix(otherSam)}`]);
});

test('a nickname replaces the name, and removes both suffixes', async () => {
  await setNickname('Sam Okafor');
  expect(await listNames()).toEqual(['Sam Okafor', 'sám']);
});

test('an empty nickname restores the display name', async () => {
  await setNickname('Sam Okafor');
  await setNickname(' ');
  expect(await listNames()).toContain(`Sam ${getSuffix(sam)}`);
});

test('the dashboard, alerts, messages, notes and seats use the same name', async () => {
  await grantPlan(server, alex.id, 'family');
  await setNickname('Sam Okafor');
  const { id } = await sendTestAlert(server, sam);

  const { person } = await alex.callApi('getLinkedPerson', { ownerId: sam.id });
  const { alerts } = await alex.callApi('listOpenAlerts', {});
  const { family } = await alex.callApi('getSeatUsage', { ownerId: alex.id });
  expect(person.name).toBe('Sam Okafor');
  expect(alerts).toMatchObject([{ ownerName: 'Sam Okafor' }]);
  expect(await listInboxTitles(alex)).toEqual(['Sam Okafor needs help']);
  expect((await alex.callApi('readAlert', { id })).ownerName).toBe('Sam Okafor');
  expect((await alex.callApi('listNotes', { linkId: link.id })).otherName).toBe('Sam Okafor');
  expect(family.members.map(({ name }) => name)).toContain('Sam Okafor');
});

test.each(['', 'Sam Okafor'])(
  'viewAs gives the plain name with nickname "%s"',
  async (nickname) => {
    await setNickname(nickname);
    const { person } = await sam.callApi('getLinkedPerson', { ownerId: sam.id, viewAs: alex.id });
    expect(person).toMatchObject({ name: 'Sam', nickname: '', isNameDuplicate: false });
  },
);

test('unlinking deletes the nickname', async () => {
  await setNickname('Sam Okafor');
  await sam.callApi('revokeLink', { linkId: link.id });
  await insertCareLink(server, sam, alex, []);
  expect(await listNames()).toContain(`Sam ${getSuffix(sam)}`);
});
