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

const emotionEntry = defineEntity({
  schema: defineOpenObject({
    date: localDateSchema,
    at: instantSchema,
    emotion: z.enum([...EMOTIONS, 'notSure']),
    intensity: z.int().min(1).max(5),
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

export const emotionEntities = { emotionEntry };
