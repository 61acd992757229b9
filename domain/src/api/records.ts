import * as z from 'zod';
import { entityNameSchema } from '../entities/registry';
import { idSchema, instantSchema } from '../fields';
import { recordRangeSchema } from '../records/range';
import { recordDataSchema, syncRecordSchema } from '../records/record';
import { recordGroupSchema } from '../records/record-group';
import { writeConditionFields, writeOutcomeSchema } from './conditional-write';
import { defineEndpoints } from './endpoint';

export const MAX_CHANGES_PER_REQUEST = 1000;
/** A pulled page advances the cursor by this many versions, or by a multiple if they have gaps. */
export const PAGE_VERSION_SPAN = 2000;
/** Limits on serialized JSON, in UTF-16 code units. One unit is at most three bytes of UTF-8. */
export const MAX_RECORD_LENGTH = 128 * 1024;
export const MAX_CHANGES_LENGTH = 1024 * 1024;
const RECORDS_BODY_LIMIT_BYTES = 4 * MAX_CHANGES_LENGTH;

/**
 * `version` is how far the device has pulled. `checkpoint` names the last write batch that the
 * server had then; a server that has no such checkpoint has been restored from an older backup.
 */
export const syncCursorSchema = z.object({ version: z.int().min(0), checkpoint: idSchema });
export type SyncCursor = z.infer<typeof syncCursorSchema>;

export function isSameCursor(first: SyncCursor, second: SyncCursor | null): boolean {
  return first.checkpoint === second?.checkpoint && first.version === second.version;
}

export const recordPageSchema = z.object({
  recordGroups: z.array(recordGroupSchema),
  cursor: syncCursorSchema,
});
export type RecordPage = z.infer<typeof recordPageSchema>;

const rejectionReasonSchema = z.enum(['invalid', 'tooLarge', 'unknownEntity']);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

const recordKeySchema = syncRecordSchema.pick({ entity: true, id: true });

const syncOutputSchema = recordPageSchema.extend({
  /** Changes that can never succeed. */
  rejected: z.array(recordKeySchema.extend({ reason: rejectionReasonSchema })),
  /** Changes stamped in the future, each with the stamp to send it again with. */
  restamped: z.array(recordKeySchema.extend({ updatedAt: instantSchema })),
  /** Changes to records that the device had yet to pull. It sends them again after the pull. */
  deferred: z.array(recordKeySchema),
  latestVersion: z.int(),
  /** The device must upload every record again; the pull restarts from the first version. */
  wasRestored: z.boolean(),
  serverTime: instantSchema,
});
export type SyncOutput = z.infer<typeof syncOutputSchema>;

/** Names whose data is read. With `viewAs`, the owner reads with that caregiver's access. */
export const subjectInputSchema = z.object({ ownerId: idSchema, viewAs: idSchema.optional() });
export type SubjectInput = z.infer<typeof subjectInputSchema>;

export const recordEndpoints = defineEndpoints({
  syncRecords: {
    path: '/api/records/sync',
    summary: "Push an owner's changes and pull the next page of records",
    bodyLimitBytes: RECORDS_BODY_LIMIT_BYTES,
    input: z.object({
      ownerId: idSchema,
      cursor: syncCursorSchema.nullable(),
      changes: z.array(syncRecordSchema).max(MAX_CHANGES_PER_REQUEST),
    }),
    output: syncOutputSchema,
  },
  readRecords: {
    path: '/api/records/read',
    summary: "Read a linked person's records; null if they are not shared",
    input: subjectInputSchema.extend({
      entity: entityNameSchema,
      range: recordRangeSchema,
      id: idSchema.optional(),
    }),
    output: z.object({ records: z.array(syncRecordSchema).nullable() }),
  },
  writeRecords: {
    path: '/api/records/write',
    summary: "Edit a linked person's records, all or none",
    bodyLimitBytes: RECORDS_BODY_LIMIT_BYTES,
    input: z.object({
      ownerId: idSchema,
      edits: z
        .array(z.object({ entity: entityNameSchema, id: idSchema, data: recordDataSchema }))
        .max(MAX_CHANGES_PER_REQUEST),
      /** The latest `updatedAt` that the user saw. Replacing a later dose mark records a conflict. */
      seenUntil: instantSchema.optional(),
      ...writeConditionFields,
    }),
    output: writeOutcomeSchema,
  },
});
