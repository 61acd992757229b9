import { groupBy } from '../group-by';
import { getDoseStatus, loadDoseHistory } from '../health/dose-occurrences';
import { toRecordRange } from '../records/range';
import type { RecordReader } from '../records/reader';
import { buildRunId } from '../routines/adjustments';
import { loadRoutineChanges } from '../routines/routine-changes';
import { loadPlannedSteps } from '../routines/step-occurrences';
import type { Timeline } from '../schedule/timeline';
import type { Period } from '../time/local-date';
import type { Update } from './update';

// Updates are derived from records on each read, so an undo, a deletion or "Only me" removes one.

export interface UpdateQuery {
  reader: RecordReader;
  ownerId: string;
  zones: Timeline<string>;
  period: Period;
  now: number;
  /** The owner's devices have every change made up to this instant. */
  deliveredUntil: number;
}

export async function loadRoutineUpdates(query: UpdateQuery): Promise<Update[]> {
  const { reader, ownerId, zones, period, deliveredUntil } = query;
  const steps = await loadPlannedSteps(reader, zones, period);
  const runs = groupBy(
    steps.filter(({ isResting }) => !isResting),
    buildRunId,
  );
  const progress = [...runs].flatMap(([id, run]): Update[] => {
    const marks = run.flatMap(({ mark }) => mark ?? []);
    if (!run[0] || marks.length === 0) return [];
    return [
      {
        kind: 'routine',
        id,
        at: Math.max(...marks.map(({ at }) => at)),
        name: run[0].routine?.name ?? run[0].step.title,
        doneCount: marks.filter(({ status }) => status === 'done').length,
        stepCount: run.length,
      },
    ];
  });

  const changes = await loadRoutineChanges(reader, {
    viewerId: ownerId,
    since: Date.parse(period.firstDate),
  });
  return [
    ...progress,
    ...changes.flatMap(({ id, at, authorId, routineName: name }): Update[] =>
      name === null
        ? []
        : [{ kind: 'routineChange', id, at, authorId, name, isPending: at > deliveredUntil }],
    ),
  ];
}

export async function loadDoseUpdates({
  reader,
  zones,
  period,
  now,
}: UpdateQuery): Promise<Update[]> {
  const doses = await loadDoseHistory(reader, zones, period);
  return doses
    .filter((dose) => dose.mark || getDoseStatus(dose, now) === 'missed')
    .map(({ id, medication, mark, dueAt }) => ({
      kind: 'dose',
      id,
      at: mark?.at ?? dueAt,
      name: medication.name,
      status: mark?.status ?? 'unmarked',
    }));
}

export async function loadEmotionUpdates({ reader, period }: UpdateQuery): Promise<Update[]> {
  const entries = await reader.list('emotionEntry', toRecordRange(period));
  return entries.map(({ id, at, emotion, intensity }) => ({
    kind: 'emotion',
    id,
    at,
    emotion,
    intensity,
  }));
}
