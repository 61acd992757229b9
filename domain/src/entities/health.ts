import * as z from 'zod';
import {
  defineOpenObject,
  defineRequiredText,
  defineText,
  idSchema,
  instantSchema,
  localDateSchema,
  wallTimeSchema,
  weekdaysSchema,
} from '../fields';
import { defineEntity, defineRevisionEntity, toDateTimeSortKey } from './define-entity';

const frequencySchema = z.discriminatedUnion('kind', [
  defineOpenObject({ kind: z.literal('daily') }),
  defineOpenObject({ kind: z.literal('weekdays'), days: weekdaysSchema.min(1) }),
  defineOpenObject({
    kind: z.literal('interval'),
    everyDays: z.int().min(2).max(365),
    anchorDate: localDateSchema,
  }),
  defineOpenObject({ kind: z.literal('asNeeded') }),
]);

const medication = defineEntity({
  schema: defineOpenObject({
    name: defineRequiredText(80),
    dose: defineText(80),
    frequency: frequencySchema,
    /** `slotId` survives a change of time, so a moved dose keeps its mark. */
    times: z.array(defineOpenObject({ slotId: idSchema, time: wallTimeSchema })).max(8),
    startDate: localDateSchema.nullable(),
    endDate: localDateSchema.nullable(),
    active: z.boolean(),
  }),
  readableWith: ['health'],
  writableWith: [],
});

/** The mark of one dose. For a scheduled dose, its id is the occurrence's id. */
const doseRecord = defineEntity({
  schema: defineOpenObject({
    medicationId: idSchema,
    /** Null for an as-needed dose. */
    slotId: idSchema.nullable(),
    date: localDateSchema,
    status: z.enum(['taken', 'skipped']),
    at: instantSchema,
  }),
  readableWith: ['health'],
  writableWith: ['recordDoses'],
  getSortKey: ({ date }) => date,
});

const appointment = defineEntity({
  schema: defineOpenObject({
    title: defineRequiredText(200),
    date: localDateSchema,
    /** Null for an all-day appointment. */
    start: instantSchema.nullable(),
    place: defineText(300),
    notes: defineText(4000),
    reminderMin: z.int().min(0).max(10_080).nullable(),
    steps: z.array(defineRequiredText(200)).max(30).default([]),
    questions: z.array(defineRequiredText(200)).max(30).default([]),
    onlyMe: z.boolean().default(false),
  }),
  readableWith: ['health'],
  writableWith: [],
  getSortKey: ({ date, start }) => toDateTimeSortKey({ date, at: start ?? 0 }),
  isOwnerOnly: ({ onlyMe }) => onlyMe,
});

const dailyLog = defineEntity({
  schema: defineOpenObject({
    date: localDateSchema,
    at: instantSchema,
    text: defineRequiredText(2000),
    tags: z.array(defineRequiredText(40)).max(20),
    onlyMe: z.boolean(),
  }),
  readableWith: ['health'],
  writableWith: [],
  getSortKey: toDateTimeSortKey,
  isOwnerOnly: ({ onlyMe }) => onlyMe,
});

export const healthEntities = {
  medication,
  medicationRevision: defineRevisionEntity(medication),
  doseRecord,
  appointment,
  dailyLog,
};
