import * as z from 'zod';
import {
  defineOpenObject,
  defineRequiredText,
  getPictureImageIds,
  idSchema,
  instantSchema,
  localDateSchema,
  pictureSchema,
  wallTimeSchema,
  weekdaysSchema,
} from '../fields';
import { defineEntity, defineRevisionEntity } from './define-entity';

const MAX_STEP_TITLE_LENGTH = 80;
export const MAX_DELAY_MIN = 24 * 60;

const routine = defineEntity({
  schema: defineOpenObject({
    name: defineRequiredText(60),
    /** Empty for a plan that starts on demand. */
    days: weekdaysSchema,
    active: z.boolean(),
    /** Step by step gives a gentle notice shortly before each change of activity. */
    changeNotice: z.boolean().default(false),
    /** Step by step says each step as it appears, for someone who does not read. */
    readAloud: z.boolean().default(false),
  }),
  readableWith: ['routinesView'],
  writableWith: ['routinesEdit'],
});

/** What a routine's step and a one-off task have in common. */
export const activitySchema = z.object({
  title: defineRequiredText(MAX_STEP_TITLE_LENGTH),
  /** Null for an untimed activity, which is never missed. */
  time: wallTimeSchema.nullable(),
  durationMin: z.int().min(1).max(240),
  picture: pictureSchema.nullable(),
  reminder: z.boolean(),
  /** Kept on a low-energy day. */
  essential: z.boolean(),
});
export type Activity = z.output<typeof activitySchema>;

const routineStep = defineEntity({
  schema: defineOpenObject({ routineId: idSchema, order: z.int().min(0), ...activitySchema.shape }),
  readableWith: ['routinesView'],
  writableWith: ['routinesEdit'],
  getImageIds: ({ picture }) => getPictureImageIds(picture),
});

/** The mark of one step on one date. Its id is the occurrence's id. */
const stepCompletion = defineEntity({
  schema: defineOpenObject({
    stepId: idSchema,
    date: localDateSchema,
    status: z.enum(['done', 'skipped']),
    at: instantSchema,
  }),
  readableWith: ['routinesView'],
  writableWith: [],
  getSortKey: ({ date }) => date,
});

/** A single activity on one date. Its mark is a `stepCompletion` whose `stepId` is its id. */
const oneOffTask = defineEntity({
  schema: defineOpenObject({
    ...activitySchema.shape,
    date: localDateSchema,
    /** When its date and time were set. A task planned after its time is never missed. */
    plannedAt: instantSchema,
  }),
  readableWith: ['routinesView'],
  writableWith: [],
  getSortKey: ({ date }) => date,
  getImageIds: ({ picture }) => getPictureImageIds(picture),
});

/** "Running late" and "Not today" for one routine on one date. Its id derives from those two. */
const routineAdjustment = defineEntity({
  schema: defineOpenObject({
    routineId: idSchema,
    date: localDateSchema,
    isResting: z.boolean().default(false),
    delays: z
      .array(defineOpenObject({ at: instantSchema, delayMin: z.int().min(1).max(MAX_DELAY_MIN) }))
      .default([]),
  }),
  readableWith: ['routinesView'],
  writableWith: [],
  getSortKey: ({ date }) => date,
});

/** A date that keeps only its essential steps. Its id is the date. */
const lowEnergyDay = defineEntity({
  schema: defineOpenObject({ date: localDateSchema }),
  readableWith: ['routinesView'],
  writableWith: [],
  getSortKey: ({ date }) => date,
});

/** A singleton. Without it, the days whose marks were erased would be computed as missed. */
const routineHistoryStart = defineEntity({
  schema: defineOpenObject({ date: localDateSchema }),
  readableWith: ['routinesView'],
  writableWith: [],
});

/** A singleton: the owner has seen the changes that other people made up to `reviewedUntil`. */
const routineChangeReview = defineEntity({
  schema: defineOpenObject({ reviewedUntil: instantSchema }),
  readableWith: [],
  writableWith: [],
});

export const routineEntities = {
  routine,
  routineRevision: defineRevisionEntity(routine),
  routineStep,
  routineStepRevision: defineRevisionEntity(routineStep),
  stepCompletion,
  oneOffTask,
  routineAdjustment,
  lowEnergyDay,
  routineHistoryStart,
  routineChangeReview,
};
