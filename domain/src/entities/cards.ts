import * as z from 'zod';
import {
  defineOpenObject,
  defineRequiredText,
  defineText,
  getPictureImageIds,
  idSchema,
  pictureSchema,
} from '../fields';
import { defineEntity } from './define-entity';

export const MAX_CARD_TEXT_LENGTH = 120;
export const MAX_SPOKEN_TEXT_LENGTH = 1000;
export const MAX_GROUP_NAME_LENGTH = 60;

const card = defineEntity({
  schema: defineOpenObject({
    text: defineRequiredText(MAX_CARD_TEXT_LENGTH),
    /** Read aloud in place of `text`, unless it is empty. */
    spokenText: defineText(MAX_SPOKEN_TEXT_LENGTH).default(''),
    /** A name from `CARD_COLORS`, or `#rrggbb` for an imported card. */
    color: z.string().max(20),
    picture: pictureSchema.nullable(),
    /** Null for the main group. */
    groupId: idSchema.nullable(),
    order: z.int(),
    /** A tap opens this group instead of showing the card. */
    linkedGroupId: idSchema.nullable().default(null),
    /** Shown only in edit mode. */
    isHidden: z.boolean().default(false),
    /** A starter card keeps following the app's language until its text is edited. */
    usesStarterText: z.boolean().default(false),
  }),
  readableWith: [],
  writableWith: [],
  getImageIds: ({ picture }) => getPictureImageIds(picture),
});

const cardGroup = defineEntity({
  schema: defineOpenObject({ name: defineRequiredText(MAX_GROUP_NAME_LENGTH), order: z.int() }),
  readableWith: [],
  writableWith: [],
});

/** A starter card exists without a record, so its deletion needs one. It has the card's id. */
const deletedStarterCard = defineEntity({
  schema: defineOpenObject({ cardId: idSchema }),
  readableWith: [],
  writableWith: [],
});

const cardSettings = defineEntity({
  schema: defineOpenObject({
    speaksOnTap: z.boolean().default(true),
    /** What quiet mode tells a bystander. Empty: the default text, in the user's language. */
    explanation: defineText(500).default(''),
    quietMinutes: z.int().min(1).max(480).default(30),
  }),
  readableWith: [],
  writableWith: [],
});

export const cardEntities = { card, cardGroup, deletedStarterCard, cardSettings };
