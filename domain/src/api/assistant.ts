import * as z from 'zod';
import { chatChannelSchema, chatMessageSchema, MAX_CHAT_TEXT_LENGTH } from '../entities/assistant';
import { defineText, idSchema, instantSchema, languageSchema } from '../fields';
import { SECOND_MS } from '../time/clock';
import { DEFAULT_TIMEOUT_MS, defineEndpoints } from './endpoint';

/** How long the server waits for the assistant service. */
export const ASSISTANT_TIMEOUT_MS = 20 * SECOND_MS;

const quotaStatusSchema = z.object({ remainingCount: z.int(), resetsAt: instantSchema });
export type QuotaStatus = z.infer<typeof quotaStatusSchema>;

const storedMessageSchema = chatMessageSchema.extend({ id: idSchema });
const exchangeSchema = z.object({ question: storedMessageSchema, answer: storedMessageSchema });
export type Exchange = z.output<typeof exchangeSchema>;

export const assistantErrors = {
  quotaExhausted: 402,
  callNeedsPlan: 402,
  assistantUnavailable: 503,
};

export const assistantEndpoints = defineEndpoints({
  sendChatMessage: {
    path: '/api/assistant/send',
    summary: 'Ask the assistant, and store the message and its answer',
    timeoutMs: ASSISTANT_TIMEOUT_MS + DEFAULT_TIMEOUT_MS,
    input: z
      .object({
        ownerId: idSchema,
        /** A retry repeats the id, and gets the stored answer without being counted again. */
        messageId: idSchema.max(100),
        channel: chatChannelSchema,
        language: languageSchema,
        text: defineText(MAX_CHAT_TEXT_LENGTH),
        /** An image of the owner's that `uploadImage` has stored. */
        imageId: idSchema.nullable().default(null),
      })
      .refine(
        ({ text, imageId }) => text !== '' || imageId !== null,
        'text or imageId is required',
      ),
    output: exchangeSchema.extend({ quota: quotaStatusSchema.nullable() }),
  },
  getChatQuota: {
    path: '/api/assistant/quota',
    summary: "Read today's remaining messages; null on a paid plan",
    input: z.object({ ownerId: idSchema }),
    output: z.object({ quota: quotaStatusSchema.nullable() }),
  },
});

export type ChatMessageInput = z.output<typeof assistantEndpoints.sendChatMessage.input>;
