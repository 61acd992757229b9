import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { startMailbox } from '@steady/dev/mail/mailbox';
import { createScratchDatabase, queryDatabase } from '@steady/dev/testing/test-backend';
import { systemClock } from '@steady/domain/time/clock';
import { beforeAll, vi } from 'vitest';
import { startUrlProxy } from './tcp-proxy';

const SERVER_DIRECTORY = join(import.meta.dirname, '../../server');
/** Inside the workspace, so that the bundle resolves its dependencies. One for each test file. */
const OUTPUT_DIRECTORY = join(SERVER_DIRECTORY, 'dist', `test-${randomUUID()}`);
const POSTGRES_DEFAULT_PORT = 5432;
export const DEPLOYMENT_TEST_OPTIONS = { concurrent: true, timeout: 150_000 };

export function waitUntil(predicate) {
  return vi.waitUntil(predicate, { timeout: 45_000, interval: 200 });
}

/** Resolves to the standard output. Rejects on a non-zero exit code. */
export async function runCommand(command, commandArguments, { input, ...options } = {}) {
  const execution = promisify(execFile)(command, commandArguments, options);
  execution.child.stdin.end(input);
  return (await execution).stdout;
}

/** Builds the production server before the tests of the calling suite. */
export function registerServerBuild() {
  beforeAll(async () => {
    await runCommand(process.execPath, ['--import', 'tsx', 'scripts/build.ts', OUTPUT_DIRECTORY], {
      cwd: SERVER_DIRECTORY,
    });
    return () => rm(OUTPUT_DIRECTORY, { recursive: true });
  });
}

async function startServerProcess(environment, onTestFinished) {
  const child = spawn(process.execPath, [join(OUTPUT_DIRECTORY, 'main.js')], { env: environment });
  const exitCode = once(child, 'close').then(([code]) => code);
  function stopWithSignal(signal) {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(() => stopWithSignal('SIGKILL'));

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const url = await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`Server exited during startup: ${output}`);
    return /listening at (http:[^"]+)/.exec(output)?.[1];
  });
  return { url, clock: systemClock, stopWithSignal, getOutput: () => output };
}

/**
 * A scratch database and a mailbox, for built servers in processes of their own. Each server
 * reaches both through its own proxies, so a fault never touches PostgreSQL itself.
 */
export async function createDeployment(onTestFinished) {
  const { databaseUrl, dropDatabase } = await createScratchDatabase();
  const mailbox = await startMailbox();
  onTestFinished(() => Promise.all([dropDatabase(), mailbox.close()]));
  const environment = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'steady@example.org',
    TOKEN_SECRET: randomUUID(),
    PORT: '0',
    PROXY_COUNT: '1',
  };

  async function startServer(overrides = {}) {
    const database = await startUrlProxy(databaseUrl, POSTGRES_DEFAULT_PORT);
    const smtp = await startUrlProxy(mailbox.smtpUrl);
    onTestFinished(() => [database, smtp].forEach((proxy) => proxy.close()));
    const settings = { ...environment, DATABASE_URL: database.url, SMTP_URL: smtp.url };
    const server = await startServerProcess({ ...settings, ...overrides }, onTestFinished);
    return { ...server, database, smtp };
  }

  return {
    databaseUrl,
    startServer,
    queryRows: (sql) => queryDatabase(databaseUrl, sql),
    listEmails: ({ email }) => mailbox.messages.filter(({ to }) => to === email),
    replayDeletions: (input, overrides) =>
      runCommand(process.execPath, [join(OUTPUT_DIRECTORY, 'replay-deletions.js')], {
        env: { ...environment, ...overrides },
        input,
      }),
  };
}
