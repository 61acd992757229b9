import { toRecordRange } from '../records/range';
import type { RecordReader } from '../records/reader';
import { buildOccurrenceId } from '../schedule/occurrence';
import { getLatestValue, type Timeline } from '../schedule/timeline';
import { addDays, getPeriodEndingOn } from '../time/local-date';
import type { RunKey } from './adjustments';
import { isStepPending } from './agenda';
import type { PlannedStep } from './planned-step';
import { loadSavedRoutines } from './saved-routine';
import { loadPlannedSteps } from './step-occurrences';
import { isResumable, type StepTimer } from './step-timer';

/** The steps to follow for one routine or task on one date. Empty if it does not exist. */
export interface RoutineRun {
  steps: PlannedStep[];
  /** False if the user started it on a date for which it was not planned. */
  isScheduled: boolean;
}

async function loadUnscheduledSteps(
  reader: RecordReader,
  zone: string,
  { routineId, date }: RunKey,
): Promise<PlannedStep[]> {
  const [savedRoutines, marks] = await Promise.all([
    loadSavedRoutines(reader),
    reader.list('stepCompletion', toRecordRange(getPeriodEndingOn(date, 1))),
  ]);
  const saved = savedRoutines.find(({ routine }) => routine.id === routineId);
  if (!saved) return [];
  return saved.steps.map((step, stepIndex) => {
    const id = buildOccurrenceId(step.id, date);
    return {
      id,
      date,
      dayOffset: 0,
      stepId: step.id,
      step,
      routineId,
      routine: saved.routine,
      stepIndex,
      stepCount: saved.steps.length,
      dueAt: null,
      delayMin: 0,
      zone,
      isScored: false,
      mark: marks.find((mark) => mark.id === id) ?? null,
      isResting: false,
    };
  });
}

/** Resting steps are left out, unless the whole routine rests and the user starts it anyway. */
export async function loadRoutineRun(
  reader: RecordReader,
  zones: Timeline<string>,
  key: RunKey,
): Promise<RoutineRun> {
  const scheduledSteps = (await loadPlannedSteps(reader, zones, getPeriodEndingOn(key.date, 1)))
    .filter(({ routineId }) => routineId === key.routineId)
    .sort((a, b) => a.stepIndex - b.stepIndex);
  if (scheduledSteps.length === 0) {
    const steps = await loadUnscheduledSteps(reader, getLatestValue(zones), key);
    return { steps, isScheduled: false };
  }
  const activeSteps = scheduledSteps.filter(({ isResting }) => !isResting);
  return { steps: activeSteps.length > 0 ? activeSteps : scheduledSteps, isScheduled: true };
}

interface RunDateQuery {
  routineId: string;
  today: string;
  now: number;
  timer: StepTimer | undefined;
}

/** Yesterday while a night shift, or a plan started before midnight, is unfinished; else today. */
export async function findRunDate(
  reader: RecordReader,
  zones: Timeline<string>,
  { routineId, today, now, timer }: RunDateQuery,
): Promise<string> {
  const yesterday = addDays(today, -1);
  const { steps } = await loadRoutineRun(reader, zones, { routineId, date: yesterday });
  const hasRecentTimer = timer?.date === yesterday && isResumable(timer, now);
  const isUnfinished = steps.some((step) =>
    step.dueAt === null
      ? hasRecentTimer && !step.mark
      : !step.isResting && isStepPending(step, now),
  );
  return isUnfinished ? yesterday : today;
}
