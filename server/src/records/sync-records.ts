import { setImmediate } from 'node:timers/promises';
import type { SyncCursor, SyncOutput } from '@steady/domain/api/records';
import type { SyncRecord } from '@steady/domain/records/record';
import { MINUTE_MS } from '@steady/domain/time/clock';
import { requireFullAccess } from '../access/resolve-access';
import type { Handler } from '../api/handler';
import { findDoseConflicts, recordDoseConflicts } from '../family/record-dose-conflicts';
import type { Store } from '../store/store';
import { assignNewStamps } from './assign-new-stamps';
import { classifyChanges } from './classify-changes';
import { loadWriteState } from './load-write-state';
import { getPersonLockKey, INITIAL_CHECKPOINT, requirePerson } from './people';
import { pullPage } from './pull-page';
import type { WriteOrigin } from './record-write';
import { saveRecords } from './save-records';
import { checkpointsTable, peopleTable, type PersonRow } from './tables';
import { validateChanges } from './validate-changes';

interface PushResult extends Pick<SyncOutput, 'rejected' | 'restamped' | 'deferred'> {
  ownerBefore: PersonRow;
  owner: PersonRow;
}

async function pushChanges(
  store: Store,
  origin: WriteOrigin,
  changes: SyncRecord[],
  cursor: SyncCursor | null,
): Promise<PushResult> {
  const { ownerId, actorId, now } = origin;
  if (changes.length === 0) {
    await requireFullAccess(store, actorId, ownerId);
    const owner = await requirePerson(store, ownerId);
    return { ownerBefore: owner, owner, rejected: [], restamped: [], deferred: [] };
  }
  return store.transaction([getPersonLockKey(ownerId)], async (transaction) => {
    await requireFullAccess(transaction, actorId, ownerId);
    const [{ owner: ownerBefore, links, stored }, { records, rejected }] = await Promise.all([
      loadWriteState(transaction, ownerId, changes),
      // Once the queries have been sent, so that PostgreSQL works meanwhile.
      setImmediate(changes).then(validateChanges),
    ]);
    const knownVersion = cursor?.version ?? 0;
    const newStamps = await assignNewStamps(transaction, origin, records, stored);
    const { writes, restamped, deferred } = classifyChanges(
      records,
      stored,
      knownVersion,
      newStamps,
    );
    const answers = { rejected, restamped, deferred };
    const unseenRecords = stored.filter(({ version }) => version > knownVersion);
    const conflicts = await findDoseConflicts(transaction, ownerId, changes, unseenRecords);
    const owner = await saveRecords(
      transaction,
      origin,
      { owner: { ...ownerBefore, lastSyncAt: now }, links },
      writes,
    );
    if (conflicts.length === 0) return { ownerBefore, owner, ...answers };
    await recordDoseConflicts(transaction, origin, conflicts);
    return { ownerBefore, owner: await requirePerson(transaction, ownerId), ...answers };
  });
}

async function isKnownCheckpoint(store: Store, owner: PersonRow, { checkpoint }: SyncCursor) {
  if (checkpoint === owner.checkpoint || checkpoint === INITIAL_CHECKPOINT) return true;
  const rows = await store.find(checkpointsTable, { ownerId: owner.id, checkpoint });
  return rows.length > 0;
}

export const syncRecords: Handler<'syncRecords'> = async (
  { ownerId, cursor, changes },
  { store, clock, accountId, sessionId },
) => {
  const now = clock.now();
  const origin = { ownerId, actorId: accountId, sourceSessionId: sessionId, now };
  const { ownerBefore, owner, ...answers } = await pushChanges(store, origin, changes, cursor);
  if (now - owner.lastSyncAt >= MINUTE_MS) {
    await store.update(peopleTable, { id: ownerId }, { lastSyncAt: now });
  }

  const wasRestored = cursor !== null && !(await isKnownCheckpoint(store, ownerBefore, cursor));
  const knownVersion = cursor && !wasRestored ? cursor.version : 0;
  // A device that was up to date needs no echo of what it has just pushed.
  const afterVersion = knownVersion === ownerBefore.version ? owner.version : knownVersion;
  const page = await pullPage(store, owner, afterVersion, now);
  return {
    ...answers,
    ...page,
    latestVersion: owner.version,
    wasRestored,
    serverTime: clock.now(),
  };
};
