import * as z from 'zod';
import { getEntity, type EntityName } from '../entities/registry';
import { idSchema } from '../fields';
import { addDays, type Period } from '../time/local-date';

const sortKeyBoundSchema = z.string().regex(/^[\dTZ :.-]{1,80}$/);

/** Selects records by sort key: `from` is inclusive and `before` is exclusive. */
export const recordRangeSchema = z.object({
  from: sortKeyBoundSchema.optional(),
  before: sortKeyBoundSchema.optional(),
  order: z.enum(['asc', 'desc']).optional(),
  limit: z.int().min(1).optional(),
  /**
   * Lets a reader skip records whose `field` is null, or differs from `value`. A reader may still
   * return some of them, so the caller must filter too.
   */
  filterHint: z.object({ field: idSchema, value: idSchema.optional() }).optional(),
});
export type RecordRange = z.infer<typeof recordRangeSchema>;

export function toRecordRange({ firstDate, lastDate }: Period): RecordRange {
  return { from: firstDate, before: addDays(lastDate, 1) };
}

/** Sorts before every live record, so range reads skip tombstones by index. */
const TOMBSTONE_SORT_KEY = '';
export const MIN_LIVE_SORT_KEY = '0';
/** Sorts after every date, so undated records are part of any "since" read. */
const UNDATED_SORT_KEY = '9999';

export function computeSortKey(entity: EntityName, data: object | null): string {
  if (!data) return TOMBSTONE_SORT_KEY;
  return getEntity(entity).getSortKey?.(data) ?? UNDATED_SORT_KEY;
}
