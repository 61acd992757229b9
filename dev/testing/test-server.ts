import type { AddressInfo } from 'node:net';
import type { ServerOptions } from '@steady/server/create-server';
import { createDevServer } from '../create-dev-server';
import { startMailbox } from '../mail/mailbox';
import { openTestBackend } from './test-backend';
import { createTestClock } from './test-clock';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The dev server on a loopback port: on a scratch PostgreSQL database if DATABASE_URL is set. */
export async function startTestServer(overrides: Partial<ServerOptions> = {}) {
  const backend = await openTestBackend();
  const mailbox = await startMailbox();
  const clock = createTestClock();

  async function listen(port: number) {
    // Tests name a client address in X-Forwarded-For, so they do not share one rate limit.
    const started = await createDevServer(backend, mailbox, { clock, proxyCount: 1, ...overrides });
    await started.app.listen({ host: '127.0.0.1', port });
    return started;
  }

  let server = await listen(0);
  const { port } = server.app.server.address() as AddressInfo;

  async function stopListening(): Promise<void> {
    const closing = server.app.close();
    server.app.server.closeAllConnections();
    await closing;
  }

  return {
    url: `http://127.0.0.1:${port}`,
    context: server.context,
    store: backend.store,
    databaseUrl: backend.databaseUrl,
    drainJobs: backend.drainJobs,
    mailbox,
    clock,
    async restart(): Promise<void> {
      await stopListening();
      server = await listen(port);
    },
    async close(): Promise<void> {
      await stopListening();
      await mailbox.close();
      await backend.close();
    },
  };
}
