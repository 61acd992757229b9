import { MINUTE_MS } from '@steady/domain/time/clock';
import { requireOwnLink } from '../../access/active-links';
import { notifyWithGuardians } from '../../access/guardians';
import { consumeAttempt } from '../../accounts/rate-limit';
import type { Handler } from '../../api/handler';
import { getPersonLockKey } from '../../records/people';
import { queueForCaregiver, queueForRecipient } from '../inbox/queue-message';
import { notesTable } from '../tables';

/** Each note notifies its receiver. */
const NOTES_PER_ACCOUNT = { name: 'notesPerAccount', maxAttempts: 100, windowMs: 15 * MINUTE_MS };

export const sendNote: Handler<'sendNote'> = async ({ linkId, id, text }, context) => {
  const { store, clock, accountId } = context;
  await consumeAttempt(context, NOTES_PER_ACCOUNT, accountId);
  const { recipientId, caregiverId } = await requireOwnLink(store, accountId, linkId);
  await store.transaction([getPersonLockKey(recipientId)], async (transaction) => {
    const link = await requireOwnLink(transaction, accountId, linkId);
    const [existing] = await transaction.find(notesTable, { linkId, id });
    if (existing) return;

    const at = clock.now();
    await transaction.put(notesTable, [
      { linkId, id, recipientId, caregiverId, authorId: accountId, text, at },
    ]);
    const content = { kind: 'note' as const, createdAt: at };
    if (accountId === caregiverId) {
      await queueForRecipient(transaction, link, { ...content, path: `/notes/${linkId}` });
    } else {
      await queueForCaregiver(transaction, link, {
        ...content,
        path: `/people/${recipientId}/notes`,
      });
    }
    await notifyWithGuardians(transaction, [recipientId, caregiverId]);
  });
  return {};
};
