import * as z from 'zod';
import {
  defineOpenObject,
  defineRequiredText,
  defineText,
  instantSchema,
  localDateSchema,
} from '../fields';
import { defineEntity, toDateTimeSortKey } from './define-entity';

const textListSchema = z.array(defineRequiredText(200)).max(30).default([]);

const profile = defineEntity({
  schema: defineOpenObject({
    preferredName: defineText(60).default(''),
    pronouns: defineText(40).default(''),
    commNotes: defineText(1000).default(''),
    sensoryTriggers: textListSchema,
    calmingStrategies: textListSchema,
    diagnoses: defineText(1000).default(''),
    allergies: defineText(1000).default(''),
    crisisPlan: textListSchema,
    whatHelps: textListSchema,
    whatMakesItWorse: textListSchema,
  }),
  readableWith: ['supportDetails'],
  writableWith: [],
});

const crisisContact = defineEntity({
  schema: defineOpenObject({
    name: defineRequiredText(60),
    phone: defineRequiredText(40),
    order: z.int().min(0),
  }),
  readableWith: ['supportDetails'],
  writableWith: [],
});

const calmSession = defineEntity({
  schema: defineOpenObject({
    activity: z.enum(['breathing', 'grounding', 'timer']),
    date: localDateSchema,
    startedAt: instantSchema,
    durationSec: z.int().min(0),
    afterRating: z.int().min(1).max(5).nullable(),
  }),
  readableWith: ['emotions'],
  writableWith: [],
  getSortKey: ({ date, startedAt }) => toDateTimeSortKey({ date, at: startedAt }),
});

export const supportEntities = { profile, crisisContact, calmSession };
