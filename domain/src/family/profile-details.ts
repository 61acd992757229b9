import * as z from 'zod';
import { MAX_DISPLAY_NAME_LENGTH } from '../entities/person';
import { defineRequiredText, languageSchema, pictureSchema } from '../fields';

/** The preferences that a guardian chooses when making a profile. */
export const profileDetailsSchema = z.object({
  displayName: defineRequiredText(MAX_DISPLAY_NAME_LENGTH),
  picture: pictureSchema.nullable(),
  language: languageSchema,
});
export type ProfileDetails = z.output<typeof profileDetailsSchema>;
