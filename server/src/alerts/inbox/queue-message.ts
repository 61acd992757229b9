import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@steady/domain/time/clock';
import { findActiveLinks } from '../../access/active-links';
import type { CareLinkRow } from '../../access/care-links-table';
import { enqueueJob } from '../../jobs/define-job';
import type { Transaction } from '../../store/store';
import { enqueuePushes } from '../push/push-jobs';
import { messagesTable, type MessageRow } from '../tables';
import { emailMessage } from './email-message';
import { MESSAGE_RULES } from './message-kinds';

// Callers hold the lock of the link's recipient, which makes the interval check safe.

const UNSEEN_EMAIL_DELAY_MS = 30 * MINUTE_MS;

type MessageContent = Pick<MessageRow, 'kind' | 'path' | 'createdAt'> &
  Partial<Pick<MessageRow, 'at' | 'permission'>>;

async function queueMessage(
  transaction: Transaction,
  link: CareLinkRow,
  content: MessageContent & Pick<MessageRow, 'receiverId' | 'actorId'>,
): Promise<void> {
  const { kind, receiverId, createdAt } = content;
  const { minIntervalMs, email } = MESSAGE_RULES[kind];
  if (minIntervalMs > 0) {
    const recent = await transaction.find(messagesTable, {
      receiverId,
      kind,
      linkId: link.id,
      createdAt: { gt: createdAt - minIntervalMs },
    });
    if (recent.length > 0) return;
  }

  const message: MessageRow = {
    id: randomUUID(),
    linkId: link.id,
    ownerId: link.recipientId,
    at: createdAt,
    permission: null,
    pushedAt: null,
    emailedAt: null,
    acknowledgedAt: null,
    ...content,
  };
  await transaction.put(messagesTable, [message]);
  await transaction.notify([receiverId], { topic: 'account' });
  await enqueuePushes(transaction, message);
  if (email === 'never') return;
  const delayMs = email === 'ifUnseen' ? UNSEEN_EMAIL_DELAY_MS : 0;
  await enqueueJob(transaction, emailMessage, { messageId: message.id }, { delayMs });
}

export function queueForCaregiver(
  transaction: Transaction,
  link: CareLinkRow,
  content: MessageContent,
): Promise<void> {
  return queueMessage(transaction, link, {
    ...content,
    receiverId: link.caregiverId,
    actorId: link.recipientId,
  });
}

/** A managed profile has no account, so its guardians receive the message. */
export async function queueForRecipient(
  transaction: Transaction,
  link: CareLinkRow,
  content: MessageContent,
): Promise<void> {
  const { recipientId, caregiverId: actorId } = link;
  const guardianLinks = await findActiveLinks(transaction, { recipientId, isGuardian: true });
  const receiverIds =
    guardianLinks.length > 0 ? guardianLinks.map(({ caregiverId }) => caregiverId) : [recipientId];
  for (const receiverId of receiverIds.filter((id) => id !== actorId)) {
    await queueMessage(transaction, link, { ...content, receiverId, actorId });
  }
}
