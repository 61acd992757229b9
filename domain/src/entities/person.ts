import * as z from 'zod';
import { DAY_MS } from '../time/clock';
import {
  defineOpenObject,
  defineText,
  getPictureImageIds,
  idSchema,
  instantSchema,
  languageSchema,
  pictureSchema,
  timeZoneSchema,
} from '../fields';
import { defineEntity } from './define-entity';

export const THEME_CHOICES = ['system', 'light', 'dark', 'lowColor'] as const;
export const COMMUNICATION_STYLES = ['speak', 'type', 'cards'] as const;
export const DAY_STRUCTURES = ['wholeDay', 'nowAndNext', 'oneAtATime'] as const;
export const HIDEABLE_FEATURES = ['assistant', 'health', 'emotions', 'insights'] as const;
export const MAX_DISPLAY_NAME_LENGTH = 60;

export const preferences = defineEntity({
  schema: defineOpenObject({
    displayName: defineText(MAX_DISPLAY_NAME_LENGTH).default(''),
    picture: pictureSchema.nullable().default(null),
    role: z.enum(['recipient', 'caregiver']).default('recipient'),
    setupComplete: z.boolean().default(false),
    language: languageSchema,
    theme: z.enum(THEME_CHOICES).default('system'),
    textScale: z.number().min(1).max(2).default(1),
    reduceMotion: z.boolean().default(false),
    sound: z.boolean().default(true),
    haptics: z.boolean().default(true),
    commStyle: z.enum(COMMUNICATION_STYLES).default('type'),
    dayStructure: z.enum(DAY_STRUCTURES).default('wholeDay'),
    hiddenFeatures: z.array(z.enum(HIDEABLE_FEATURES)).max(HIDEABLE_FEATURES.length).default([]),
    showPercentages: z.boolean().default(true),
    voiceId: idSchema.nullable().default(null),
    pushOn: z.boolean().default(true),
    emailOn: z.boolean().default(true),
    alertsOn: z.boolean().default(true),
    medicationNamesInReminders: z.boolean().default(false),
    remindAtRoutineStartOnly: z.boolean().default(false),
  }),
  readableWith: [],
  writableWith: [],
  getImageIds: ({ picture }) => getPictureImageIds(picture),
});
export type Preferences = z.output<typeof preferences.schema>;

export const MAX_TRANSIT_MS = DAY_MS;

/** The owner's schedule follows `zone` from the instant `from`. */
export const zoneChange = defineEntity({
  schema: defineOpenObject({
    zone: timeZoneSchema,
    from: instantSchema,
    /** How long before `from` the device was last online in the previous zone. */
    transitMs: z.int().min(0).max(MAX_TRANSIT_MS).optional(),
  }),
  // Every dated view shows the owner's days, so each of these permissions needs the zone.
  readableWith: ['routinesView', 'health', 'emotions', 'activity', 'location'],
  writableWith: [],
});
export type ZoneChange = z.output<typeof zoneChange.schema>;
