import type { SyncRecord } from '@steady/domain/records/record';
import type { Table } from '../store/store';

export interface PersonRow {
  id: string;
  createdAt: number;
  /** The version of the person's latest record. It rises only under the person's lock. */
  version: number;
  /** A random id of the latest write batch. */
  checkpoint: string;
  lastSyncAt: number;
}

export const peopleTable: Table<PersonRow> = {
  name: 'people',
  primaryKey: ['id'],
  personColumns: ['id'],
};

export const checkpointsTable: Table<{ ownerId: string; checkpoint: string; createdAt: number }> = {
  name: 'sync_checkpoints',
  primaryKey: ['ownerId', 'checkpoint'],
  personColumns: ['ownerId'],
};

export interface RecordRow extends SyncRecord {
  ownerId: string;
  version: number;
}

export const recordsTable: Table<RecordRow> = {
  name: 'records',
  primaryKey: ['ownerId', 'entity', 'id'],
  personColumns: ['ownerId'],
};

export function toSyncRecord(row: RecordRow): SyncRecord {
  const { entity, id, data, updatedAt, updatedBy, deviceId, sortKey } = row;
  return { entity, id, data, updatedAt, updatedBy, deviceId, sortKey };
}
