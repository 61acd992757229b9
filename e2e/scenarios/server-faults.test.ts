import { setTimeout as sleep } from 'node:timers/promises';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { HAS_POSTGRES } from '@steady/dev/testing/test-backend';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { linkAccounts } from '@steady/dev/testing/test-links';
import { describe, expect, test } from 'vitest';
import { listInbox, sendTestAlert } from '../support/alerts';
import {
  createDeployment,
  DEPLOYMENT_TEST_OPTIONS,
  registerServerBuild,
  waitUntil,
} from '../support/deployment';
import { startTcpProxy } from '../support/tcp-proxy';
import { collectSignals, openAccountSocket } from '../support/test-socket';

const WRITE_INTERVAL_MS = 100;
const MAX_WRITE_COUNT = 300;
const LOST_RESULT_COUNT = 5;
const STALL_DURATION_MS = 9000;

async function createLinkedPair(deployment, server) {
  const [owner, caregiver] = [await createTestAccount(server), await createTestAccount(server)];
  await linkAccounts(owner, caregiver, ['crisisAlerts']);
  await deployment.queryRows('update accounts set is_email_verified = true');
  return { owner, caregiver };
}

/** A device that edits and syncs in a loop. The result stops it and lists what the server lacks. */
async function startWriteLoad(server, account) {
  const client = await signInTestClient(server, account);
  const writtenIds = [];
  let isRunning = true;

  async function writeRecords() {
    while (isRunning && writtenIds.length < MAX_WRITE_COUNT) {
      const id = client.device.system.createId();
      const data = { name: 'Mum', phone: '555', order: 0 };
      await client.writeEdits([{ entity: 'crisisContact', id, data }]);
      writtenIds.push(id);
      void client.sync.syncNow();
      await sleep(WRITE_INTERVAL_MS);
    }
  }
  const writing = writeRecords();

  return async function listLostIds() {
    isRunning = false;
    await writing;
    await waitUntil(async () => (await client.sync.syncNow()) === 'synced');
    const input = { ownerId: account.id, entity: 'crisisContact', range: {} };
    const { records } = await client.callApi('readRecords', input);
    return writtenIds.filter((id) => !records.some((record) => record.id === id));
  };
}

async function startSingleServer(onTestFinished) {
  const deployment = await createDeployment(onTestFinished);
  const server = await deployment.startServer();
  return { deployment, server, ...(await createLinkedPair(deployment, server)) };
}

const getStatus = async ({ url }, path) => (await fetch(url + path)).status;

describe.runIf(HAS_POSTGRES)('PostgreSQL and built servers', DEPLOYMENT_TEST_OPTIONS, () => {
  registerServerBuild();

  test('killing the server that is sending an alert loses nothing', async ({ onTestFinished }) => {
    const deployment = await createDeployment(onTestFinished);
    // They start together on an empty database, so their migrations race.
    const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
    const { owner, caregiver } = await createLinkedPair(deployment, servers[0]);
    const loads = [];
    for (const index of [0, 1]) {
      const getPort = () => new URL((servers[index] ?? servers[0]).url).port;
      const balancer = await startTcpProxy(() => ({ host: '127.0.0.1', port: getPort() }));
      onTestFinished(balancer.close);
      const url = `http://127.0.0.1:${balancer.port}`;
      loads.push(await startWriteLoad({ ...servers[index], url }, owner));
      servers[index].smtp.stallTraffic();
    }
    await sendTestAlert(servers[0], owner);
    const sender = await waitUntil(() => servers.find(({ smtp }) => smtp.hasConnections()));

    servers.splice(servers.indexOf(sender), 1);
    servers[0].smtp.resumeTraffic();
    await sender.stopWithSignal('SIGKILL');

    await waitUntil(() => deployment.listEmails(caregiver).length > 0);
    for (const listLostIds of loads) expect(await listLostIds()).toEqual([]);
  });

  test('signals, jobs and writes resume after a database restart', async ({ onTestFinished }) => {
    const { deployment, server, owner, caregiver } = await startSingleServer(onTestFinished);
    const listLostIds = await startWriteLoad(server, owner);
    const signals = await collectSignals(server, owner, onTestFinished);
    server.smtp.stallTraffic();
    await sendTestAlert(server, owner);
    await waitUntil(server.smtp.hasConnections);

    server.database.refuseConnections();
    // The running job now fails, and its failure cannot be recorded.
    server.smtp.refuseConnections();
    await waitUntil(() => server.getOutput().includes('Job failed'));
    expect(await getStatus(server, '/api/ready')).toBe(503);
    signals.length = 0;
    server.smtp.resumeTraffic();
    server.database.resumeTraffic();

    await waitUntil(() => new Set(signals.map(({ topic }) => topic)).size === 2);
    await waitUntil(() => deployment.listEmails(caregiver).length > 0);
    expect(await listLostIds()).toEqual([]);
  });

  test('jobs resume after an outage loses several job results', async ({ onTestFinished }) => {
    const { deployment, server, owner, caregiver } = await startSingleServer(onTestFinished);
    const countEmails = () => deployment.listEmails(caregiver).length;
    server.smtp.stallTraffic();
    await sendTestAlert(server, owner);
    await waitUntil(server.smtp.hasConnections);
    // This job is still running when the others end.
    server.smtp.blackholeConnections();
    for (let index = 0; index < LOST_RESULT_COUNT; index++) await sendTestAlert(server, owner);
    await waitUntil(() => server.smtp.countConnections() > LOST_RESULT_COUNT);

    server.database.refuseConnections();
    server.smtp.resumeTraffic();
    await waitUntil(() => countEmails() === LOST_RESULT_COUNT);
    await waitUntil(() => server.smtp.countConnections() <= 1);
    server.smtp.refuseConnections();
    server.smtp.resumeTraffic();
    server.database.resumeTraffic();

    await waitUntil(() => countEmails() > LOST_RESULT_COUNT);
  });

  test('a stalled database gets a 503 and loses no write', async ({ onTestFinished }) => {
    const { server, owner } = await startSingleServer(onTestFinished);
    const listLostIds = await startWriteLoad(server, owner);

    server.database.stallTraffic();
    const [readyStatus, healthStatus] = await Promise.all([
      getStatus(server, '/api/ready'),
      getStatus(server, '/api/health'),
      sleep(STALL_DURATION_MS),
    ]);
    server.database.resumeTraffic();

    expect({ readyStatus, healthStatus }).toEqual({ readyStatus: 503, healthStatus: 200 });
    expect(await listLostIds()).toEqual([]);
  });

  test('connections that a failover drops silently are replaced', async ({ onTestFinished }) => {
    const { deployment, server, owner, caregiver } = await startSingleServer(onTestFinished);
    const listLostIds = await startWriteLoad(server, owner);
    const { signals } = await openAccountSocket(server, caregiver);

    server.database.blackholeConnections();

    await waitUntil(() => signals.length > 1);
    expect(await listLostIds()).toEqual([]);
    await waitUntil(() => sendTestAlert(server, owner, { id: 'alert' }).catch(() => null));
    await waitUntil(() => deployment.listEmails(caregiver).length > 0);
  });

  describe('with SMTP stopped', () => {
    async function sendAlertDuringOutage(onTestFinished) {
      const setup = await startSingleServer(onTestFinished);
      setup.server.smtp.refuseConnections();
      await sendTestAlert(setup.server, setup.owner);
      await waitUntil(() => setup.server.getOutput().includes('Job failed'));
      return setup;
    }

    test('an alert reaches the inbox at once, and its email later', async ({ onTestFinished }) => {
      const { deployment, server, caregiver } = await sendAlertDuringOutage(onTestFinished);
      expect(await listInbox(caregiver)).toHaveLength(1);

      server.smtp.resumeTraffic();

      await waitUntil(() => deployment.listEmails(caregiver).length === 1);
    });

    test('a retry delay of hours is cut to two minutes', async ({ onTestFinished }) => {
      const { deployment } = await sendAlertDuringOutage(onTestFinished);
      const emailJob = "from graphile_worker.jobs where task_identifier = 'email_message'";
      const hasRow = async (sql) => (await deployment.queryRows(sql)).length > 0;

      await waitUntil(() =>
        hasRow(`select from graphile_worker.reschedule_jobs(
          array(select id ${emailJob}), run_at => now() + interval '6 hours', attempts => 10)`),
      );

      await waitUntil(() => hasRow(`select ${emailJob} and run_at < now() + interval '2 minutes'`));
      expect(await deployment.queryRows(`select max_attempts ${emailJob}`)).toEqual([
        { max_attempts: 720 },
      ]);
    });
  });
});
