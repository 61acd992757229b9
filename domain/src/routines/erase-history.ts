import { SINGLETON_ID, toInstantSortKey } from '../entities/define-entity';
import type { RecordEdit } from '../records/edits';
import type { RecordReader } from '../records/reader';
import { getLatestValue, type Timeline } from '../schedule/timeline';
import { addDays, getPeriodEndingOn } from '../time/local-date';
import { resolveWallTime } from '../time/zone';
import { buildRunId } from './adjustments';
import { loadPlannedSteps } from './step-occurrences';

const DATED_ENTITIES = [
  'stepCompletion',
  'oneOffTask',
  'routineAdjustment',
  'lowEnergyDay',
] as const;
const REVISION_ENTITIES = ['routineRevision', 'routineStepRevision'] as const;
type HistoryEntity = (typeof DATED_ENTITIES | typeof REVISION_ENTITIES)[number];

/** Deletes the marks, tasks, adjustments and revisions from before `today`. Routines stay. */
export async function buildEraseHistoryEdits(
  reader: RecordReader,
  zones: Timeline<string>,
  today: string,
): Promise<RecordEdit[]> {
  const midnight = resolveWallTime(today, '00:00', getLatestValue(zones));
  // The part of last night's shift that falls on today is still in use.
  const nightSteps = (
    await loadPlannedSteps(reader, zones, getPeriodEndingOn(addDays(today, -1), 1))
  ).filter(({ dayOffset }) => dayOffset > 0);
  const keptIds = new Set(nightSteps.flatMap((step) => [step.id, buildRunId(step), step.date]));

  async function listDeletions(entity: HistoryEntity, before: string): Promise<RecordEdit[]> {
    const records = await reader.list(entity, { before });
    return records.flatMap(({ id }) => (keptIds.has(id) ? [] : [{ entity, id, data: null }]));
  }

  const deletions = await Promise.all([
    ...DATED_ENTITIES.map((entity) => listDeletions(entity, today)),
    ...REVISION_ENTITIES.map((entity) => listDeletions(entity, toInstantSortKey(midnight))),
  ]);
  return [
    { entity: 'routineHistoryStart', id: SINGLETON_ID, data: { date: today } },
    ...deletions.flat(),
  ];
}
