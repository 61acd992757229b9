import { startLiveSync } from '@steady/app/data/sync/live-sync';
import { releaseDeviceOnSignOut } from '@steady/app/features/reminders/release-device';
import { renewReminders } from '@steady/app/features/reminders/renew-reminders';
import { watchReminders } from '@steady/app/features/reminders/watch-reminders';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import {
  buildDailyMedicationEdit,
  buildDailyRoutineEdits,
  buildTakenEdit,
} from '../support/reminder-edits';
import { toReminderPhone } from '../support/reminder-phone';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
let account;
let caregiver;
let phone;

beforeEach(async () => {
  server.clock.setTime('2027-06-10T07:00+02:00');
  account = await createTestAccount(server);
  caregiver = await createTestAccount(server);
  await insertCareLink(server, account, caregiver, ['routinesEdit', 'recordDoses']);
  phone = toReminderPhone(await signInTestClient(server, account));
  releaseDeviceOnSignOut(phone.device, phone.manager);
});

const writeAsCaregiver = (edits) =>
  caregiver.callApi('writeRecords', { ownerId: account.id, edits });
const pollScheduledIds = () =>
  expect.poll(phone.notifications.listScheduledIds, { timeout: 10_000 });

test("a caregiver's new step gets its reminder in the owner's open app", async () => {
  onTestFinished(startLiveSync(phone.workspace, account.token, phone.device));
  onTestFinished(watchReminders(phone.workspace, phone.device));
  await writeAsCaregiver(buildDailyRoutineEdits({ Dinner: '18:00' }));
  await pollScheduledIds().toHaveLength(1);
  expect(phone.listShownUntil('06-10 19:00')).toEqual(['06-10 18:00 Dinner']);
});

test('the background task withdraws the reminder of a dose that a caregiver gave', async () => {
  await phone.saveEdits([buildDailyMedicationEdit(['09:00'])]);
  await phone.sync.syncNow();
  await writeAsCaregiver([buildTakenEdit(server)]);
  await renewReminders(phone.device, phone.manager);
  expect(phone.listShownUntil('06-11 10:00')).toEqual(['06-11 09:00 Medication']);
});

test('signing out cancels every reminder', async () => {
  await phone.saveEdits([buildDailyMedicationEdit(['09:00'])]);
  await pollScheduledIds().toHaveLength(1);
  await phone.manager.endSession();
  await pollScheduledIds().toEqual([]);
});
