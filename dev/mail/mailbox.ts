import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Mail } from '@steady/server/mail/mailer';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox(port = 0) {
  const messages: Mail[] = [];
  /** The text of a 550 reply, by recipient address. */
  const refusals = new Map<string, string>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, finish) {
      const refusal = refusals.get(address);
      finish(refusal ? new Error(refusal) : null);
    },
    onData(stream, { envelope }, finish) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      buffer(stream)
        .then((bytes) => PostalMime.parse(bytes))
        .then(({ subject = '', text = '' }) => {
          messages.push({ to, subject, text });
          finish();
        }, finish);
    },
  });
  await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));

  return {
    messages,
    refusals,
    smtpUrl: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

export function formatMailbox({ messages }: Mailbox): string {
  const entries = messages
    .toReversed()
    .map(({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`);
  return entries.join(`\n${'-'.repeat(60)}\n`) || 'No mail yet.';
}
