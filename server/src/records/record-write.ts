import type { SyncRecord } from '@steady/domain/records/record';

export interface WriteOrigin {
  ownerId: string;
  /** The signed-in account that sent the write. */
  actorId: string;
  /** The session whose device pushed the records, and so has them already. */
  sourceSessionId?: string;
  now: number;
}

export interface RecordWrite {
  record: SyncRecord;
  previous: SyncRecord | undefined;
}
