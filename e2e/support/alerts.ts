import { randomUUID } from 'node:crypto';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { accountsTable } from '@steady/server/accounts/tables';

/** A linked caregiver named Ana, with a verified email address. */
export async function addCaregiver(server, recipient, permissions, preferences = {}) {
  const caregiver = await createTestAccount(server, {
    displayName: 'Ana',
    role: 'caregiver',
    ...preferences,
  });
  await server.store.update(accountsTable, { id: caregiver.id }, { isEmailVerified: true });
  const link = await insertCareLink(server, recipient, caregiver, permissions);
  return { ...caregiver, linkId: link.id };
}

export async function sendTestAlert(server, sender, overrides = {}) {
  const alert = {
    id: randomUUID(),
    ownerId: sender.id,
    need: null,
    pressedAt: server.clock.now(),
    ...overrides,
  };
  await sender.callApi('sendAlert', alert);
  return alert;
}

export async function listInbox(account) {
  return (await account.callApi('listInbox', {})).messages;
}

export async function listInboxTitles(account) {
  return (await listInbox(account)).map(({ title }) => title);
}

/** Leaves out the emails that carry a code. */
export async function listNotificationEmails(server, { email }) {
  await server.drainJobs();
  return server.mailbox.messages.filter(
    ({ to, text }) => to === email && !/\d{4} \d{4}/.test(text),
  );
}
