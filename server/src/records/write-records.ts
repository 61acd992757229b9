import { canWriteEntity } from '@steady/domain/access/access';
import { ApiError } from '@steady/domain/api/errors';
import { formatRecordKey, indexRecords } from '@steady/domain/records/record';
import { resolveAccess } from '../access/resolve-access';
import type { Handler } from '../api/handler';
import { findDoseConflicts, recordDoseConflicts } from '../family/record-dose-conflicts';
import { applyEdits } from './apply-edits';
import { findRecordsByKey } from './find-records';
import { getPersonLockKey } from './people';

export const writeRecords: Handler<'writeRecords'> = (
  { ownerId, edits, seenUntil = Infinity, ifUnmodifiedSince = Infinity },
  { store, clock, accountId },
) =>
  store.transaction([getPersonLockKey(ownerId)], async (transaction) => {
    const access = await resolveAccess(transaction, accountId, ownerId);
    const denied = edits.find(({ entity }) => !canWriteEntity(access, entity));
    if (denied) throw new ApiError('forbidden', `No permission to write entity ${denied.entity}`);
    if (edits.length === 0) return {};

    const storedByKey = indexRecords(await findRecordsByKey(transaction, ownerId, edits));
    const modifiedAt = Math.max(
      ...edits.map((edit) => storedByKey.get(formatRecordKey(edit))?.updatedAt ?? 0),
    );
    if (modifiedAt > ifUnmodifiedSince) return { modifiedAt };

    const origin = { ownerId, actorId: accountId, now: clock.now() };
    const saved = await applyEdits(transaction, origin, edits);
    const unseen = [...storedByKey.values()].filter(({ updatedAt }) => updatedAt > seenUntil);
    const conflicts = await findDoseConflicts(transaction, ownerId, saved, unseen);
    if (conflicts.length > 0) await recordDoseConflicts(transaction, origin, conflicts);
    return {};
  });
