import { createTestAccount } from '@steady/dev/testing/test-account';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@steady/domain/time/clock';
import { reportUnmarkedDoses } from '@steady/server/alerts/dose-watches/report-unmarked-doses';
import { emailMessage } from '@steady/server/alerts/inbox/email-message';
import { purgeMessages } from '@steady/server/alerts/purge-messages';
import { doseWatchesTable } from '@steady/server/alerts/tables';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addCaregiver,
  listInbox,
  listInboxTitles,
  listNotificationEmails,
  sendTestAlert,
} from '../support/alerts';
import {
  buildDailyMedicationEdit,
  buildDailyRoutineEdits,
  buildTakenEdit,
} from '../support/reminder-edits';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
let sam;

beforeEach(async () => {
  server.clock.setTime('2027-06-10T07:00+02:00');
  sam = await createTestAccount(server);
  await sam.writeEdits([
    ...buildDailyRoutineEdits({ Shower: '08:00', Breakfast: '08:30' }),
    buildDailyMedicationEdit(['09:00']),
  ]);
});

const listUpdates = async (reader, viewAs) =>
  (await reader.callApi('listUpdates', { ownerId: sam.id, viewAs, limit: 50 })).updates;
const sendNote = (author, { linkId }, id = 'note') =>
  author.callApi('sendNote', { linkId, id, text: 'Home at 6' });

function saveCheckIn(id, onlyMe = false) {
  const data = {
    date: '2027-06-10',
    at: server.clock.now(),
    emotion: 'calm',
    intensity: 2,
    trigger: '',
    behaviors: [],
    note: '',
    onlyMe,
  };
  return sam.writeEdits([{ entity: 'emotionEntry', id, data }]);
}

describe('the updates feed', () => {
  test.each([
    ['routinesView', [{ kind: 'routine', name: 'Morning', doneCount: 1, stepCount: 2 }]],
    ['health', [{ kind: 'dose', name: 'Examplol', status: 'taken' }]],
    ['emotions', [{ kind: 'emotion', emotion: 'calm', intensity: 2 }]],
    ['crisisAlerts', [{ kind: 'crisis', isResolved: false }]],
    ['location', []],
  ])(
    'with %s holds only its source, for the caregiver and in "See what they see"',
    async (permission, expected) => {
      const ana = await addCaregiver(server, sam, [permission]);
      const data = { stepId: 'step-0', date: '2027-06-10', status: 'done', at: server.clock.now() };
      await sam.writeEdits([
        buildTakenEdit(server),
        { entity: 'stepCompletion', id: 'step-0_2027-06-10', data },
      ]);
      await saveCheckIn('entry');
      await sendTestAlert(server, sam);
      expect(await listUpdates(ana)).toMatchObject(expected);
      expect(await listUpdates(sam, ana.id)).toMatchObject(expected);
    },
  );

  test('an "Only me" check-in makes no update and no message', async () => {
    const ana = await addCaregiver(server, sam, ['emotions']);
    await saveCheckIn('entry', true);
    expect(await listUpdates(ana)).toEqual([]);
    expect(await listInbox(ana)).toEqual([]);
  });

  test("a caregiver's routine edit is pending until the owner syncs", async () => {
    const ana = await addCaregiver(server, sam, ['routinesEdit']);
    server.clock.advance(10 * MINUTE_MS);
    await ana.callApi('writeRecords', {
      ownerId: sam.id,
      edits: buildDailyRoutineEdits({ Shower: '08:10' }),
    });
    expect(await listUpdates(ana)).toMatchObject([{ kind: 'routineChange', isPending: true }]);
    await sam.callApi('syncRecords', { ownerId: sam.id, cursor: null, changes: [] });
    expect(await listUpdates(ana)).toMatchObject([{ isPending: false }]);
  });
});

describe('ordinary messages', () => {
  test("a caregiver's consecutive edits notify the owner once", async () => {
    const ana = await addCaregiver(server, sam, ['routinesEdit']);
    for (const time of ['08:05', '08:10']) {
      await ana.callApi('writeRecords', {
        ownerId: sam.id,
        edits: buildDailyRoutineEdits({ Shower: time }),
      });
    }
    expect(await listInboxTitles(sam)).toEqual(['Ana changed a routine']);
  });

  test('hourly check-ins for 12 hours make two messages', async () => {
    const ana = await addCaregiver(server, sam, ['emotions']);
    for (let index = 0; index < 12; index += 1) {
      await saveCheckIn(`entry-${index}`);
      server.clock.advance(HOUR_MS);
    }
    expect(await listInboxTitles(ana)).toEqual(['Sam has new updates', 'Sam has new updates']);
  });

  test.each([
    ['unseen', false, 1],
    ['acknowledged', true, 0],
  ])(
    'two that are %s make the expected count of emails',
    async (_name, isAcknowledged, expectedCount) => {
      const ana = await addCaregiver(server, sam, ['emotions']);
      await saveCheckIn('entry');
      await sendNote(sam, ana);
      const ids = (await listInbox(ana)).map(({ payload }) => payload.messageId);
      if (isAcknowledged) await ana.callApi('acknowledgeMessages', { ids });
      await Promise.all(ids.map((messageId) => emailMessage.run({ messageId }, server.context)));
      expect(await listNotificationEmails(server, ana)).toHaveLength(expectedCount);
    },
  );
});

describe('notes', () => {
  test('a retried note appears once among the updates', async () => {
    const ana = await addCaregiver(server, sam, []);
    await sendNote(sam, ana);
    await sendNote(sam, ana);
    expect(await listUpdates(ana)).toMatchObject([
      { kind: 'note', authorId: sam.id, text: 'Home at 6' },
    ]);
  });

  test("the recipient's other caregiver cannot read or write them", async () => {
    const ana = await addCaregiver(server, sam, []);
    const other = await addCaregiver(server, sam, ['supportDetails']);
    await sendNote(ana, ana);
    expect(await listUpdates(other)).toEqual([]);
    await expect(other.callApi('listNotes', { linkId: ana.linkId })).rejects.toMatchObject({
      code: 'notFound',
    });
    await expect(sendNote(other, ana, 'second')).rejects.toMatchObject({ code: 'notFound' });
  });

  test('a note is purged after 90 days', async () => {
    const ana = await addCaregiver(server, sam, []);
    await sendNote(sam, ana, 'old');
    server.clock.advance(50 * DAY_MS);
    await sendNote(sam, ana, 'new');
    server.clock.advance(41 * DAY_MS);
    await purgeMessages.run({}, server.context);
    expect((await sam.callApi('listNotes', { linkId: ana.linkId })).notes).toMatchObject([
      { id: 'new' },
    ]);
  });
});

describe('a dose watch', () => {
  let ana;
  beforeEach(async () => {
    ana = await addCaregiver(server, sam, ['health']);
    await ana.callApi('setDoseWatch', { linkId: ana.linkId, isEnabled: true });
  });

  async function runWatchAt(time) {
    server.clock.setTime(`2027-06-10T${time}+02:00`);
    await reportUnmarkedDoses.run({}, server.context);
    return (await listInbox(ana)).filter(({ isUrgent }) => isUrgent);
  }

  test('reports an unmarked dose once, after its hour', async () => {
    expect(await runWatchAt('09:59')).toEqual([]);
    expect(await runWatchAt('10:01')).toMatchObject([
      { title: 'Sam has a reminder that is not marked' },
    ]);
    expect(await runWatchAt('10:06')).toHaveLength(1);
  });

  test('is checked when it comes after a full batch of other watches', async () => {
    const earlierWatches = Array.from({ length: 200 }, (_, index) => ({
      linkId: `00000000-0000-${index}`,
      recipientId: 'recipient',
      caregiverId: 'caregiver',
      checkedUntil: 0,
    }));
    await server.store.put(doseWatchesTable, earlierWatches);
    await runWatchAt('10:01');
    await expect
      .poll(() => listInboxTitles(ana), { timeout: 20_000 })
      .toContain('Sam has a reminder that is not marked');
  });

  test('names the time and no medication, in its message and its email', async () => {
    const [message] = await runWatchAt('10:01');
    const [email] = await listNotificationEmails(server, ana);
    for (const text of [JSON.stringify(message), JSON.stringify(email)]) {
      expect(text).toContain('9:00');
      expect(text).not.toMatch(/Examplol|dose|medication/i);
    }
  });

  test('says nothing of a marked dose', async () => {
    await sam.writeEdits([buildTakenEdit(server)]);
    expect(await runWatchAt('10:01')).toEqual([]);
  });

  test('ends when it is turned off', async () => {
    await ana.callApi('setDoseWatch', { linkId: ana.linkId, isEnabled: false });
    expect(await runWatchAt('10:01')).toEqual([]);
  });

  test('ends with the health permission', async () => {
    await sam.callApi('revokePermission', {
      linkId: ana.linkId,
      permission: 'health',
      decidedAt: server.clock.now(),
    });
    expect(await runWatchAt('10:01')).toEqual([]);
    await expect(
      ana.callApi('setDoseWatch', { linkId: ana.linkId, isEnabled: true }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});
