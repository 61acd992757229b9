import * as z from 'zod';
import { parsePhoneNumber } from '../crisis/phone-number';
import {
  defineOpenObject,
  defineRequiredText,
  defineText,
  instantSchema,
  localDateSchema,
} from '../fields';
import { defineEntity, toDateTimeSortKey } from './define-entity';

/** What the About me card can show, in the order in which it is shown. */
export const ABOUT_ME_FIELDS = [
  'preferredName',
  'pronouns',
  'commNotes',
  'whatHelps',
  'whatMakesItWorse',
  'sensoryTriggers',
  'calmingStrategies',
  'diagnoses',
  'allergies',
  'contacts',
] as const;
export type AboutMeField = (typeof ABOUT_ME_FIELDS)[number];

/** The six parts of a safety plan, in the order in which a person works through them. */
export const SAFETY_PLAN_FIELDS = [
  'warningSigns',
  'selfHelp',
  'peopleAndPlaces',
  'peopleToAsk',
  'professionals',
  'safeSurroundings',
] as const;
export type SafetyPlanField = (typeof SAFETY_PLAN_FIELDS)[number];

export const CALM_ACTIVITIES = ['breathing', 'grounding', 'timer'] as const;
export type CalmActivity = (typeof CALM_ACTIVITIES)[number];

/** Blank items are dropped, so a text box that was added and left empty is no error. */
const textListSchema = z
  .array(defineText(200))
  .overwrite((items) => items.filter(Boolean))
  .max(30)
  .default([]);

function isBlankOrPhoneNumber(text: string): boolean {
  return text === '' || parsePhoneNumber(text) !== null;
}

const phoneSchema = defineText(40).refine(isBlankOrPhoneNumber, {
  params: { messageKey: 'crisis.invalidPhone' },
});

export const profileSchema = defineOpenObject({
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
  warningSigns: textListSchema,
  selfHelp: textListSchema,
  peopleAndPlaces: textListSchema,
  peopleToAsk: textListSchema,
  professionals: textListSchema,
  safeSurroundings: textListSchema,
  /** The body of a text message to a contact. Blank uses the app's default. */
  helpMessage: defineText(300).default(''),
  /** The card is shown to strangers, so health details and contacts are opt-in. */
  aboutMeFields: z
    .array(z.enum(ABOUT_ME_FIELDS))
    .max(ABOUT_ME_FIELDS.length)
    .default([
      'preferredName',
      'pronouns',
      'commNotes',
      'whatHelps',
      'whatMakesItWorse',
      'sensoryTriggers',
      'calmingStrategies',
    ]),
});
export type Profile = z.output<typeof profileSchema>;

const profile = defineEntity({
  schema: profileSchema,
  readableWith: ['supportDetails'],
  writableWith: [],
});

const crisisContact = defineEntity({
  schema: defineOpenObject({
    name: defineRequiredText(60),
    /** As the user typed it. */
    phone: phoneSchema.min(1),
    order: z.int().min(0),
  }),
  readableWith: ['supportDetails'],
  writableWith: [],
});

const emergencySettings = defineEntity({
  schema: defineOpenObject({
    /** The ISO 3166 code that the user confirmed. Null: their country is not in the table. */
    countryCode: z
      .string()
      .regex(/^[A-Z]{2}$/)
      .nullable(),
    /** Replaces the country's emergency number, unless it is blank. */
    customNumber: phoneSchema.default(''),
    /** The device's time zone when the user confirmed. */
    zone: defineText(64).optional(),
  }),
  // The country is a coarse location, which the support details permission does not cover.
  readableWith: [],
  writableWith: [],
});
export type EmergencySettings = z.output<typeof emergencySettings.schema>;

const calmSession = defineEntity({
  schema: defineOpenObject({
    activity: z.enum(CALM_ACTIVITIES),
    date: localDateSchema,
    startedAt: instantSchema,
    durationSec: z.int().min(0),
    afterRating: z.int().min(1).max(5).nullable(),
  }),
  readableWith: ['emotions'],
  writableWith: [],
  getSortKey: ({ date, startedAt }) => toDateTimeSortKey({ date, at: startedAt }),
});

export const supportEntities = { profile, crisisContact, emergencySettings, calmSession };
