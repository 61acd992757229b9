import * as z from 'zod';
import { MAX_DISPLAY_NAME_LENGTH } from '../entities/person';
import {
  defineRequiredText,
  defineText,
  idSchema,
  instantSchema,
  languageSchema,
  timeZoneSchema,
} from '../fields';
import { syncRecordSchema } from '../records/record';
import { defineEndpoints, emptySchema } from './endpoint';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
const passwordSchema = z.string().normalize('NFKC').min(1).max(128);
export const newPasswordSchema = passwordSchema.min(8);

const credentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  deviceName: defineText(80),
});

export const sessionGrantSchema = z.object({
  token: z.string(),
  account: z.object({ id: idSchema, email: z.string() }),
  /** The preferences and zone history, so the first screen is right before the first sync. */
  records: z.array(syncRecordSchema),
  serverTime: instantSchema,
});
export type SessionGrant = z.infer<typeof sessionGrantSchema>;

export const accountErrors = { emailTaken: 409, wrongCredentials: 400 };

export const accountEndpoints = defineEndpoints({
  signUp: {
    path: '/api/accounts/sign-up',
    summary: 'Create an account and start a session',
    isPublic: true,
    input: credentialsSchema.extend({
      password: newPasswordSchema,
      displayName: defineRequiredText(MAX_DISPLAY_NAME_LENGTH),
      language: languageSchema,
      zone: timeZoneSchema,
    }),
    output: sessionGrantSchema,
  },
  signIn: {
    path: '/api/accounts/sign-in',
    summary: 'Start a session',
    isPublic: true,
    input: credentialsSchema,
    output: sessionGrantSchema,
  },
  signOut: {
    path: '/api/accounts/sign-out',
    summary: 'End the current session',
    input: emptySchema,
    output: emptySchema,
  },
});
