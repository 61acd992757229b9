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

const routine = defineEntity({
  schema: defineOpenObject({
    name: defineRequiredText(60),
    /** Empty for a plan that starts on demand. */
    days: weekdaysSchema,
    active: z.boolean(),
  }),
  readableWith: ['routinesView'],
  writableWith: ['routinesEdit'],
});

const routineStep = defineEntity({
  schema: defineOpenObject({
    routineId: idSchema,
    order: z.int().min(0),
    title: defineRequiredText(80),
    /** Null for an untimed step, which is never missed. */
    time: wallTimeSchema.nullable(),
    durationMin: z.int().min(1).max(240),
    picture: pictureSchema.nullable(),
    reminder: z.boolean(),
    essential: z.boolean(),
  }),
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

export const routineEntities = {
  routine,
  routineRevision: defineRevisionEntity(routine),
  routineStep,
  routineStepRevision: defineRevisionEntity(routineStep),
  stepCompletion,
};
