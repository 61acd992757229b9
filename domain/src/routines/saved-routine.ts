import { groupBy } from '../group-by';
import type { RecordEdit } from '../records/edits';
import type { RecordReader } from '../records/reader';
import type { RecordOf } from '../records/record';
import { sortSteps } from './step-order';

/** A routine as it is now, with its steps in order. */
export interface SavedRoutine {
  routine: RecordOf<'routine'>;
  steps: RecordOf<'routineStep'>[];
}

export function getStartTime({ steps }: SavedRoutine): string | null {
  return steps.find(({ time }) => time !== null)?.time ?? null;
}

const AFTER_EVERY_TIME = '24:00';

/** In order of start time, then of name. Routines with no time come last. */
export async function loadSavedRoutines(reader: RecordReader): Promise<SavedRoutine[]> {
  const [routines, steps] = await Promise.all([reader.list('routine'), reader.list('routineStep')]);
  const stepsByRoutine = groupBy(sortSteps(steps), ({ routineId }) => routineId);
  const getSortKey = (saved: SavedRoutine) =>
    `${getStartTime(saved) ?? AFTER_EVERY_TIME} ${saved.routine.name} ${saved.routine.id}`;
  return routines
    .map((routine) => ({ routine, steps: stepsByRoutine.get(routine.id) ?? [] }))
    .sort((a, b) => getSortKey(a).localeCompare(getSortKey(b)));
}

/** Writes `saved` back, which undoes its deletion. */
export function buildRestoreEdits({ routine, steps }: SavedRoutine): RecordEdit[] {
  return [
    { entity: 'routine', id: routine.id, data: routine },
    ...steps.map((step): RecordEdit => ({ entity: 'routineStep', id: step.id, data: step })),
  ];
}

/** Marks and revisions stay, so the days on which the routine ran are unchanged. */
export function buildDeleteEdits(saved: SavedRoutine): RecordEdit[] {
  return buildRestoreEdits(saved).map((edit) => ({ ...edit, data: null }));
}
