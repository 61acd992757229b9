import { createTransport } from 'nodemailer';

/** Plain text only, so users' text can never become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects if a retry could succeed. Call it from a job, which is retried. */
  send: (mail: Mail) => Promise<void>;
}

const SMTP_TIMEOUT_MS = 15_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
/** The enhanced status codes for a mailbox or a domain that does not exist. */
const UNKNOWN_RECIPIENT_RESPONSE = /^5\d\d[ -]5\.1\.[123]\b/;

function ignoreUnknownRecipient(error: unknown): void {
  const { response = '' } = error as { response?: string };
  if (!UNKNOWN_RECIPIENT_RESPONSE.test(response)) throw error;
}

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // Mail carries reset codes, so STARTTLS is mandatory across a network.
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport
        .sendMail({ ...mail, from: { name: 'Steady', address: fromAddress } })
        .catch(ignoreUnknownRecipient);
    },
  };
}
