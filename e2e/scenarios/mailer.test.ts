import { startMailbox } from '@steady/dev/mail/mailbox';
import { createSmtpMailer } from '@steady/server/mail/mailer';
import { afterAll, expect, test } from 'vitest';

const mailbox = await startMailbox();
afterAll(mailbox.close);

const sendMail = (smtpUrl, to) =>
  createSmtpMailer(smtpUrl, 'steady@example.org').send({ to, subject: 'Code', text: '1234 5678' });

test('a host that is not named as loopback must offer STARTTLS', async () => {
  // The same loopback server, under a spelling that the mailer does not exempt.
  const smtpUrl = mailbox.smtpUrl.replace('127.0.0.1', '127.1');
  await expect(sendMail(smtpUrl, 'sam@example.org')).rejects.toMatchObject({ code: 'ETLS' });
});

test('mail to a mailbox that does not exist is not retried', async () => {
  mailbox.refusals.set('unknown@example.org', '5.1.1 No such user');
  await expect(sendMail(mailbox.smtpUrl, 'unknown@example.org')).resolves.toBeUndefined();
});

test('mail that the relay refuses for another reason is retried', async () => {
  mailbox.refusals.set('ana@example.org', '5.7.1 Relaying denied');
  await expect(sendMail(mailbox.smtpUrl, 'ana@example.org')).rejects.toThrow('Relaying denied');
});
