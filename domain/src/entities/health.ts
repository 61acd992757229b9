import * as z from 'zod';
import {
  defineOpenObject,
  defineRequiredText,
  defineText,
  getPictureImageIds,
  idSchema,
  instantSchema,
  localDateSchema,
  pictureSchema,
  wallTimeSchema,
  weekdaysSchema,
} from '../fields';
import { defineEntity, defineRevisionEntity, toDateTimeSortKey } from './define-entity';

export const MAX_DOSES_PER_DAY = 8;
export const APPOINTMENT_LIMITS = {
  title: 200,
  place: 300,
  notes: 4000,
  listItem: 200,
  reminderMin: 10_080,
};

export const intervalDaysSchema = z.int().min(2).max(365);

const frequencySchema = z.discriminatedUnion('kind', [
  defineOpenObject({ kind: z.literal('daily') }),
  defineOpenObject({ kind: z.literal('weekdays'), days: weekdaysSchema.min(1) }),
  defineOpenObject({
    kind: z.literal('interval'),
    everyDays: intervalDaysSchema,
    anchorDate: localDateSchema,
  }),
  defineOpenObject({ kind: z.literal('asNeeded') }),
]);

const medication = defineEntity({
  schema: defineOpenObject({
    name: defineRequiredText(80),
    dose: defineText(80),
    instructions: defineText(500).default(''),
    picture: pictureSchema.nullable().default(null),
    frequency: frequencySchema,
    /** `slotId` survives a change of time, so a moved dose keeps its mark. */
    times: z
      .array(defineOpenObject({ slotId: idSchema, time: wallTimeSchema }))
      .max(MAX_DOSES_PER_DAY),
    startDate: localDateSchema.nullable(),
    endDate: localDateSchema.nullable(),
    active: z.boolean(),
    /** A dose that the user left out because a schedule change put it too soon after the last. */
    omittedDoseId: idSchema.nullable().default(null),
  }),
  readableWith: ['health'],
  writableWith: [],
  getImageIds: ({ picture }) => getPictureImageIds(picture),
});

/**
 * A stock count; its id is the medication's id. What remains is derived from the doses taken since
 * `countedAt`, so two devices that mark one dose subtract it once.
 */
const medicationSupply = defineEntity({
  schema: defineOpenObject({
    unitCount: z.number().min(0).max(100_000),
    countedAt: instantSchema,
    unitsPerDose: z.number().min(0.01).max(1000),
    refillThreshold: z.number().min(0).max(100_000),
  }),
  readableWith: ['health'],
  writableWith: [],
});

/** The history of a medication was erased before `firstDate`. Its id is the medication's id. */
const doseHistoryCutoff = defineEntity({
  schema: defineOpenObject({ firstDate: localDateSchema }),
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
    /** When the dose was taken or skipped. The user can correct it. */
    at: instantSchema,
  }),
  readableWith: ['health'],
  writableWith: ['recordDoses'],
  getSortKey: toDateTimeSortKey,
});

/** Its id is the occurrence's id. It is not part of the mark, so it can never overwrite one. */
const doseSnooze = defineEntity({
  schema: defineOpenObject({ medicationId: idSchema, date: localDateSchema, until: instantSchema }),
  readableWith: ['health'],
  writableWith: [],
  getSortKey: ({ date }) => date,
});

const appointment = defineEntity({
  schema: defineOpenObject({
    title: defineRequiredText(APPOINTMENT_LIMITS.title),
    date: localDateSchema,
    /** Null for an all-day appointment. */
    start: instantSchema.nullable(),
    durationMin: z.int().min(1).nullable().default(null),
    place: defineText(APPOINTMENT_LIMITS.place),
    notes: defineText(APPOINTMENT_LIMITS.notes),
    reminderMin: z.int().min(0).max(APPOINTMENT_LIMITS.reminderMin).nullable(),
    steps: z.array(defineRequiredText(APPOINTMENT_LIMITS.listItem)).max(30).default([]),
    questions: z.array(defineRequiredText(APPOINTMENT_LIMITS.listItem)).max(30).default([]),
    onlyMe: z.boolean().default(false),
    /** Shared by the occurrences of one imported calendar event. */
    seriesId: idSchema.nullable().default(null),
    /** While it matches `notes`, the user has not edited them, and an import may replace them. */
    importedNotesHash: idSchema.nullable().default(null),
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
  medicationSupply,
  doseHistoryCutoff,
  doseRecord,
  doseSnooze,
  appointment,
  dailyLog,
};
