import { createProfile } from '@steady/app/data/profiles/create-profile';
import { deleteProfile } from '@steady/app/data/profiles/delete-profile';
import { countUnsentChanges, endedProfileIdsValue } from '@steady/app/data/profiles/ended-profiles';
import { switchProfile } from '@steady/app/data/profiles/switch-profile';
import { syncProfiles } from '@steady/app/data/profiles/sync-profiles';
import {
  recordZoneChanges,
  setFollowsDeviceZone,
} from '@steady/app/data/session/record-zone-change';
import { sendAlert } from '@steady/app/features/alerts/own-alert';
import { syncLinks } from '@steady/app/features/circle/sync-links';
import { buildExportFile } from '@steady/app/features/data-rights/export-data';
import { reminderHoldValue } from '@steady/app/features/reminders/reminder-hold';
import { VITAMIN_EDIT } from '@steady/dev/testing/routine-edits';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { linkAccounts } from '@steady/dev/testing/test-links';
import { createCameraPhoto } from '@steady/dev/testing/test-photos';
import { createTestProfile, handOverTestProfile } from '@steady/dev/testing/test-profile';
import { readExportFile } from '@steady/domain/export/export-file';
import { DAY_MS } from '@steady/domain/time/clock';
import { runSync } from '@steady/domain/time/pausable';
import { careLinksTable } from '@steady/server/access/care-links-table';
import { deletePerson } from '@steady/server/accounts/delete-person';
import { beforeEach, describe, expect, test } from 'vitest';
import { addGuardian, createFamily, signInGuardian } from '../support/family';
import { getOutcome } from '../support/get-outcome';
import { buildDailyRoutineEdits, buildPreferencesEdit } from '../support/reminder-edits';
import { launchOfflinePhone } from '../support/reminder-phone';
import { startFileServer } from '../support/scenario-server';

const MIA = { displayName: 'Mía', picture: null, language: 'es' };

const server = await startFileServer();
let ana, ben, leo, benLinkId, password, tablet;

beforeEach(async () => {
  ({ ana, ben, leo, benLinkId, password } = await createFamily(server));
  tablet = await signInGuardian(server, ben);
});

const removeBen = () => ana.callApi('removeGuardian', { linkId: benLinkId, password });

async function readServerName(ownerId) {
  const { records } = await ben.callApi('readRecords', {
    ownerId,
    entity: 'preferences',
    range: {},
  });
  return records?.[0]?.data.displayName;
}

/** The tables of the tablet's database that contain `text` in any column. */
async function listTablesContaining(text) {
  const { execute } = tablet.database;
  const names = [];
  for (const { name } of await execute("SELECT name FROM sqlite_master WHERE type = 'table'")) {
    if (JSON.stringify(await execute(`SELECT * FROM ${name}`)).includes(text)) names.push(name);
  }
  return names;
}

describe('a profile made offline', () => {
  let ownerId;
  beforeEach(async () => {
    tablet.device.network.setOffline(true);
    ownerId = await createProfile(tablet, tablet.device, MIA);
    tablet.device.network.setOffline(false);
  });

  test('reaches the server with the next sync', async () => {
    await tablet.sync.syncNow();
    expect(await readServerName(ownerId)).toBe('Mía');
  });

  test('stays on the device while the server has not heard of it', async () => {
    await syncProfiles(tablet);
    expect(tablet.listOwnerIds()).toContain(ownerId);
  });

  test('can alert its guardian in that same sync', async () => {
    const alert = { id: ownerId, ownerId, need: null, pressedAt: server.clock.now() };
    await sendAlert(tablet, { ...alert, receivedAt: null, deliveries: null });
    await tablet.sync.syncNow();
    expect((await ben.callApi('listOpenAlerts', {})).alerts).toMatchObject([{ ownerId }]);
  });
});

test('on the free plan the guardian is the one caregiver that a profile may have', async () => {
  const profile = await createTestProfile(await createTestAccount(server));
  expect(await getOutcome(linkAccounts(profile, await createTestAccount(server)))).toBe(
    'circleFull',
  );
});

test('an eleventh profile is refused', async () => {
  for (let count = 1; count < 10; count++) await createTestProfile(ben);
  expect(await getOutcome(createTestProfile(ben))).toBe('tooManyProfiles');
});

test('the last guardian cannot leave', async () => {
  await removeBen();
  const [{ linkId }] = (await ana.callApi('listLinkedPeople', {})).people;
  expect(await getOutcome(ana.callApi('removeGuardian', { linkId, password }))).toBe(
    'lastGuardian',
  );
});

test('two guardians who remove each other at once leave one', async () => {
  const [{ linkId }] = (await ana.callApi('listLinkedPeople', {})).people;
  const removals = [removeBen(), ben.callApi('removeGuardian', { linkId, password })];
  expect((await Promise.all(removals.map(getOutcome))).sort()).toEqual(['forbidden', 'ok']);
});

test.each(['addGuardian', 'removeGuardian', 'deleteProfile', 'startHandover'])(
  '%s needs the account password',
  async (name) => {
    const input = { ownerId: leo.id, linkId: benLinkId, email: 'a@example.org', password: 'wrong' };
    expect(await getOutcome(ana.callApi(name, input))).toBe('wrongPassword');
  },
);

test('a guardian can delete their account only while the profile has another', async () => {
  expect(await getOutcome(ana.callApi('deleteAccount', { password }))).toBe('ok');
  expect(await getOutcome(ben.callApi('deleteAccount', { password }))).toBe('soleGuardian');
});

test("the account's export holds its profiles", async () => {
  const { document } = runSync(readExportFile(await buildExportFile(tablet, 'en')));
  expect(document.people.map(({ name }) => name)).toEqual(['Ben', 'Leo']);
});

describe('a profile that the account stops managing', () => {
  test.each([
    ['removal as a guardian', removeBen],
    ['a deletion', () => ana.callApi('deleteProfile', { ownerId: leo.id, password })],
    ['a handover', () => handOverTestProfile(server, ana, leo.id)],
  ])('leaves no record, photo, draft or cursor after %s', async (_name, endGuardianship) => {
    const { dataUri } = await createCameraPhoto();
    const imageId = await tablet.images.addImage({ kind: 'managed', ownerId: leo.id }, dataUri);
    await tablet.records.writeEdits(leo.id, [
      buildPreferencesEdit({ picture: { kind: 'image', imageId } }),
    ]);
    await tablet.localValues.set({ key: `draft.${leo.id}.log` }, 'Slept badly');
    await switchProfile(tablet, leo.id);
    await tablet.sync.syncNow();
    await tablet.images.syncImages(tablet.listOwnerIds());

    await endGuardianship();
    await syncProfiles(tablet);

    expect(await listTablesContaining(leo.id)).toEqual([]);
    expect(await listTablesContaining(imageId)).toEqual([]);
  });

  test('takes its unsent changes with it when deleted on this device', async () => {
    await tablet.records.writeEdits(leo.id, [VITAMIN_EDIT]);
    await deleteProfile(tablet, leo.id, password);
    expect(await listTablesContaining(leo.id)).toEqual([]);
  });

  describe('with an unsent change', () => {
    beforeEach(async () => {
      await tablet.records.writeEdits(leo.id, [VITAMIN_EDIT]);
      await removeBen();
      await syncProfiles(tablet);
    });

    test('is set aside for the guardian to decide', async () => {
      expect(tablet.listOwnerIds()).toEqual([ben.id]);
      expect(tablet.localValues.get(endedProfileIdsValue)).toEqual([leo.id]);
      expect(await countUnsentChanges(tablet, leo.id)).toBe(1);
    });

    test('exports that change and nothing about the guardian', async () => {
      const { document } = runSync(readExportFile(await buildExportFile(tablet, 'en', leo.id)));
      expect(document).toMatchObject({ serverData: null, people: [{ name: 'Leo' }] });
      expect(document.people[0].records).toContainEqual(expect.objectContaining({ id: 'vitamin' }));
    });

    test('sends it if the account becomes a guardian again', async () => {
      await addGuardian(ana, leo, ben);
      await syncProfiles(tablet);
      expect(await countUnsentChanges(tablet, leo.id)).toBe(0);
      expect(await tablet.records.createReader(leo.id).list('medication')).toHaveLength(1);
    });
  });
});

describe('after a restore from a backup', () => {
  test('the device uploads a profile that the backup lacks', async () => {
    const { store, context } = server;
    await store.transaction([], (transaction) => deletePerson(transaction, context.tables, leo.id));

    await syncProfiles(tablet);
    await tablet.sync.syncNow();

    expect(await readServerName(leo.id)).toBe('Leo');
  });

  test('a removed guardian is removed again', async () => {
    const anaPhone = await signInGuardian(server, ana);
    const backup = await server.store.find(careLinksTable, { id: benLinkId });
    await removeBen();
    await syncLinks(anaPhone);
    await server.store.put(careLinksTable, backup);

    await syncLinks(anaPhone);

    expect(await readServerName(leo.id)).toBeUndefined();
  });
});

describe("when a guardian's device travels", () => {
  const listLeoZones = async () =>
    (await tablet.records.createReader(leo.id).list('zoneChange')).map(({ zone }) => zone).sort();

  async function changeDeviceZone() {
    await recordZoneChanges(tablet, tablet.device);
    tablet.device.system.settings.zone = 'Asia/Tokyo';
    await recordZoneChanges(tablet, tablet.device);
  }

  test("the child's schedule stays at home", async () => {
    await changeDeviceZone();
    expect(await listLeoZones()).toEqual(['Europe/Madrid']);
  });

  test('a schedule that follows the device moves with it', async () => {
    await setFollowsDeviceZone(tablet, leo.id, tablet.device, true);
    await changeDeviceZone();
    expect(await listLeoZones()).toEqual(['Asia/Tokyo', 'Europe/Madrid']);
  });
});

test("one child's quiet mode does not hold a sibling's reminders", async () => {
  const phone = await launchOfflinePhone('ios');
  for (const displayName of ['Mía', 'Leo']) {
    const ownerId = await createProfile(phone, phone.device, { ...MIA, displayName });
    await phone.saveEdits(buildDailyRoutineEdits({ Ducha: '08:00' }), ownerId);
    await switchProfile(phone, ownerId);
  }

  await phone.localValues.set(reminderHoldValue, phone.device.clock.now() + DAY_MS);
  await phone.updateReminders('all');

  expect(phone.listShownUntil('06-10 09:00')).toEqual(['06-10 08:00 Mía: Ducha']);
});

test("a device's report without the server's proof removes no guardian", async () => {
  const claimed = {
    id: benLinkId,
    status: 'revoked',
    permissions: [],
    updatedAt: server.clock.now(),
  };
  await ana.callApi('syncLinks', { knownLinks: [claimed] });
  expect(await server.store.find(careLinksTable, { id: benLinkId })).toMatchObject([
    { status: 'active' },
  ]);
});
