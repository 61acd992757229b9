import './load-env-file';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import {
  exitWithError,
  openPostgresBackend,
  registerShutdown,
  type Backend,
} from '@steady/server/startup';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../app/scripts/export-web';
import { copyPublicFiles, copySqliteWasm } from './copy-public-files';
import { createDevServer, MAILBOX_PATH } from './create-dev-server';
import { seedDemo } from './demo/seed-demo';
import { startMailbox } from './mail/mailbox';
import { openSnapshotBackend } from './memory/snapshot-backend';

const {
  DATABASE_URL,
  MAP_TILE_URL,
  MAP_ATTRIBUTION,
  HOST = '127.0.0.1',
  PORT = '3000',
  APP_PORT = '8081',
} = process.env;

async function requireFreePort(port: string): Promise<void> {
  const probe = createServer().listen(Number(port));
  await once(probe, 'listening');
  await once(probe.close(), 'close');
}

async function openBackend(): Promise<Backend> {
  if (DATABASE_URL) return openPostgresBackend(DATABASE_URL);
  const dataDirectory = join(import.meta.dirname, '.data');
  mkdirSync(dataDirectory, { recursive: true });
  return openSnapshotBackend(join(dataDirectory, 'store.bin'));
}

function startExpo(): ChildProcess {
  copyPublicFiles();
  copySqliteWasm();
  const hostMode = HOST === '127.0.0.1' ? 'localhost' : 'lan';
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', APP_PORT, '--host', hostMode], {
    cwd: import.meta.dirname,
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_API_PORT: PORT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

async function startDevelopment(): Promise<void> {
  await requireFreePort(PORT);
  await requireFreePort(APP_PORT);
  const backend = await openBackend();
  const { app, context } = await createDevServer(backend, await startMailbox(), {
    mapTileUrl: MAP_TILE_URL ?? null,
    mapAttribution: MAP_ATTRIBUTION ?? null,
  });
  await app.listen({ host: HOST, port: Number(PORT) });
  const demoLines = await seedDemo(context);

  const expo = startExpo();
  process.on('exit', () => expo.kill());
  expo.on('exit', () => process.kill(process.pid, 'SIGTERM'));
  registerShutdown(async () => {
    await app.close();
    await backend.store.close();
  });

  const lines = [
    `App      http://localhost:${APP_PORT}`,
    `API      http://localhost:${PORT}`,
    `Mailbox  http://localhost:${PORT}${MAILBOX_PATH}`,
    `Data     ${DATABASE_URL ? 'PostgreSQL at DATABASE_URL' : 'in-memory stand-in, saved in dev/.data (set DATABASE_URL for PostgreSQL)'}`,
    ...demoLines,
  ];
  console.log(`\n${lines.map((line) => `  ${line}\n`).join('')}\nPress Ctrl-C to stop.\n`);
}

startDevelopment().catch(exitWithError);
