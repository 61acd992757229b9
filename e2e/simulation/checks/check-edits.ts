import { TEST_START_TIME } from '@steady/dev/testing/test-clock';
import { groupBy } from '@steady/domain/group-by';
import { formatRecordKey, indexRecords } from '@steady/domain/records/record';
import { buildZoneTimeline, getValueAt } from '@steady/domain/schedule/timeline';
import { createRecordReader } from '@steady/server/records/find-records';
import { findSyncEnd } from '../device';
import {
  CLOCK_TOLERANCE_MS,
  findLink,
  getEditIndex,
  wasReductionAttempted,
  type Edit,
  type Model,
} from '../model';
import type { World } from '../world';

function isByRemovedGuardian(model: Model, { ownerId, device }: Edit): boolean {
  const link = findLink(model, ownerId, device.accountId);
  return link?.isGuardian === true && wasReductionAttempted(model, link, 'health');
}

function listRequiredEdits(model: Model, ownerId: string): Edit[] {
  return model.edits.filter(
    (edit) => edit.ownerId === ownerId && edit.isAcknowledged && !isByRemovedGuardian(model, edit),
  );
}

function isBasedOn({ replacedEdit }: Edit, earlier: Edit): boolean {
  return (
    replacedEdit !== undefined && (replacedEdit === earlier || isBasedOn(replacedEdit, earlier))
  );
}

/** An edit made with an uncalibrated clock counts as made at any time up to its device's next sync. */
function canBeLater(model: Model, winner: Edit, loser: Edit): boolean {
  if (isBasedOn(loser, winner) && winner.settledAt < loser.madeAt) return false;
  if (!loser.hadCalibratedClock || isByRemovedGuardian(model, winner)) return true;
  const latestAt = winner.hadCalibratedClock
    ? winner.settledAt
    : findSyncEnd(winner.device, winner.madeAt);
  return latestAt + CLOCK_TOLERANCE_MS >= loser.madeAt;
}

async function findLostEdits({ model, server }: World, ownerId: string): Promise<string[]> {
  const storedByKey = indexRecords(await server.listRecords(ownerId));

  function isStored(edit: Edit): boolean {
    const data = storedByKey.get(formatRecordKey(edit))?.data;
    return edit.isDeletion ? data === null : getEditIndex(data) === edit.index;
  }
  // A tombstone has no `editIndex`, so every deletion of its record is a possible winner.
  const winners = model.edits.filter((edit) => edit.ownerId === ownerId && isStored(edit));
  const isSuperseded = (edit: Edit) =>
    winners.some(
      (winner) =>
        formatRecordKey(winner) === formatRecordKey(edit) && canBeLater(model, winner, edit),
    );

  return listRequiredEdits(model, ownerId)
    .filter((edit) => !isStored(edit) && !isSuperseded(edit))
    .map(({ index }) => `Lost edit: edit ${index} was replaced by no later edit`);
}

/** Dose history is replayed from revisions, so a misplaced one shows doses that were never due. */
async function findHistoryFaults({ model, server, clock }: World, ownerId: string) {
  const revisions = await createRecordReader(server.store, ownerId).list('medicationRevision');
  const revisedIndexes = revisions.map(({ after }) => getEditIndex(after));
  return [
    ...listRequiredEdits(model, ownerId)
      .filter(({ entity, isDeletion }) => entity === 'medication' && !isDeletion)
      .filter(({ index }) => !revisedIndexes.includes(index))
      .map(({ index }) => `Lost edit: edit ${index} has no revision`),
    ...revisions
      .filter(({ at }) => at < TEST_START_TIME || at > clock.now() + CLOCK_TOLERANCE_MS)
      .map(({ id }) => `Lost edit: revision ${id} is dated outside the run`),
    ...[...groupBy(revisions, ({ recordId }) => recordId)]
      .filter(([, [firstRevision]]) => {
        const earlierEdit = model.edits[getEditIndex(firstRevision?.before)];
        return earlierEdit && !isByRemovedGuardian(model, earlierEdit);
      })
      .map(
        ([id]) => `Lost edit: the history of ${ownerId}/medication/${id} starts with no creation`,
      ),
  ];
}

async function findLostTravel({ devices: [traveler], server, clock }: World): Promise<string[]> {
  if (!traveler) return [];
  const changes = await createRecordReader(server.store, traveler.accountId).list('zoneChange');
  const timeline = buildZoneTimeline(changes, 'UTC');
  const expectedZone = traveler.hardware.system.settings.zone;
  return [clock.now() + CLOCK_TOLERANCE_MS, Infinity]
    .filter((instant) => getValueAt(timeline, instant) !== expectedZone)
    .map((instant) => `Lost edit: the schedule does not follow ${expectedZone} at ${instant}`);
}

/** No acknowledged edit is lost, except to a later one. */
export async function checkEdits(world: World): Promise<string[]> {
  const violations = await findLostTravel(world);
  for (const ownerId of world.ownerIds) {
    violations.push(...(await findLostEdits(world, ownerId)));
    violations.push(...(await findHistoryFaults(world, ownerId)));
  }
  return violations;
}
