import { DAY_MS, MINUTE_MS } from '@steady/domain/time/clock';
import type { ServerContext } from '../../context';
import { enqueueJob, type Job } from '../../jobs/define-job';
import type { Transaction } from '../../store/store';
import { MESSAGE_RULES } from '../inbox/message-kinds';
import { prepareMessages } from '../inbox/prepare-messages';
import type { PushFailure } from '../push-sender';
import { messagesTable, pushTokensTable, type MessageRow } from '../tables';
import { findPushTokens } from './find-push-tokens';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
/** Expo keeps a receipt for a day, and an older message is too stale to push. */
const RETRY_DEADLINE_MS = DAY_MS;

/** One job serves one device, so a retry for it sends no duplicate to another. */
interface PushTarget {
  messageId: string;
  tokenId: string;
}

async function findRecentMessage({ store, clock }: ServerContext, id: string) {
  const [message] = await store.find(messagesTable, {
    id,
    createdAt: { gt: clock.now() - RETRY_DEADLINE_MS },
  });
  return message;
}

async function handlePermanentFailure(
  { store, log }: ServerContext,
  tokenId: string,
  { status, code }: PushFailure,
) {
  if (status === 'unregisteredToken') await store.remove(pushTokensTable, { id: tokenId });
  else log.error({ code }, 'The push service refused a message');
}

const pushMessage: Job<PushTarget> = {
  name: 'push_message',
  async run({ messageId, tokenId }, context) {
    const { store, clock, pushSender } = context;
    const message = await findRecentMessage(context, messageId);
    const [device] = await findPushTokens(store, { id: tokenId });
    if (!pushSender || !message || !device) return;
    const [prepared] = await prepareMessages(context, message.receiverId, [message]);
    if (!prepared?.preferences[MESSAGE_RULES[message.kind].preference]) return;

    const ticket = await pushSender.sendPush(device.token, prepared.worded);
    if (ticket.status === 'retry') throw new Error(`Push ticket has error ${ticket.code}`);
    if (ticket.status !== 'accepted') return handlePermanentFailure(context, tokenId, ticket);
    await store.transaction([], async (transaction) => {
      await transaction.update(messagesTable, { id: messageId }, { pushedAt: clock.now() });
      const payload = { messageId, tokenId, ticketId: ticket.ticketId };
      await enqueueJob(transaction, checkPushReceipt, payload, { delayMs: RECEIPT_DELAY_MS });
    });
  },
};

export const checkPushReceipt: Job<PushTarget & { ticketId: string }> = {
  name: 'check_push_receipt',
  async run({ ticketId, ...target }, context) {
    const { store, pushSender } = context;
    if (!pushSender || !(await findRecentMessage(context, target.messageId))) return;
    const receipt = await pushSender.fetchReceipt(ticketId);
    if (!receipt) throw new Error('Push receipt is not ready');
    if (receipt.status === 'accepted') return;

    await store.update(messagesTable, { id: target.messageId }, { pushedAt: null });
    if (receipt.status !== 'retry') return handlePermanentFailure(context, target.tokenId, receipt);
    await store.transaction([], (transaction) => enqueueJob(transaction, pushMessage, target));
  },
};

export const pushJobs = [pushMessage, checkPushReceipt];

export async function enqueuePushes(
  transaction: Transaction,
  { id, receiverId }: MessageRow,
): Promise<void> {
  for (const token of await findPushTokens(transaction, { accountId: receiverId })) {
    await enqueueJob(transaction, pushMessage, { messageId: id, tokenId: token.id });
  }
}
