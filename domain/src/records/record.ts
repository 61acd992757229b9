import * as z from 'zod';
import { getEntity, isEntityName, type EntityData, type EntityName } from '../entities/registry';
import { idSchema, instantSchema } from '../fields';

export const MAX_SORT_KEY_LENGTH = 80;

export function isRecordData(data: unknown): data is object | null {
  return typeof data === 'object' && !Array.isArray(data);
}

export const recordDataSchema = z.custom<object>(isRecordData).nullable();

/**
 * A record as it is stored and synced. `data` is null for a tombstone. `entity` may be one that
 * only a newer version defines, and `data` is validated on its own, so one bad record blocks none.
 */
export const syncRecordSchema = z.object({
  entity: idSchema,
  id: idSchema,
  data: recordDataSchema,
  updatedAt: instantSchema,
  updatedBy: idSchema,
  deviceId: idSchema,
  sortKey: z.string().max(MAX_SORT_KEY_LENGTH),
});
export type SyncRecord = z.infer<typeof syncRecordSchema>;

export type RecordKey = Pick<SyncRecord, 'entity' | 'id'>;
type Stamp = Pick<SyncRecord, 'updatedAt' | 'deviceId'>;

/** A live record as features read it. */
export type RecordOf<Name extends EntityName> = EntityData<Name> &
  Pick<SyncRecord, 'id' | 'updatedAt' | 'updatedBy'>;

export function formatRecordKey({ entity, id }: RecordKey): string {
  return `${entity}/${id}`;
}

export function indexRecords<Row extends RecordKey>(records: readonly Row[]): Map<string, Row> {
  return new Map(records.map((record) => [formatRecordKey(record), record]));
}

/** The last edit wins; the device id breaks ties. */
export function isNewerStamp(candidate: Stamp, current: Stamp | undefined): boolean {
  if (!current) return true;
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  return candidate.deviceId > current.deviceId;
}

/** Null for a tombstone, an unknown entity, or data that fails the entity's schema. */
export function parseRecord<Name extends EntityName>(record: SyncRecord): RecordOf<Name> | null {
  if (!record.data || !isEntityName(record.entity)) return null;
  const parsed = getEntity(record.entity).schema.safeParse(record.data);
  if (!parsed.success) return null;
  const { id, updatedAt, updatedBy } = record;
  return { ...parsed.data, id, updatedAt, updatedBy } as RecordOf<Name>;
}

export function parseRecords<Name extends EntityName>(records: SyncRecord[]): RecordOf<Name>[] {
  return records.flatMap((record) => parseRecord<Name>(record) ?? []);
}
