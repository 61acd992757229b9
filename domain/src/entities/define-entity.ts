import type * as z from 'zod';
import type { Permission } from '../access/permissions';
import { defineOpenObject, idSchema, instantSchema } from '../fields';

/** The id of the only record of an entity that each person has once, such as the profile. */
export const SINGLETON_ID = 'self';

export interface EntityDefinition<Data> {
  schema: z.ZodType<Data>;
  /** A caregiver needs one of these to read it. Empty: only the owner and guardians. */
  readableWith: readonly Permission[];
  /** A caregiver needs one of these to write it. Empty: only the owner and guardians. */
  writableWith: readonly Permission[];
  /** The key of range reads; starts with `YYYY-MM-DD`. Required if the entity grows with time. */
  getSortKey?(data: Data): string;
  /** True for a record marked "Only me", which no permission reveals. */
  isOwnerOnly?(data: Data): boolean;
  getImageIds?(data: Data): string[];
}

export function defineEntity<Schema extends z.ZodType<object>>(
  definition: EntityDefinition<z.output<Schema>> & { schema: Schema },
) {
  return definition;
}

export function toInstantSortKey(instant: number): string {
  return new Date(instant).toISOString();
}

/** Sorts by the owner's local date, then by instant. */
export function toDateTimeSortKey({ date, at }: { date: string; at: number }): string {
  return `${date} ${toInstantSortKey(at)}`;
}

/** One edit of a record. `before` is null for a creation, and `after` for a deletion. */
export interface Revision<Data> {
  recordId: string;
  at: number;
  before: Data | null;
  after: Data | null;
}

/** Declares the append-only edit history of `source`. The write path adds its records. */
export function defineRevisionEntity<Data>(
  source: EntityDefinition<Data>,
): EntityDefinition<Revision<Data>> {
  return {
    schema: defineOpenObject({
      recordId: idSchema,
      at: instantSchema,
      before: source.schema.nullable(),
      after: source.schema.nullable(),
    }),
    readableWith: source.readableWith,
    writableWith: [],
    getSortKey: ({ at }) => toInstantSortKey(at),
    getImageIds: ({ before, after }) =>
      [before, after].flatMap((data) => (data ? (source.getImageIds?.(data) ?? []) : [])),
  };
}
