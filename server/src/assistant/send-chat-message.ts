import type { ChatMessageInput, Exchange } from '@steady/domain/api/assistant';
import { ApiError } from '@steady/domain/api/errors';
import { MINUTE_MS } from '@steady/domain/time/clock';
import { requireFullAccess } from '../access/resolve-access';
import { consumeAttempt, type RateLimit } from '../accounts/rate-limit';
import type { Handler, RequestContext } from '../api/handler';
import { findImage } from '../images/find-image';
import { getPersonLockKey } from '../records/people';
import type { Queries } from '../store/store';
import { findExchange, loadHistory, saveExchange } from './exchanges';
import {
  countMessage,
  loadQuotaStatus,
  loadSender,
  releaseReservation,
  reserveMessage,
  type Sender,
} from './quota';
import { requestReply } from './request-reply';

const HISTORY_MESSAGE_COUNT = 20;
/** Bounds what the quota does not: paid plans, and attempts that fail. */
const SEND_LIMIT: RateLimit = { name: 'chat', maxAttempts: 150, windowMs: 5 * MINUTE_MS };

async function loadPhoto(queries: Queries, { ownerId, imageId }: ChatMessageInput) {
  if (!imageId) return null;
  const image = await findImage(queries, ownerId, imageId);
  if (!image) throw new ApiError('notFound', 'The owner has no image with this imageId');
  return image;
}

/** No lock is held while the service works, so a slow reply never blocks the owner's sync. */
async function answerMessage(
  input: ChatMessageInput,
  sender: Sender,
  context: RequestContext,
): Promise<Exchange> {
  const { ownerId, messageId, text, language, channel } = input;
  const { store, clock, accountId } = context;
  try {
    const photo = await loadPhoto(store, input);
    const history = await loadHistory(store, ownerId, HISTORY_MESSAGE_COUNT);
    const reply = await requestReply(context, { text, language, channel, photo, history });

    return await store.transaction([getPersonLockKey(ownerId)], async (transaction) => {
      const concurrentExchange = await findExchange(transaction, input);
      if (concurrentExchange) return concurrentExchange;
      const now = clock.now();
      await countMessage(transaction, sender, messageId, now);
      const origin = { ownerId, actorId: accountId, now, zone: sender.zone };
      return saveExchange(transaction, origin, input, reply);
    });
  } catch (error) {
    await releaseReservation(store, { ownerId, messageId });
    throw error;
  }
}

export const sendChatMessage: Handler<'sendChatMessage'> = async (input, context) => {
  const { ownerId, messageId, channel } = input;
  const { store, clock, accountId } = context;
  await requireFullAccess(store, accountId, ownerId);
  await consumeAttempt(context, SEND_LIMIT, accountId);
  const sender = await loadSender(store, ownerId, clock.now());
  if (channel === 'call' && !sender.hasPaidPlan) throw new ApiError('callNeedsPlan');

  const stored = await store.transaction([getPersonLockKey(ownerId)], async (transaction) => {
    const exchange = await findExchange(transaction, input);
    if (!exchange) await reserveMessage(transaction, sender, messageId, clock.now());
    return exchange;
  });
  const exchange = stored ?? (await answerMessage(input, sender, context));
  return { ...exchange, quota: await loadQuotaStatus(store, sender, clock.now()) };
};
