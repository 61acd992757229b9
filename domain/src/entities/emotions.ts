import * as z from 'zod';
import {
  defineOpenObject,
  defineRequiredText,
  defineText,
  instantSchema,
  localDateSchema,
} from '../fields';
import { defineEntity, toDateTimeSortKey } from './define-entity';

export const EMOTIONS = [
  'calm',
  'happy',
  'excited',
  'tired',
  'sad',
  'anxious',
  'angry',
  'overwhelmed',
] as const;
/** "Not sure" is as valid an answer as the eight emotions. */
export const EMOTION_ANSWERS = [...EMOTIONS, 'notSure'] as const;
export type EmotionAnswer = (typeof EMOTION_ANSWERS)[number];

export const INTENSITIES = [1, 2, 3, 4, 5] as const;
export type Intensity = (typeof INTENSITIES)[number];

export const BODY_SIGNALS = [
  'noise',
  'light',
  'hunger',
  'thirst',
  'toilet',
  'pain',
  'tiredness',
] as const;
export type BodySignal = (typeof BODY_SIGNALS)[number];

const emotionEntry = defineEntity({
  schema: defineOpenObject({
    date: localDateSchema,
    at: instantSchema,
    emotion: z.enum(EMOTION_ANSWERS),
    /** Null for "Not sure". */
    intensity: z.literal(INTENSITIES).nullable(),
    /** The answers to the body and senses check that follows "Not sure". */
    bodySignals: z.array(z.enum(BODY_SIGNALS)).max(BODY_SIGNALS.length).default([]),
    trigger: defineText(80),
    behaviors: z.array(defineRequiredText(40)).max(20),
    note: defineText(2000),
    onlyMe: z.boolean(),
  }),
  readableWith: ['emotions'],
  writableWith: [],
  getSortKey: toDateTimeSortKey,
  isOwnerOnly: ({ onlyMe }) => onlyMe,
});
export type EmotionEntry = z.output<typeof emotionEntry.schema>;

/**
 * How often the app was opened on one date. Each device has its own record, so none overwrites
 * another's count. No caregiver reads it, because its stamp reveals the time of the last visit:
 * they get daily totals from `readActivityDays`.
 */
const appUse = defineEntity({
  schema: defineOpenObject({ date: localDateSchema, visitCount: z.int().min(1) }),
  readableWith: [],
  writableWith: [],
  getSortKey: ({ date }) => date,
});

export const emotionEntities = { emotionEntry, appUse };
