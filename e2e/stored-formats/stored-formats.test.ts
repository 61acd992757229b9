import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { collectPerson, restorePerson } from '@steady/app/data/export/person-records';
import { listUnsentRecords } from '@steady/app/data/sync/outbox';
import { createDevServer } from '@steady/dev/create-dev-server';
import { createFakeDevice } from '@steady/dev/device/fake-device';
import { startMailbox } from '@steady/dev/mail/mailbox';
import {
  createScratchDatabase,
  HAS_POSTGRES,
  queryDatabase,
} from '@steady/dev/testing/test-backend';
import { launchTestClient, signInTestClient } from '@steady/dev/testing/test-client';
import { createTestClock } from '@steady/dev/testing/test-clock';
import { readExportFile } from '@steady/domain/export/export-file';
import { runSync } from '@steady/domain/time/pausable';
import { openPostgresBackend } from '@steady/server/startup';
import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished, test } from 'vitest';

const SAMPLES_DIRECTORY = join(import.meta.dirname, 'samples');
const clock = createTestClock();
const createOfflineDevice = () => createFakeDevice({ apiUrl: '', clock, platform: 'ios' });

async function startServerOnDump(dump) {
  const { databaseUrl, dropDatabase } = await createScratchDatabase();
  await queryDatabase(databaseUrl, dump);
  const backend = await openPostgresBackend(databaseUrl);
  const mailbox = await startMailbox();
  const { app } = await createDevServer(backend, mailbox, { clock });
  onTestFinished(async () => {
    await app.close();
    await mailbox.close();
    await backend.store.close();
    await dropDatabase();
  });
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), clock };
}

describe.each(readdirSync(SAMPLES_DIRECTORY))('sample %s', (sampleName) => {
  const readSample = (name) => readFileSync(join(SAMPLES_DIRECTORY, sampleName, name));
  const expected = JSON.parse(gunzipSync(readSample('expected.json.gz')));

  /** Reads through the current schemas, as a screen does. */
  async function expectWholeSample(client) {
    for (const { entity, id, data } of expected.person.records) {
      expect(await client.reader.get(entity, id)).toMatchObject(data);
    }
    const { records } = await collectPerson(client.workspace, client.personId);
    expect(records).toHaveLength(expected.person.records.length);
    expect(await client.images.readImageFile(expected.imageId)).not.toBeNull();
  }

  test('the device database opens whole, with its unsent edit', async () => {
    const device = createOfflineDevice();
    await device.secrets.set('session', expected.storedSession);
    device.databases.files.set('account-0', new Sqlite(gunzipSync(readSample('device.sqlite.gz'))));
    const client = await launchTestClient(device);
    await expectWholeSample(client);
    expect(await listUnsentRecords(client.database)).toMatchObject([{ id: 'unsent-card' }]);
  });

  test('the export file restores whole', async () => {
    const { document, imageFiles } = runSync(readExportFile(readSample('export.zip')));
    const client = await launchTestClient(createOfflineDevice());
    await restorePerson(client.workspace, client.personId, document.people[0], imageFiles);
    await expectWholeSample(client);
  });

  test.runIf(HAS_POSTGRES)('the PostgreSQL dump migrates and syncs whole', async () => {
    const server = await startServerOnDump(gunzipSync(readSample('postgres.sql.gz')).toString());
    const client = await signInTestClient(server, expected);
    await client.sync.syncNow();
    await client.images.syncImages([client.personId]);
    await expectWholeSample(client);
  });

  test.runIf(HAS_POSTGRES)("the PostgreSQL dump keeps a caregiver's permissions", async () => {
    const server = await startServerOnDump(gunzipSync(readSample('postgres.sql.gz')).toString());
    const { callApi } = await signInTestClient(server, {
      credentials: expected.caregiverCredentials,
    });
    const readRecords = async (entity) =>
      (await callApi('readRecords', { ownerId: expected.person.id, entity, range: {} })).records;
    expect((await readRecords('routine')).length).toBeGreaterThan(0);
    expect(await readRecords('medication')).toBeNull();
  });
});
