import { systemClock } from '@steady/domain/time/clock';
import { createServer, type Server, type ServerOptions } from '@steady/server/create-server';
import { createSmtpMailer } from '@steady/server/mail/mailer';
import type { Backend } from '@steady/server/startup';
import { createLocalAssistant } from './assistant/local-assistant';
import { registerGrantRoute } from './billing/grant-route';
import { formatMailbox, type Mailbox } from './mail/mailbox';

export const MAILBOX_PATH = '/dev/mailbox';

/** The real server with the stand-ins injected. `npm run dev` and the tests both use it. */
export async function createDevServer(
  { store, jobRunner }: Backend,
  mailbox: Mailbox,
  overrides: Partial<ServerOptions> = {},
): Promise<Server> {
  const server = await createServer({
    store,
    jobRunner,
    mailer: createSmtpMailer(mailbox.smtpUrl, 'steady@example.org'),
    clock: systemClock,
    assistant: createLocalAssistant(),
    pushSender: null,
    mapTileUrl: null,
    mapAttribution: null,
    tokenSecret: 'development-only-token-secret-0123456789',
    webDirectory: null,
    proxyCount: 0,
    sentryDsn: null,
    // Level 30 is pino's "info": a line for every request.
    logStream: { write: (line) => !line.startsWith('{"level":30') && process.stderr.write(line) },
    ...overrides,
  });
  server.app.get(MAILBOX_PATH, () => formatMailbox(mailbox));
  registerGrantRoute(server);
  return server;
}
