import * as z from 'zod';
import {
  defineOpenObject,
  defineRequiredText,
  defineText,
  idSchema,
  instantSchema,
  languageSchema,
  localDateSchema,
} from '../fields';
import { defineEntity, toInstantSortKey } from './define-entity';

export const MAX_CHAT_TEXT_LENGTH = 4000;
/** The limit of a routine step's title, so every step of a reply fits in a routine. */
export const MAX_REPLY_STEP_LENGTH = 80;
export const MAX_REPLY_STEP_COUNT = 200;

export const chatChannelSchema = z.enum(['chat', 'call']);

/** A button under a reply. Each one opens a screen; none writes a record. */
const replyActionSchema = z.discriminatedUnion('kind', [
  defineOpenObject({ kind: z.literal('crisis') }),
  defineOpenObject({
    kind: z.literal('calm'),
    activity: z.enum(['breathing', 'grounding', 'timer']),
  }),
  defineOpenObject({ kind: z.literal('card'), text: defineRequiredText(120) }),
]);
export type ReplyAction = z.output<typeof replyActionSchema>;

export const chatMessageSchema = defineOpenObject({
  role: z.enum(['user', 'assistant']),
  channel: chatChannelSchema,
  date: localDateSchema,
  at: instantSchema,
  language: languageSchema,
  text: defineText(MAX_CHAT_TEXT_LENGTH),
  imageId: idSchema.nullable().default(null),
  steps: z.array(defineRequiredText(MAX_REPLY_STEP_LENGTH)).max(MAX_REPLY_STEP_COUNT).default([]),
  /** The proposed name of a routine made from `steps`. */
  routineName: defineText(60).default(''),
  actions: z.array(replyActionSchema).max(6).default([]),
  /** Follow-up messages that the user can send with one press. */
  suggestions: z.array(defineRequiredText(80)).max(6).default([]),
  /** Opaque to the app. The assistant service gets it back in the history, to continue a thread. */
  topic: defineText(200).default(''),
});
export type ChatMessage = z.output<typeof chatMessageSchema>;

const chatMessage = defineEntity({
  schema: chatMessageSchema,
  readableWith: [],
  writableWith: [],
  getSortKey: ({ at }) => toInstantSortKey(at),
  getImageIds: ({ imageId }) => (imageId ? [imageId] : []),
});

export const assistantEntities = { chatMessage };
