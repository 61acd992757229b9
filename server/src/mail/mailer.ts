import { createTransport } from 'nodemailer';

/** Plain text only, so users' text can never become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects if the mail server does not accept it. Call it from a job, which is retried. */
  send: (mail: Mail) => Promise<void>;
}

const SMTP_TIMEOUT_MS = 15_000;

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: { name: 'Steady', address: fromAddress } });
    },
  };
}
