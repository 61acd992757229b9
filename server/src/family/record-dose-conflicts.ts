import type { RecordEdit } from '@steady/domain/records/edits';
import { parseRecord, type SyncRecord } from '@steady/domain/records/record';
import { findActiveLinks } from '../access/active-links';
import { queueForCaregiver, queueForRecipient } from '../alerts/inbox/queue-message';
import { applyEdits } from '../records/apply-edits';
import { createRecordReader } from '../records/find-records';
import type { WriteOrigin } from '../records/record-write';
import type { Queries, Transaction } from '../store/store';

type ConflictEdit = Extract<RecordEdit, { entity: 'doseConflict' }>;

/** A guardian's account is often signed in on a shared device, so its devices count separately. */
function isFromAnotherPerson(pushed: SyncRecord, stored: SyncRecord, ownerId: string): boolean {
  if (pushed.updatedBy !== stored.updatedBy) return true;
  return pushed.updatedBy !== ownerId && pushed.deviceId !== stored.deviceId;
}

function buildConflictEdit(pushed: SyncRecord, stored: SyncRecord): ConflictEdit | null {
  const pushedMark = parseRecord<'doseRecord'>(pushed);
  const storedMark = parseRecord<'doseRecord'>(stored);
  if (!pushedMark || !storedMark) return null;
  const marks = [storedMark, pushedMark]
    .sort((first, second) => first.at - second.at)
    .map(({ updatedBy, status, at }) => ({ authorId: updatedBy, status, at }));
  const { id, medicationId, date } = storedMark;
  return { entity: 'doseConflict', id, data: { medicationId, date, marks } };
}

/**
 * The pushed dose marks that meet someone else's mark in `unseenRecords`, the stored records that
 * their author had not seen, as they were before `changes`.
 */
export async function findDoseConflicts(
  queries: Queries,
  ownerId: string,
  changes: SyncRecord[],
  unseenRecords: SyncRecord[],
): Promise<ConflictEdit[]> {
  const pushedMarks = changes.filter(({ entity }) => entity === 'doseRecord');
  const unseenMarks = unseenRecords.filter(({ entity }) => entity === 'doseRecord');

  const conflicts: ConflictEdit[] = [];
  for (const stored of unseenMarks) {
    const pushed = pushedMarks.find(({ id }) => id === stored.id);
    if (!pushed || !isFromAnotherPerson(pushed, stored, ownerId)) continue;
    const conflict = buildConflictEdit(pushed, stored);
    const recorded = await createRecordReader(queries, ownerId).get('doseConflict', stored.id);
    // A repeated request must not notify anyone again.
    if (conflict && JSON.stringify(conflict.data.marks) !== JSON.stringify(recorded?.marks)) {
      conflicts.push(conflict);
    }
  }
  return conflicts;
}

/** Stores `conflicts` and notifies their authors. The caller holds the owner's lock. */
export async function recordDoseConflicts(
  transaction: Transaction,
  origin: WriteOrigin,
  conflicts: ConflictEdit[],
): Promise<void> {
  const { ownerId, now } = origin;
  await applyEdits(transaction, origin, conflicts);

  const authorIds = conflicts.flatMap(({ data }) => data.marks.map(({ authorId }) => authorId));
  const message = { kind: 'doseConflict', permission: 'health', createdAt: now } as const;
  const filter = { recipientId: ownerId, caregiverId: { in: authorIds } };
  for (const link of await findActiveLinks(transaction, filter)) {
    await queueForCaregiver(transaction, link, { ...message, path: `/people/${ownerId}/health` });
    if (authorIds.includes(ownerId)) {
      await queueForRecipient(transaction, link, { ...message, path: '/today' });
    }
  }
}
