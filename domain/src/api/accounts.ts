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
export const passwordSchema = z.string().normalize('NFKC').min(1).max(128);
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

export const EMAIL_CODE_LENGTH = 8;
/** People type or paste the code with its spaces or dashes. */
export const emailCodeSchema = z
  .string()
  .max(40)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .min(1);

export const serverDataSchema = z.record(z.string(), z.array(z.record(z.string(), z.unknown())));

/** An encrypted copy of the account's password hash and session ids. Only the server can read it. */
const credentialReceiptSchema = z.string().max(16_384);

export const accountErrors = {
  emailTaken: 409,
  wrongCredentials: 400,
  wrongPassword: 400,
  commonPassword: 400,
  wrongEmailCode: 400,
  soleGuardian: 409,
  accountDeleted: 410,
};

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
  getAccount: {
    path: '/api/accounts/get',
    summary: 'Read the address status and the signed-in devices',
    input: emptySchema,
    output: z.object({
      isEmailVerified: z.boolean(),
      sessions: z.array(
        z.object({
          id: idSchema,
          deviceName: z.string(),
          lastSeenAt: instantSchema,
          isCurrent: z.boolean(),
        }),
      ),
    }),
  },
  endSession: {
    path: '/api/accounts/end-session',
    summary: "End one of the account's sessions",
    input: z.object({ sessionId: idSchema }),
    output: emptySchema,
  },
  requestEmailVerification: {
    path: '/api/accounts/request-email-verification',
    summary: 'Email a code that verifies the address',
    input: emptySchema,
    output: emptySchema,
  },
  verifyEmail: {
    path: '/api/accounts/verify-email',
    summary: 'Verify the address with an emailed code',
    input: z.object({ code: emailCodeSchema }),
    output: emptySchema,
  },
  requestPasswordReset: {
    path: '/api/accounts/request-password-reset',
    summary: 'Email a reset code; the answer is the same for an unknown address',
    isPublic: true,
    input: z.object({ email: emailSchema }),
    output: emptySchema,
  },
  resetPassword: {
    path: '/api/accounts/reset-password',
    summary: 'Set a password with an emailed code, end every session and start a new one',
    isPublic: true,
    input: credentialsSchema.extend({ password: newPasswordSchema, code: emailCodeSchema }),
    output: sessionGrantSchema,
  },
  changePassword: {
    path: '/api/accounts/change-password',
    summary: 'Change the password and end every other session',
    input: z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema }),
    output: emptySchema,
  },
  renewCredentialReceipt: {
    path: '/api/accounts/renew-receipt',
    summary: "Apply the device's credential receipt, and issue a current one",
    input: z.object({ receipt: credentialReceiptSchema.nullable() }),
    output: z.object({ receipt: credentialReceiptSchema }),
  },
  applyCredentialReceipt: {
    path: '/api/accounts/apply-receipt',
    summary: 'Repeat the password change and sign-outs that a restored backup lacks',
    isPublic: true,
    input: z.object({ receipt: credentialReceiptSchema }),
    output: emptySchema,
  },
  exportServerData: {
    path: '/api/accounts/export',
    summary: 'Read the rows about the account and its managed profiles that only the server holds',
    input: emptySchema,
    output: serverDataSchema,
  },
  deleteAccount: {
    path: '/api/accounts/delete',
    summary: 'Delete the account with all of its records, images and links',
    input: z.object({ password: passwordSchema }),
    output: emptySchema,
  },
});
