import type { AddressInfo } from 'node:net';
import type { EndpointInput } from '@steady/domain/api/contract';
import { createAccount } from '@steady/server/accounts/sign-up';
import type { ServerOptions } from '@steady/server/create-server';
import type { JobRunner } from '@steady/server/jobs/job-runner';
import { createDevServer } from '../create-dev-server';
import { startMailbox } from '../mail/mailbox';
import { openTestBackend } from './test-backend';
import { createTestClock } from './test-clock';
import { TEST_PASSWORD_HASH } from './test-password';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Intervals follow the machine's clock, so they would start a job at any point of a test. */
function disableIntervals(jobRunner: JobRunner): JobRunner {
  return { start: (jobs) => jobRunner.start(jobs.map(({ name, run }) => ({ name, run }))) };
}

/** The dev server on a loopback port: on a scratch PostgreSQL database if DATABASE_URL is set. */
export async function startTestServer(overrides: Partial<ServerOptions> = {}) {
  const backend = await openTestBackend();
  const mailbox = await startMailbox();
  const clock = createTestClock();
  const jobRunner = disableIntervals(backend.jobRunner);

  async function listen(port: number) {
    // Tests name a client address in X-Forwarded-For, so they do not share one rate limit.
    const started = await createDevServer(backend, mailbox, {
      clock,
      jobRunner,
      proxyCount: 1,
      ...overrides,
    });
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
    /** Signs up with `TEST_PASSWORD`, without the cost of hashing it. */
    signUp: (input: EndpointInput<'signUp'>) =>
      createAccount(input, TEST_PASSWORD_HASH, server.context),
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
