import * as z from 'zod';
import { defineText, idSchema, instantSchema } from '../fields';
import {
  emailCodeSchema,
  emailSchema,
  newPasswordSchema,
  passwordSchema,
  sessionGrantSchema,
} from './accounts';
import { defineEndpoints, emptySchema } from './endpoint';

export const MAX_PROFILES_PER_GUARDIAN = 10;
export const HANDOVER_LIFETIME_DAYS = 7;
const MAX_KNOWN_PROFILES = 100;

const ownerInputSchema = z.object({ ownerId: idSchema });
// Children use the guardian's session, so whatever changes who controls a profile takes the password.
const confirmedOwnerSchema = ownerInputSchema.extend({ password: passwordSchema });
const confirmedLinkSchema = z.object({ linkId: idSchema, password: passwordSchema });

export const familyErrors = {
  tooManyProfiles: 409,
  lastGuardian: 409,
};

export const familyEndpoints = defineEndpoints({
  createProfile: {
    path: '/api/family/create-profile',
    summary: 'Register a profile that was made on the device, with the account as its guardian',
    input: z.object({ ownerId: z.uuid() }),
    output: emptySchema,
  },
  listProfiles: {
    path: '/api/family/profiles',
    summary: 'List the profiles that the account manages, and those that it has stopped managing',
    input: z.object({ knownIds: z.array(idSchema).max(MAX_KNOWN_PROFILES) }),
    output: z.object({
      managedIds: z.array(idSchema),
      /** A known id in neither list is newer than the server's data, as after a restore. */
      endedIds: z.array(idSchema),
    }),
  },
  deleteProfile: {
    path: '/api/family/delete-profile',
    summary: 'Delete a managed profile with all of its records, images and links',
    input: confirmedOwnerSchema,
    output: emptySchema,
  },
  addGuardian: {
    path: '/api/family/add-guardian',
    summary: "Make a profile's active caregiver a guardian",
    input: confirmedLinkSchema,
    output: emptySchema,
  },
  removeGuardian: {
    path: '/api/family/remove-guardian',
    summary: "End a guardian's link, unless it is the profile's last",
    input: confirmedLinkSchema,
    output: emptySchema,
  },
  startHandover: {
    path: '/api/family/start-handover',
    summary: 'Email a code with which the person takes over their profile',
    input: confirmedOwnerSchema.extend({ email: emailSchema }),
    output: emptySchema,
  },
  getHandover: {
    path: '/api/family/handover',
    summary: "Read a profile's pending handover",
    input: ownerInputSchema,
    output: z.object({
      handover: z.object({ email: z.string(), expiresAt: instantSchema }).nullable(),
    }),
  },
  cancelHandover: {
    path: '/api/family/cancel-handover',
    summary: "Cancel a profile's pending handover",
    input: ownerInputSchema,
    output: emptySchema,
  },
  requestHandoverCode: {
    path: '/api/family/request-handover-code',
    summary: 'Email a new handover code; the answer is the same for an unknown address',
    isPublic: true,
    input: z.object({ email: emailSchema }),
    output: emptySchema,
  },
  acceptHandover: {
    path: '/api/family/accept-handover',
    summary: 'Turn a profile into an account with an emailed code, and start a session',
    isPublic: true,
    input: z.object({
      email: emailSchema,
      code: emailCodeSchema,
      password: newPasswordSchema,
      deviceName: defineText(80),
    }),
    output: sessionGrantSchema,
  },
  checkPassword: {
    path: '/api/family/check-password',
    summary: "Check the account's password, before a device resets its PIN",
    input: z.object({ password: passwordSchema }),
    output: emptySchema,
  },
});
