import { compareKeys } from '../compare-keys';
import type { EntityData } from '../entities/registry';
import { groupBy } from '../group-by';
import { toRecordRange } from '../records/range';
import type { RecordReader } from '../records/reader';
import type { Timeline } from '../schedule/timeline';
import { getPeriodEndingOn } from '../time/local-date';
import { buildRunId } from './adjustments';
import { isStepPending } from './agenda';
import type { PlannedStep } from './planned-step';
import { loadPlannedSteps } from './step-occurrences';

/** One routine on one date, with its adjustments. */
export interface DayRun extends EntityData<'routineAdjustment'> {
  id: string;
  name: string;
  steps: PlannedStep[];
}

/** It also holds the day before `date`, whose last steps can be due after midnight. */
export interface DayPlan {
  date: string;
  isLowEnergy: boolean;
  steps: PlannedStep[];
  runs: DayRun[];
}

export async function loadDayPlan(
  reader: RecordReader,
  zones: Timeline<string>,
  date: string,
): Promise<DayPlan> {
  const period = getPeriodEndingOn(date, 2);
  const [steps, adjustments, lowEnergyDay] = await Promise.all([
    loadPlannedSteps(reader, zones, period),
    reader.list('routineAdjustment', toRecordRange(period)),
    reader.get('lowEnergyDay', date),
  ]);
  steps.sort((a, b) => compareKeys(buildRunId(a), buildRunId(b)) || a.stepIndex - b.stepIndex);

  const runs = [...groupBy(steps, buildRunId)].flatMap(([id, runSteps]): DayRun[] => {
    const lastStep = runSteps.at(-1);
    if (!lastStep?.routine) return [];
    const { isResting = false, delays = [] } = adjustments.find((saved) => saved.id === id) ?? {};
    const key = { id, routineId: lastStep.routineId, date: lastStep.date };
    return [{ ...key, name: lastStep.routine.name, steps: runSteps, isResting, delays }];
  });
  // By the usual time, so that delaying a routine does not reorder the controls.
  const getSortKey = (run: DayRun) => `${run.date} ${run.steps[0]?.step.time ?? '24:00'}`;
  runs.sort((a, b) => compareKeys(getSortKey(a), getSortKey(b)));
  return { date, isLowEnergy: lowEnergyDay !== null, steps, runs };
}

/** The runs that still have something to move or rest. */
export function listAdjustableRuns({ date, runs }: DayPlan, now: number): DayRun[] {
  return runs.filter(({ steps }) =>
    steps.some((step) => (step.date === date ? !step.mark : isStepPending(step, now))),
  );
}
