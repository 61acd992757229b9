import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { collectPerson } from '@steady/app/data/export/person-records';
import { buildExportFile } from '@steady/app/features/data-rights/export-data';
import { grantPlan } from '@steady/dev/billing/grant-plan';
import { seedHistory } from '@steady/dev/demo/seed-history';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { startTestServer } from '@steady/dev/testing/test-server';
import sharp from 'sharp';

// Stores one generated account in every format: `npx tsx e2e/stored-formats/write-sample.ts v2`.

const outputDirectory = join(import.meta.dirname, 'samples', process.argv[2]);
// Fails if it exists, because a released sample must never change.
mkdirSync(outputDirectory);

const server = await startTestServer();
const [account, caregiver] = [await createTestAccount(server), await createTestAccount(server)];
await seedHistory(server.context, account.id, { dayCount: 2, seed: 1 });
await grantPlan(server.context, account.id, 'premium');
await insertCareLink(server, account, caregiver, ['routinesView']);
await caregiver.callApi('setNickname', { ownerId: account.id, nickname: 'Sam at home' });

const phone = await signInTestClient(server, account);
const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();
const imageId = await phone.images.addImage(
  { kind: 'own' },
  `data:image/jpeg;base64,${jpeg.toString('base64')}`,
);
const card = {
  text: 'Mi perro 🐕',
  color: 'plain',
  picture: { kind: 'image', imageId },
  groupId: null,
  order: 1,
};
await phone.sync.syncNow();
await phone.writeEdits([{ entity: 'card', id: 'unsent-card', data: card }]);
const deviceDatabase = phone.device.databases.files.get('account-0').serialize();
const exportFile = await buildExportFile(phone.workspace, 'en');
await server.drainJobs();

const dump = execFileSync(
  'pg_dump',
  ['--inserts', '--no-owner', '--no-privileges', server.databaseUrl],
  { encoding: 'utf8' },
);
const expected = {
  credentials: account.credentials,
  caregiverCredentials: caregiver.credentials,
  storedSession: await phone.device.secrets.get('session'),
  imageId,
  person: await collectPerson(phone.workspace, account.id),
};
const files = {
  'device.sqlite.gz': gzipSync(deviceDatabase),
  // Lines that start with a backslash are psql's own commands.
  'postgres.sql.gz': gzipSync(dump.replace(/^\\.*$/gm, '')),
  'export.zip': exportFile,
  'expected.json.gz': gzipSync(JSON.stringify(expected)),
};
for (const [name, content] of Object.entries(files))
  writeFileSync(join(outputDirectory, name), content);
await server.close();
