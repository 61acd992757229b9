import * as z from 'zod';
import { instantSchema } from '../fields';

// A request that timed out can still arrive. A write that the server stamps on arrival would then
// undo every change made in between, so it carries a condition. Only a waiting client renews that.

export const writeConditionFields = {
  /** The write is skipped if its target has a later `updatedAt`. Omitted: it always applies. */
  ifUnmodifiedSince: instantSchema.optional(),
};

export const writeOutcomeSchema = z.object({
  /** Set if the write was skipped: the `updatedAt` of its target. */
  modifiedAt: instantSchema.optional(),
});
export type WriteOutcome = z.infer<typeof writeOutcomeSchema>;
