import {
  MAX_RECORD_LENGTH,
  type RejectionReason,
  type SyncOutput,
} from '@steady/domain/api/records';
import {
  ENTITY_NAMES,
  getEntity,
  isEntityName,
  type EntityName,
} from '@steady/domain/entities/registry';
import { computeSortKey } from '@steady/domain/records/range';
import { indexRecords, type SyncRecord } from '@steady/domain/records/record';
import * as z from 'zod';

const compiledSchemas = Object.fromEntries(
  ENTITY_NAMES.map((name) => [name, z.compile(getEntity(name).schema)]),
) as Record<EntityName, z.ZodType<object>>;

function validateChange(change: SyncRecord): SyncRecord | RejectionReason {
  if (!isEntityName(change.entity)) return 'unknownEntity';
  if (!change.data) return { ...change, sortKey: computeSortKey(change.entity, null) };
  if (JSON.stringify(change.data).length > MAX_RECORD_LENGTH) return 'tooLarge';
  const { success, data } = compiledSchemas[change.entity].safeParse(change.data);
  return success ? { ...change, data, sortKey: computeSortKey(change.entity, data) } : 'invalid';
}

/** Of several `changes` to one record, only the last counts. */
export function validateChanges(changes: SyncRecord[]) {
  const records: SyncRecord[] = [];
  const rejected: SyncOutput['rejected'] = [];
  for (const change of indexRecords(changes).values()) {
    const { entity, id } = change;
    const result = validateChange(change);
    if (typeof result === 'string') rejected.push({ entity, id, reason: result });
    else records.push(result);
  }
  return { records, rejected };
}
