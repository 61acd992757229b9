import * as z from 'zod';
import { PERMISSIONS, permissionSchema } from '../access/permissions';
import { inviteCodeSchema } from '../circle/invite-code';
import { VIEW_TOPICS } from '../circle/view-topics';
import { MAX_DISPLAY_NAME_LENGTH } from '../entities/person';
import { defineText, idSchema, instantSchema, timeZoneSchema } from '../fields';
import { writeConditionFields, writeOutcomeSchema } from './conditional-write';
import { defineEndpoints, emptySchema } from './endpoint';
import { subjectInputSchema } from './records';

const MAX_KNOWN_LINKS = 4000;
const KNOWN_LINKS_BODY_LIMIT_BYTES = 1024 * 1024;

const ownerInputSchema = z.object({ ownerId: idSchema });
const linkInputSchema = z.object({ linkId: idSchema });
const permissionsSchema = z.array(permissionSchema).max(PERMISSIONS.length);
const inviteSchema = z.object({ code: z.string(), expiresAt: instantSchema });

/** Names nobody, so a caregiver's device may store it. */
const linkStateSchema = z.object({
  id: idSchema,
  status: z.enum(['pending', 'active', 'revoked']),
  permissions: permissionsSchema,
  updatedAt: instantSchema,
  /** Issued by the server for a revoked link. It replaces the password that removes a guardian. */
  revocationProof: idSchema.optional(),
});
export type LinkState = z.infer<typeof linkStateSchema>;

const caregiverLinkSchema = linkStateSchema.extend({
  recipientId: idSchema,
  caregiverId: idSchema,
  name: z.string(),
  /** Empty once the link is revoked. */
  email: z.string(),
  isEmailVerified: z.boolean(),
  isGuardian: z.boolean(),
});
/** A link as its recipient sees it. */
export type CaregiverLink = z.infer<typeof caregiverLinkSchema>;

const linkedPersonSchema = z.object({
  id: idSchema,
  linkId: idSchema,
  /** The name to show: `nickname` or else `displayName`, with an id suffix if `isNameDuplicate`. */
  name: z.string(),
  displayName: z.string(),
  /** The account's own name for the person. Empty if there is none. */
  nickname: z.string(),
  isNameDuplicate: z.boolean(),
  permissions: permissionsSchema,
  isGuardian: z.boolean(),
  /** Null unless the person shares something that changes from day to day. */
  lastSyncAt: instantSchema.nullable(),
});
/** A recipient as an active caregiver sees them. */
export type LinkedPerson = z.infer<typeof linkedPersonSchema>;

export const circleErrors = {
  inviteInvalid: 400,
  inviteExpired: 410,
  inviteOwn: 400,
  alreadyLinked: 409,
};

export const circleEndpoints = defineEndpoints({
  createInvite: {
    path: '/api/circle/create-invite',
    summary: "Create an invite code, which ends the owner's previous one",
    input: ownerInputSchema,
    output: inviteSchema,
  },
  getInvite: {
    path: '/api/circle/invite',
    summary: "Read the owner's valid invite code",
    input: ownerInputSchema,
    output: z.object({ invite: inviteSchema.nullable() }),
  },
  cancelInvite: {
    path: '/api/circle/cancel-invite',
    summary: "End the owner's valid invite code",
    input: ownerInputSchema,
    output: emptySchema,
  },
  requestLink: {
    path: '/api/circle/request',
    summary: 'Spend an invite code to create a pending link',
    input: z.object({ code: inviteCodeSchema }),
    output: linkInputSchema,
  },
  acceptLink: {
    path: '/api/circle/accept',
    summary: 'Activate a pending link with the chosen permissions',
    input: linkInputSchema.extend({ permissions: permissionsSchema }),
    output: emptySchema,
  },
  grantPermissions: {
    path: '/api/circle/grant',
    summary: 'Add permissions to an active link',
    input: linkInputSchema.extend({ permissions: permissionsSchema, ...writeConditionFields }),
    output: writeOutcomeSchema,
  },
  revokePermission: {
    path: '/api/circle/revoke',
    summary: 'Remove a permission, unless it was granted again after decidedAt',
    input: linkInputSchema.extend({ permission: permissionSchema, decidedAt: instantSchema }),
    output: emptySchema,
  },
  revokeLink: {
    path: '/api/circle/unlink',
    summary: 'Decline, withdraw or end a link, from either side',
    input: linkInputSchema,
    output: emptySchema,
  },
  syncLinks: {
    path: '/api/circle/sync',
    summary: 'Apply the revocations that a device knows of, and list the current links',
    bodyLimitBytes: KNOWN_LINKS_BODY_LIMIT_BYTES,
    input: z.object({ knownLinks: z.array(linkStateSchema).max(MAX_KNOWN_LINKS) }),
    output: z.object({
      /** The links to the account and to each profile that it manages. */
      caregiverLinks: z.array(caregiverLinkSchema),
      /** The links in which the account is the caregiver. */
      recipientLinks: z.array(linkStateSchema),
    }),
  },
  listLinkViews: {
    path: '/api/circle/views',
    summary: "Read when a link's caregiver last looked at each topic",
    input: linkInputSchema,
    output: z.object({
      views: z.array(z.object({ topic: z.enum(VIEW_TOPICS), viewedAt: instantSchema })),
    }),
  },
  listLinkedPeople: {
    path: '/api/circle/people',
    summary: 'List the people whom the account supports, and its pending requests',
    input: emptySchema,
    output: z.object({
      people: z.array(linkedPersonSchema),
      requests: z.array(linkInputSchema.extend({ createdAt: instantSchema })),
    }),
  },
  listUnmarkedDoses: {
    path: '/api/circle/unmarked-doses',
    summary: 'Read the latest unmarked dose time of each person whose doses the account may mark',
    input: emptySchema,
    output: z.object({
      people: z.array(
        z.object({
          ownerId: idSchema,
          dose: z.object({ dueAt: instantSchema, zone: timeZoneSchema }).nullable(),
        }),
      ),
    }),
  },
  setNickname: {
    path: '/api/circle/nickname',
    summary: "Set the account's own name for a supported person; an empty nickname removes it",
    input: ownerInputSchema.extend({ nickname: defineText(MAX_DISPLAY_NAME_LENGTH) }),
    output: emptySchema,
  },
  getLinkedPerson: {
    path: '/api/circle/person',
    summary: 'Read a supported person; null without an active link',
    input: subjectInputSchema,
    output: z.object({
      person: linkedPersonSchema.nullable(),
      /** The caregivers who can write records that the reader may see. */
      authors: z.array(z.object({ id: idSchema, name: z.string() })),
    }),
  },
});
