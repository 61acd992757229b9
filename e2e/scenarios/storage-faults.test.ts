import { dataLossValue } from '@steady/app/data/session/data-loss';
import { createReminderUpdater } from '@steady/app/features/reminders/update-reminders';
import { VITAMIN_EDIT } from '@steady/dev/testing/routine-edits';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { launchTestClient, signInTestClient } from '@steady/dev/testing/test-client';
import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import { beforeEach, describe, expect, test } from 'vitest';
import { listNames, saveContact, saveContacts, syncInOrder } from '../support/contact-edits';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
let account;
let phone;
let databases;

beforeEach(async () => {
  account = await createTestAccount(server);
  phone = await signInTestClient(server, account);
  databases = phone.device.databases;
});

const saveProfile = (client, data) =>
  client.writeEdits([{ entity: 'profile', id: SINGLETON_ID, data }]);

describe('when the SQLite database is full', () => {
  beforeEach(async () => {
    await saveContact(phone, 'a', 'Mum');
    await syncInOrder(phone);
    // SQLite raises the limit to the file's current size.
    databases.files.get('account-0').pragma('max_page_count = 1');
  });

  test('a save fails whole, and earlier records stay', async () => {
    await expect(saveContacts(phone, 200)).rejects.toMatchObject({
      cause: { code: 'SQLITE_FULL' },
    });
    expect(await listNames(phone)).toEqual(['Mum']);
  });

  test('a pull reports it, and skips nothing once space is freed', async () => {
    await saveContacts(account, 200);
    expect(await phone.sync.syncNow()).toBe('storageFailed');
    databases.files.get('account-0').pragma('max_page_count = 10000');
    await syncInOrder(phone);
    expect(await listNames(phone)).toHaveLength(201);
  });
});

test.each([
  ['fails halfway', 'DELETE FROM schema_versions; DROP TABLE records; VACUUM'],
  ['finds a newer schema', 'INSERT INTO schema_versions VALUES (1000)'],
])('a migration that %s leaves the file as it was', async (_title, sql) => {
  const file = databases.files.get('account-0');
  const expectedBytes = file.exec(sql).serialize();
  const { hasStorage } = await launchTestClient(phone.device);
  expect(hasStorage).toBe(false);
  expect(file.serialize().equals(expectedBytes)).toBe(true);
});

describe('when the lock is refused', () => {
  beforeEach(async () => {
    databases.acquireLock = () => Promise.reject(new Error('Access denied'));
    phone = await launchTestClient(phone.device);
  });

  test('the account stays signed in', () => {
    expect(phone.account?.id).toBe(account.id);
  });

  test('trying again asks for the lock again', async () => {
    databases.acquireLock = () => Promise.resolve();
    expect(await phone.manager.reopenWorkspace()).toMatchObject({ hasStorage: true });
  });
});

test('an ordinary launch reports no data loss', () => {
  expect(phone.localValues.get(dataLossValue)).toBeNull();
});

test('a database that has disappeared is reported', async () => {
  databases.files.clear();
  const { localValues } = await launchTestClient(phone.device);
  expect(localValues.get(dataLossValue)).toBe('databaseLost');
});

describe('after the database key is lost', () => {
  beforeEach(async () => {
    await saveProfile(phone, { allergies: 'Penicillin' });
    await phone.writeEdits([VITAMIN_EDIT]);
    await syncInOrder(phone);
    await createReminderUpdater(phone.workspace, phone.device)('launch');
    databases.faults.isKeyLost = true;
    phone = await launchTestClient(phone.device);
  });

  test('the notice persists across a restart', async () => {
    const { localValues } = await launchTestClient(phone.device);
    expect(localValues.get(dataLossValue)).toBe('keyLost');
  });

  test('the profile cannot be replaced before it is pulled again', async () => {
    await expect(saveProfile(phone, { pronouns: 'they' })).rejects.toMatchObject({
      code: 'offline',
    });
  });

  test('the profile can be edited once it is back', async () => {
    await syncInOrder(phone);
    await saveProfile(phone, { pronouns: 'they' });
    expect(await phone.reader.get('profile', SINGLETON_ID)).toMatchObject({
      allergies: 'Penicillin',
      pronouns: 'they',
    });
  });

  test('medication reminders stay scheduled', async () => {
    await createReminderUpdater(phone.workspace, phone.device)('launch');
    expect(await phone.device.notifications.listScheduledIds()).not.toEqual([]);
  });
});

describe('one synced record of 200 that cannot be read', () => {
  const replaceData = (text) =>
    phone.database.execute("UPDATE records SET data = ? WHERE id = 'c7'", [text]);

  beforeEach(async () => {
    await saveContacts(phone, 200);
    await syncInOrder(phone);
  });

  test.each(['{"name":"Mum","pho', '{"name":"Mum"}'])(
    'is listed as kept aside: %s',
    async (text) => {
      await replaceData(text);
      expect(await listNames(phone)).toHaveLength(199);
      expect(await phone.records.unreadable.listRecords()).toMatchObject([
        { id: 'c7', caption: 'Mum' },
      ]);
    },
  );

  test("is replaced by the server's copy at the next sync", async () => {
    await replaceData('{broken');
    await listNames(phone);
    await syncInOrder(phone);
    expect(await listNames(phone)).toHaveLength(200);
    expect(await phone.records.unreadable.listRecords()).toEqual([]);
  });

  test("cannot overwrite the server's copy", async () => {
    await replaceData('{broken');
    await expect(saveContact(phone, 'c7', 'Other')).rejects.toMatchObject({ code: 'offline' });
  });
});
