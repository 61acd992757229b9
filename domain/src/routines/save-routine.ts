import type { EntityData } from '../entities/registry';
import type { RecordEdit } from '../records/edits';
import { copyFields, listChangedFields } from './changed-fields';
import { parseStepTime, type RoutineDraft } from './routine-draft';
import type { SavedRoutine } from './saved-routine';

interface SaveRequest {
  routineId: string;
  draft: RoutineDraft;
  /** The routine when editing began; null for a new one. */
  baseline: SavedRoutine | null;
  /** The routine now, which another person or device may have changed since `baseline`. */
  current: SavedRoutine | null;
}

/** `current` with the fields that the user changed, or null if they changed none. */
function mergeEdit<Data extends object>(
  edited: Data,
  baseline?: Data,
  current?: Data,
): Data | null {
  if (!baseline) return edited;
  const fields = listChangedFields(baseline, edited);
  return fields.length > 0 ? copyFields(current ?? edited, edited, fields) : null;
}

/** Reuses the saved `order` values, so adding or removing a step rewrites no other step. */
function buildStepData({ routineId, draft, baseline }: SaveRequest) {
  const keptOrders = (baseline?.steps ?? [])
    .filter((saved) => draft.steps.some(({ id }) => id === saved.id))
    .map(({ order }) => order);
  let order = -1;
  return new Map(
    draft.steps.map(({ id, ...step }, index): [string, EntityData<'routineStep'>] => {
      order = Math.max(keptOrders[index] ?? 0, order + 1);
      const time = draft.scheduleKind === 'timed' ? parseStepTime(step) : null;
      return [id, { ...step, routineId, order, time }];
    }),
  );
}

function buildStepEdits(request: SaveRequest): RecordEdit[] {
  const { baseline, current } = request;
  const dataById = buildStepData(request);
  const writes = [...dataById].flatMap(([id, edited]): RecordEdit[] => {
    const findStep = (saved: SavedRoutine | null) => saved?.steps.find((step) => step.id === id);
    const data = mergeEdit(edited, findStep(baseline), findStep(current));
    return data ? [{ entity: 'routineStep', id, data }] : [];
  });
  const deletions = (baseline?.steps ?? [])
    .filter(({ id }) => !dataById.has(id))
    .map(({ id }): RecordEdit => ({ entity: 'routineStep', id, data: null }));
  return [...writes, ...deletions];
}

/** Writes only what the user changed, so what someone else changed meanwhile is kept. */
export function buildSaveEdits(request: SaveRequest): RecordEdit[] {
  const { routineId, draft, current } = request;
  // A routine that was deleted meanwhile is written again in full.
  const baseline = current && request.baseline;
  const edited: EntityData<'routine'> = {
    name: draft.name,
    days: draft.scheduleKind === 'onDemand' ? [] : [...draft.days].sort((a, b) => a - b),
    active: baseline?.routine.active ?? true,
    changeNotice: draft.changeNotice,
    readAloud: draft.readAloud,
  };
  const data = mergeEdit(edited, baseline?.routine, current?.routine);
  const stepEdits = buildStepEdits({ ...request, baseline });
  return data ? [{ entity: 'routine', id: routineId, data }, ...stepEdits] : stepEdits;
}
