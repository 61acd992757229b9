import type { RecordKey } from '@steady/domain/records/record';
import { findActiveLinks } from '../access/active-links';
import type { CareLinkRow } from '../access/care-links-table';
import type { Transaction } from '../store/store';
import { findRecordsByKey } from './find-records';
import { requirePerson } from './people';
import type { PersonRow, RecordRow } from './tables';

export interface WriteState {
  owner: PersonRow;
  /** The active links of the owner's caregivers and guardians. */
  links: CareLinkRow[];
  stored: RecordRow[];
}

/** Reads what a write of `keys` depends on, in one round trip. The caller holds the owner's lock. */
export async function loadWriteState(
  transaction: Transaction,
  ownerId: string,
  keys: readonly RecordKey[],
): Promise<WriteState> {
  const [owner, links, stored] = await Promise.all([
    requirePerson(transaction, ownerId),
    findActiveLinks(transaction, { recipientId: ownerId }),
    findRecordsByKey(transaction, ownerId, keys),
  ]);
  return { owner, links, stored };
}
