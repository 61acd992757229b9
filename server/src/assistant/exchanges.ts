import type { ChatMessageInput, Exchange } from '@steady/domain/api/assistant';
import { chatMessageSchema, type ChatMessage } from '@steady/domain/entities/assistant';
import { getLocalDate } from '@steady/domain/time/zone';
import * as z from 'zod';
import { applyEdits } from '../records/apply-edits';
import { createRecordReader } from '../records/find-records';
import type { WriteOrigin } from '../records/record-write';
import type { Queries, Transaction } from '../store/store';
import type { AssistantReply } from './assistant-service';
import type { MessageKey } from './tables';

/** Strips the record's envelope, whose `updatedBy` would identify the account to the service. */
const historyMessageSchema = z.object(chatMessageSchema.shape);

function getAnswerId(messageId: string): string {
  return `${messageId}.answer`;
}

/** The latest `limit` messages, oldest first. */
export async function loadHistory(
  queries: Queries,
  ownerId: string,
  limit: number,
): Promise<ChatMessage[]> {
  const reader = createRecordReader(queries, ownerId);
  const messages = await reader.list('chatMessage', { order: 'desc', limit });
  return messages.reverse().map((message) => historyMessageSchema.parse(message));
}

export async function findExchange(
  queries: Queries,
  { ownerId, messageId }: MessageKey,
): Promise<Exchange | null> {
  const reader = createRecordReader(queries, ownerId);
  const question = await reader.get('chatMessage', messageId);
  const answer = question && (await reader.get('chatMessage', getAnswerId(messageId)));
  return question && answer && { question, answer };
}

/** The caller holds the owner's lock. */
export async function saveExchange(
  transaction: Transaction,
  { zone, ...origin }: WriteOrigin & { zone: string },
  { messageId, channel, language, text, imageId }: ChatMessageInput,
  reply: AssistantReply,
): Promise<Exchange> {
  // Messages sort by `at`, so two in the same millisecond still need distinct values.
  const [latest] = await loadHistory(transaction, origin.ownerId, 1);
  const at = Math.max(origin.now, (latest?.at ?? 0) + 1);
  const buildMessage = (id: string, fields: Partial<ChatMessage>) => ({
    ...chatMessageSchema.parse({ channel, language, date: getLocalDate(at, zone), ...fields }),
    id,
  });
  const question = buildMessage(messageId, { role: 'user', at, text, imageId });
  const answer = buildMessage(getAnswerId(messageId), { ...reply, role: 'assistant', at: at + 1 });

  await applyEdits(
    transaction,
    origin,
    [question, answer].map((data) => ({ entity: 'chatMessage', id: data.id, data })),
  );
  return { question, answer };
}
