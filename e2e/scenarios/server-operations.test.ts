import { once } from 'node:events';
import { request } from 'node:http';
import { syncCredentialReceipt } from '@steady/app/data/session/credential-receipt';
import { queuePermissionRevocation } from '@steady/app/features/circle/reduce-access';
import { syncLinks } from '@steady/app/features/circle/sync-links';
import { createTestAccount, createTestApiClient } from '@steady/dev/testing/test-account';
import { createScratchDatabase, HAS_POSTGRES } from '@steady/dev/testing/test-backend';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { linkAccounts } from '@steady/dev/testing/test-links';
import { endpoints } from '@steady/domain/api/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  createDeployment,
  DEPLOYMENT_TEST_OPTIONS,
  registerServerBuild,
  runCommand,
  waitUntil,
} from '../support/deployment';
import { getOutcome } from '../support/get-outcome';
import { startUrlProxy } from '../support/tcp-proxy';
import { openAccountSocket } from '../support/test-socket';

const NEW_PASSWORD = 'orchard lantern seven';

describe.runIf(HAS_POSTGRES)('PostgreSQL and a built server', DEPLOYMENT_TEST_OPTIONS, () => {
  registerServerBuild();

  test('SIGTERM waits for a request and not for a silent socket', async ({ onTestFinished }) => {
    const server = await (await createDeployment(onTestFinished)).startServer();
    const account = await createTestAccount(server);
    (await openAccountSocket(server, account)).socket.pause();
    const pendingRequest = request(server.url + endpoints.getAccount.path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${account.token}` },
    });
    pendingRequest.write('{');
    await waitUntil(() => server.getOutput().includes(endpoints.getAccount.path));

    const exitCode = server.stopWithSignal('SIGTERM');
    await waitUntil(async () => !(await fetch(`${server.url}/api/health`).catch(() => null)));
    const [response] = await once(pendingRequest.end('}'), 'response');

    expect(response.statusCode).toBe(200);
    expect(await exitCode).toBe(0);
  });

  test('an unreachable database stops the start with one line', async ({ onTestFinished }) => {
    const deployment = await createDeployment(onTestFinished);
    const database = await startUrlProxy(deployment.databaseUrl);
    onTestFinished(database.close);
    database.refuseConnections();
    await expect(deployment.startServer({ DATABASE_URL: database.url })).rejects.toThrow(
      /startup: Cannot use PostgreSQL at DATABASE_URL: .+\n$/,
    );
  });

  describe('after restoring an older pg_dump', () => {
    const cleanups = [];
    let server, owner, caregiver, deletedAccount, phone;

    async function makeChangesAfterBackup() {
      const data = { name: 'Mum', phone: '555', order: 0 };
      await phone.writeEdits([{ entity: 'crisisContact', id: 'contact', data }]);
      await queuePermissionRevocation(phone, (await syncLinks(phone)).caregiverLinks[0], 'health');
      await phone.sync.syncNow();
      await phone.callApi('changePassword', {
        currentPassword: owner.credentials.password,
        newPassword: NEW_PASSWORD,
      });
      await syncCredentialReceipt(phone);
      await deletedAccount.callApi('deleteAccount', deletedAccount.credentials);
    }

    beforeAll(async () => {
      const deployment = await createDeployment((cleanup) => cleanups.push(cleanup));
      const oldServer = await deployment.startServer();
      owner = await createTestAccount(oldServer);
      caregiver = await createTestAccount(oldServer);
      deletedAccount = await createTestAccount(oldServer);
      await linkAccounts(owner, caregiver, ['health', 'emotions']);
      phone = await signInTestClient(oldServer, owner);
      const backup = await runCommand('pg_dump', ['--format=custom', deployment.databaseUrl], {
        encoding: 'buffer',
      });
      await makeChangesAfterBackup();

      // The steps of docs/server.md.
      await oldServer.stopWithSignal('SIGTERM');
      const { databaseUrl: DATABASE_URL, dropDatabase } = await createScratchDatabase();
      cleanups.push(dropDatabase);
      await runCommand('pg_restore', ['--no-owner', '--single-transaction', '-d', DATABASE_URL], {
        input: backup,
      });
      await deployment.replayDeletions(oldServer.getOutput(), { DATABASE_URL });
      server = await deployment.startServer({ DATABASE_URL, PORT: new URL(oldServer.url).port });

      await waitUntil(async () => (await phone.sync.syncNow()) === 'synced');
      await syncLinks(phone);
      await syncCredentialReceipt(phone);
    }, DEPLOYMENT_TEST_OPTIONS.timeout);

    afterAll(async () => {
      for (const cleanup of cleanups.toReversed()) await cleanup();
    });

    const getSignInOutcome = (credentials) =>
      getOutcome(createTestApiClient(server.url)('signIn', credentials));

    test('a later record is uploaded again', async () => {
      const input = { ownerId: owner.id, entity: 'crisisContact', range: {} };
      expect((await phone.callApi('readRecords', input)).records).toHaveLength(1);
    });

    test('a revoked permission stays revoked', async () => {
      const { person } = await caregiver.callApi('getLinkedPerson', { ownerId: owner.id });
      expect(person.permissions).toEqual(['emotions']);
    });

    test('only the newer password works', async () => {
      expect(await getSignInOutcome(owner.credentials)).toBe('wrongCredentials');
      expect(await getSignInOutcome({ ...owner.credentials, password: NEW_PASSWORD })).toBe('ok');
    });

    test('an ended session stays ended', async () => {
      expect(await getOutcome(owner.callApi('getAccount', {}))).toBe('unauthorized');
    });

    test('a deleted account stays deleted', async () => {
      expect(await getOutcome(deletedAccount.callApi('getAccount', {}))).toBe('accountDeleted');
    });
  });
});
