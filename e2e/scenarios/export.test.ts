import { collectPerson, restorePerson } from '@steady/app/data/export/person-records';
import { startFirstSession } from '@steady/app/data/session/start-first-session';
import { buildExportFile } from '@steady/app/features/data-rights/export-data';
import { seedHistory } from '@steady/dev/demo/seed-history';
import { createFakeDevice } from '@steady/dev/device/fake-device';
import { createTestAccount, createTestApiClient } from '@steady/dev/testing/test-account';
import { launchTestClient, signInTestClient } from '@steady/dev/testing/test-client';
import { readExportFile } from '@steady/domain/export/export-file';
import { runSync } from '@steady/domain/time/pausable';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();

async function addPhotoCard(client) {
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const imageId = await client.images.addImage(
    { kind: 'own' },
    `data:image/jpeg;base64,${jpeg.toString('base64')}`,
  );
  const data = {
    text: 'My dog',
    color: 'plain',
    picture: { kind: 'image', imageId },
    groupId: null,
    order: 1,
  };
  await client.writeEdits([{ entity: 'card', id: 'dog', data }]);
  return imageId;
}

/** Sign-up gives each account a zone record of its own, so zones are left out. */
async function listContents({ workspace }) {
  const { records } = await collectPerson(workspace, workspace.personId);
  return Object.fromEntries(
    records
      .filter(({ entity }) => entity !== 'zoneChange')
      .map(({ entity, id, data }) => [`${entity}/${id}`, data]),
  );
}

const account = await createTestAccount(server, { displayName: 'Ana', theme: 'dark' });
await seedHistory(server.context, account.id, { dayCount: 10, seed: 7 });
const source = await signInTestClient(server, account);
const onlineFile = runSync(readExportFile(await buildExportFile(source.workspace, 'en')));
source.device.network.setOffline(true);
const imageId = await addPhotoCard(source);
const offlineFile = runSync(readExportFile(await buildExportFile(source.workspace, 'en')));

function restoreInto({ workspace }) {
  return restorePerson(
    workspace,
    workspace.personId,
    offlineFile.document.people[0],
    offlineFile.imageFiles,
  );
}

test('an offline export holds the unsent card and its photo', () => {
  expect(offlineFile.document.people[0].records).toContainEqual(
    expect.objectContaining({ id: 'dog' }),
  );
  expect([...offlineFile.imageFiles.keys()]).toEqual([imageId]);
});

test("an online export adds the server's rows without secrets", () => {
  expect(onlineFile.document.serverData.accounts).toEqual([
    {
      id: account.id,
      email: account.email,
      isEmailVerified: false,
      passwordSetAt: expect.any(Number),
      createdAt: expect.any(Number),
    },
  ]);
});

test("restoring into a new account gives the same records and photo on that account's other device", async () => {
  const newAccount = await createTestAccount(server);
  const [phone, tablet] = [
    await signInTestClient(server, newAccount),
    await signInTestClient(server, newAccount),
  ];

  expect(await restoreInto(phone)).toBe(0);
  for (const client of [phone, tablet]) {
    await client.sync.syncNow();
    await client.images.syncImages([newAccount.id]);
  }

  expect(await listContents(tablet)).toEqual(await listContents(source));
  expect(await tablet.images.readImageFile(imageId)).not.toBeNull();
});

test('restoring twice doubles nothing', async () => {
  const phone = await signInTestClient(server, await createTestAccount(server));
  await restoreInto(phone);
  await restoreInto(phone);
  expect(await listContents(phone)).toEqual(await listContents(source));
});

test('restoring keeps an edit that was made after the export', async () => {
  const phone = await signInTestClient(server, await createTestAccount(server));
  await restoreInto(phone);
  await phone.writeEdits([{ entity: 'card', id: 'dog', data: { text: 'Rex' } }]);
  await restoreInto(phone);
  expect(await phone.reader.get('card', 'dog')).toMatchObject({ text: 'Rex' });
});

test('a card made with no account moves into the new account', async () => {
  const device = createFakeDevice({ apiUrl: server.url, clock: server.clock, platform: 'ios' });
  const guest = await launchTestClient(device);
  const guestImageId = await addPhotoCard(guest);
  const { credentials } = await createTestAccount(server);

  await startFirstSession(
    guest.manager,
    await createTestApiClient(server.url)('signIn', credentials),
  );

  const signedIn = await launchTestClient(device);
  expect(await signedIn.reader.get('card', 'dog')).toMatchObject({ text: 'My dog' });
  expect(await signedIn.images.readImageFile(guestImageId)).not.toBeNull();
  expect(device.databases.files.get('guest').serialize().includes('My dog')).toBe(false);
});
