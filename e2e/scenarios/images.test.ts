import { createLinkedSubject, createLocalSubject } from '@steady/app/data/subject/subject';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { launchTestClient, signInTestClient } from '@steady/dev/testing/test-client';
import { createCameraPhoto, inspectImage } from '@steady/dev/testing/test-photos';
import { parseDataUri } from '@steady/domain/images/image-data';
import { readImageSize } from '@steady/domain/images/image-size';
import { DAY_MS } from '@steady/domain/time/clock';
import { careLinksTable } from '@steady/server/access/care-links-table';
import { purgeImages } from '@steady/server/images/purge-images';
import { imageContentsTable, imagesTable } from '@steady/server/images/tables';
import { beforeEach, describe, expect, test } from 'vitest';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
const { dataUri: PHOTO } = await createCameraPhoto();
const RECORD_DATA = {
  card: { text: 'My dog', color: 'plain', groupId: null, order: 12 },
  routineStep: {
    routineId: 'routine',
    order: 0,
    title: 'Walk',
    time: null,
    durationMin: 5,
    reminder: false,
    essential: false,
  },
};
let account, phone;

beforeEach(async () => {
  account = await createTestAccount(server);
  phone = await signInTestClient(server, account);
});

const getOwnSubject = (client) => createLocalSubject(client.workspace, account.id);
const readLocalImage = (client, imageId) => client.images.readImage(getOwnSubject(client), imageId);
const uploadImage = (actor, dataUri, imageId = 'image') =>
  actor.callApi('uploadImage', { ownerId: account.id, imageId, dataUri });
const downloadImage = async (actor, imageId = 'image') =>
  (await actor.callApi('downloadImage', { ownerId: account.id, imageId })).dataUri;

function buildPhotoEdit(entity, imageId) {
  return {
    entity,
    id: imageId,
    data: { ...RECORD_DATA[entity], picture: { kind: 'image', imageId } },
  };
}

async function savePhotoRecord(entity, dataUri = PHOTO) {
  const imageId = await phone.images.addImage(getOwnSubject(phone), dataUri);
  await phone.writeEdits([buildPhotoEdit(entity, imageId)]);
  return imageId;
}

async function syncInOrder(...clients) {
  for (const client of clients) {
    await client.sync.syncNow();
    await client.images.syncImages(client.listOwnerIds());
  }
}

describe('sync', () => {
  test('a photo that is uploaded after its card still reaches the second device', async () => {
    const tablet = await signInTestClient(server, account);
    await account.writeEdits([buildPhotoEdit('card', 'image')]);
    await syncInOrder(tablet);

    await uploadImage(account, PHOTO);
    await syncInOrder(tablet);

    tablet.device.network.setOffline(true);
    expect(await readLocalImage(tablet, 'image')).toMatch(/^data:image\/jpeg/);
  });

  test('a device uploads a photo again when a restored server lacks it', async () => {
    const imageId = await savePhotoRecord('card');
    await syncInOrder(phone);
    await server.store.remove(imagesTable, { ownerId: account.id });
    await server.store.remove(imageContentsTable, { ownerId: account.id });

    await syncInOrder(await launchTestClient(phone.device));

    expect(await downloadImage(account, imageId)).not.toBeNull();
  });

  test('a rejected image stays unsent and blocks no other', async () => {
    await savePhotoRecord('card', PHOTO.slice(0, 103));
    const imageId = await savePhotoRecord('card');
    await syncInOrder(phone);

    expect(await downloadImage(account, imageId)).not.toBeNull();
    expect(await phone.images.countUnsentImages()).toBe(1);
  });

  test('a photo that no record uses is not uploaded', async () => {
    const imageId = await phone.images.addImage(getOwnSubject(phone), PHOTO);
    await syncInOrder(phone);
    expect(await downloadImage(account, imageId)).toBeNull();
  });
});

describe('the server', () => {
  test('stores a photo upright, bounded and with no EXIF', async () => {
    const { dataUri } = await createCameraPhoto(4000, 3000);
    expect(await inspectImage(dataUri)).toMatchObject({ hasExif: true });

    await uploadImage(account, dataUri);

    expect(await inspectImage(await downloadImage(account))).toEqual({
      format: 'jpeg',
      width: 1536,
      height: 2048,
      hasExif: false,
    });
  });

  test('turns an SVG into a PNG', async () => {
    const svg =
      '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 2 1"><script>1</script></svg>';
    await uploadImage(account, `data:image/svg+xml;base64,${btoa(svg)}`);
    const image = parseDataUri(await downloadImage(account));
    expect([image.mimeType, readImageSize(image)]).toEqual([
      'image/png',
      { width: 768, height: 384 },
    ]);
  });

  test('refuses 3 MB that are not an image', async () => {
    const dataUri = `data:image/png;base64,${Buffer.alloc(3 * 1024 * 1024).toString('base64')}`;
    await expect(uploadImage(account, dataUri)).rejects.toMatchObject({ code: 'invalidImage' });
  });

  test('never replaces a stored image', async () => {
    await uploadImage(account, PHOTO);
    await uploadImage(account, (await createCameraPhoto(10, 10)).dataUri);
    expect(readImageSize(parseDataUri(await downloadImage(account)))).toEqual({
      width: 300,
      height: 400,
    });
  });

  test('refuses an image past 500 MB for one person', async () => {
    await uploadImage(account, PHOTO);
    await server.store.update(
      imagesTable,
      { ownerId: account.id },
      { byteCount: 500 * 1024 * 1024 },
    );
    await expect(uploadImage(account, PHOTO, 'next')).rejects.toMatchObject({
      code: 'imageStorageFull',
    });
  });
});

describe('a caregiver', () => {
  async function linkCaregiver(permissions) {
    const caregiver = await createTestAccount(server);
    await insertCareLink(server, account, caregiver, permissions);
    return caregiver;
  }

  test.each([
    ['routinesView', 'routineStep', true],
    ['health', 'routineStep', false],
    ['routinesView', 'card', false],
  ])('with %s can read the photo of a %s: %s', async (permission, entity, isReadable) => {
    const imageId = await savePhotoRecord(entity);
    await syncInOrder(phone);
    const dataUri = await downloadImage(await linkCaregiver([permission]), imageId);
    expect(dataUri !== null).toBe(isReadable);
  });

  test('cannot read a photo after the link is revoked', async () => {
    const imageId = await savePhotoRecord('routineStep');
    await syncInOrder(phone);
    const caregiver = await linkCaregiver(['routinesView']);
    await server.store.update(careLinksTable, { caregiverId: caregiver.id }, { status: 'revoked' });
    expect(await downloadImage(caregiver, imageId)).toBeNull();
  });

  test('who may only view cannot upload', async () => {
    const caregiver = await linkCaregiver(['routinesView']);
    await expect(uploadImage(caregiver, PHOTO)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("adds a step's photo to the owner's device and never to their own", async () => {
    const permissions = ['routinesEdit'];
    const caregiverPhone = await signInTestClient(server, await linkCaregiver(permissions));
    const subject = createLinkedSubject(caregiverPhone.workspace, {
      ownerId: account.id,
      permissions,
      basePath: '',
    });

    const imageId = await caregiverPhone.images.addImage(subject, PHOTO);
    await subject.writeEdits([buildPhotoEdit('routineStep', imageId)]);
    await syncInOrder(phone, caregiverPhone);

    expect(await readLocalImage(phone, imageId)).not.toBeNull();
    expect(await caregiverPhone.database.execute('SELECT id FROM images')).toEqual([]);
  });
});

describe('the purge', () => {
  async function runDailyPurges(dayCount) {
    for (let day = 0; day < dayCount; day++) {
      server.clock.setTime(new Date(server.clock.now() + DAY_MS + 60_000).toISOString());
      await purgeImages.run(null, server.context);
      await syncInOrder(phone);
    }
  }

  test("removes a deleted card's photo from the device and the server", async () => {
    const imageId = await savePhotoRecord('card');
    await syncInOrder(phone);
    await account.writeEdits([{ entity: 'card', id: imageId, data: null }]);

    await runDailyPurges(2);

    expect(await readLocalImage(phone, imageId)).toBeNull();
    expect(await downloadImage(account, imageId)).toBeNull();
  });

  test('keeps a photo whose card arrives a day late', async () => {
    await uploadImage(account, PHOTO);
    await runDailyPurges(1);
    await account.writeEdits([buildPhotoEdit('card', 'image')]);

    await runDailyPurges(3);

    expect(await readLocalImage(phone, 'image')).not.toBeNull();
    expect(await downloadImage(account)).not.toBeNull();
  });

  test('keeps the photo of an unsaved draft', async () => {
    const imageId = await phone.images.addImage(getOwnSubject(phone), PHOTO);
    await phone.localValues.set({ key: 'draft', defaultValue: null }, { picture: { imageId } });
    await runDailyPurges(3);
    expect(await readLocalImage(phone, imageId)).toBe(PHOTO);
  });
});
