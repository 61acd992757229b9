import type { SyncRecord } from '@steady/domain/records/record';

export interface WriteOrigin {
  ownerId: string;
  /** The signed-in account that sent the write. */
  actorId: string;
  now: number;
}

export interface RecordWrite {
  record: SyncRecord;
  previous: SyncRecord | undefined;
}
