import { VITAMIN_EDIT } from '@steady/dev/testing/routine-edits';
import { buildDoseMarkEdit } from '@steady/domain/health/dose-edits';
import { MINUTE_MS } from '@steady/domain/time/clock';
import { beforeEach, describe, expect, test } from 'vitest';
import { createFamily, signInGuardian } from '../support/family';
import { startFileServer } from '../support/scenario-server';

const DOSE = {
  id: 'vitamin-slot_2027-06-10',
  medicationId: 'vitamin',
  slotId: 'vitamin-slot',
  date: '2027-06-10',
};

const server = await startFileServer();
let ana, ben, leo, anaPhone, benPhone;

beforeEach(async () => {
  ({ ana, ben, leo } = await createFamily(server));
  await leo.writeEdits([VITAMIN_EDIT]);
  anaPhone = await signInGuardian(server, ana);
  benPhone = await signInGuardian(server, ben);
});

/** Marks the dose a minute later than the last mark, and does not sync. Resolves to that instant. */
async function markDose(phone) {
  const at = server.clock.now() + MINUTE_MS;
  server.clock.setTime(new Date(at).toISOString());
  await phone.records.writeEdits(leo.id, [buildDoseMarkEdit(DOSE, { status: 'taken', at })]);
  return at;
}

async function syncInOrder(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync.syncNow();
}

const listRecords = (phone, entity) => phone.records.createReader(leo.id).list(entity);

async function countConflictMessages({ callApi }) {
  const { messages } = await callApi('listInbox', {});
  return messages.filter(({ title }) => title === 'Leo: one reminder was marked twice').length;
}

test("one parent's mark reaches the other with its author and time", async () => {
  const at = await markDose(benPhone);
  await syncInOrder(benPhone, anaPhone);
  expect(await listRecords(anaPhone, 'doseRecord')).toMatchObject([{ at, updatedBy: ben.id }]);
});

describe.each(['earlier', 'later'])(
  'both mark it offline, and the %s mark arrives first',
  (order) => {
    let marks;
    beforeEach(async () => {
      marks = [
        { authorId: ana.id, at: await markDose(anaPhone) },
        { authorId: ben.id, at: await markDose(benPhone) },
      ];
      await (order === 'earlier'
        ? syncInOrder(anaPhone, benPhone)
        : syncInOrder(benPhone, anaPhone));
    });

    test('each device has one dose, and a conflict with both marks', async () => {
      for (const phone of [anaPhone, benPhone]) {
        expect(await listRecords(phone, 'doseRecord')).toHaveLength(1);
        expect(await listRecords(phone, 'doseConflict')).toMatchObject([{ marks }]);
      }
    });

    test('each parent gets one message', async () => {
      expect([await countConflictMessages(ana), await countConflictMessages(ben)]).toEqual([1, 1]);
    });
  },
);

test('a repeated request sends no second message', async () => {
  const at = await markDose(anaPhone);
  await markDose(benPhone);
  await benPhone.sync.syncNow();
  const stamp = { updatedAt: at, updatedBy: ana.id, deviceId: 'phone', sortKey: '' };
  const changes = [{ ...buildDoseMarkEdit(DOSE, { status: 'taken', at }), ...stamp }];

  await ana.callApi('syncRecords', { ownerId: leo.id, cursor: null, changes });
  await ana.callApi('syncRecords', { ownerId: leo.id, cursor: null, changes });

  expect(await countConflictMessages(ben)).toBe(1);
});

test("correcting the other parent's mark is no conflict", async () => {
  await markDose(benPhone);
  await syncInOrder(benPhone, anaPhone);
  await markDose(anaPhone);
  await syncInOrder(anaPhone, benPhone);
  expect(await listRecords(anaPhone, 'doseConflict')).toEqual([]);
});

test("marks on a guardian's phone and on the family's tablet conflict", async () => {
  const tablet = await signInGuardian(server, ana);
  await markDose(anaPhone);
  await markDose(tablet);
  await syncInOrder(anaPhone, tablet);
  expect(await listRecords(anaPhone, 'doseConflict')).toHaveLength(1);
});
