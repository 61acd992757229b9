import type { EntityData } from '../entities/registry';
import { groupBy } from '../group-by';
import type { RecordReader } from '../records/reader';
import {
  buildRecordTimelines,
  combineTimelines,
  getRevisionRange,
  getValueAt,
  type Timeline,
} from '../schedule/timeline';
import type { Period } from '../time/local-date';
import type { PlannedStep } from './planned-step';
import { computeDayOffsets, MAX_DAY_OFFSET, sortSteps } from './step-order';

export interface StepVersion extends Pick<
  PlannedStep,
  'step' | 'stepIndex' | 'stepCount' | 'dayOffset'
> {
  routine: EntityData<'routine'>;
}

/** A routine's steps by id at one instant. Empty while the routine does not exist. */
export type RoutineVersion = Map<string, StepVersion>;

type StepTimelineEntry = [stepId: string, timeline: Timeline<EntityData<'routineStep'> | null>];

function buildRoutineVersion(
  routine: EntityData<'routine'> | null,
  stepTimelines: StepTimelineEntry[],
  instant: number,
): RoutineVersion {
  if (!routine) return new Map();
  const steps = sortSteps(
    stepTimelines.flatMap(([id, timeline]) => {
      const step = getValueAt(timeline, instant);
      return step ? [{ ...step, id }] : [];
    }),
  );
  const dayOffsets = computeDayOffsets(steps.map(({ time }) => time));
  return new Map(
    steps.map((step, stepIndex) => {
      // The editor refuses a second midnight, but two people's merged edits can produce one.
      const dayOffset = Math.min(dayOffsets[stepIndex] ?? 0, MAX_DAY_OFFSET);
      return [step.id, { routine, step, stepIndex, stepCount: steps.length, dayOffset }];
    }),
  );
}

/** Each routine by id, as it changed since `period` began. Deleted routines are included. */
export async function loadRoutineTimelines(
  reader: RecordReader,
  period: Period,
): Promise<Map<string, Timeline<RoutineVersion>>> {
  const revisionRange = getRevisionRange(period);
  const [routines, routineRevisions, steps, stepRevisions] = await Promise.all([
    reader.list('routine'),
    reader.list('routineRevision', revisionRange),
    reader.list('routineStep'),
    reader.list('routineStepRevision', revisionRange),
  ]);
  const stepTimelinesByRoutine = groupBy(
    buildRecordTimelines(steps, stepRevisions),
    ([, timeline]) => timeline.find(({ value }) => value)?.value?.routineId,
  );

  return new Map(
    [...buildRecordTimelines(routines, routineRevisions)].map(([routineId, routineTimeline]) => {
      const stepTimelines = stepTimelinesByRoutine.get(routineId) ?? [];
      const sources = [routineTimeline, ...stepTimelines.map(([, timeline]) => timeline)];
      const timeline = combineTimelines(sources, (instant) =>
        buildRoutineVersion(getValueAt(routineTimeline, instant), stepTimelines, instant),
      );
      return [routineId, timeline];
    }),
  );
}
