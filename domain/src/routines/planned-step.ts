import type { EntityData } from '../entities/registry';
import type { Activity } from '../entities/routines';
import type { RecordEdit } from '../records/edits';
import type { RecordOf } from '../records/record';
import { getUnmarkedStatus, type UnmarkedStatus } from '../schedule/occurrence';

export type StepMarkStatus = EntityData<'stepCompletion'>['status'];

/** A routine's step or a one-off task on one date, as it was when it came due or was marked. */
export interface PlannedStep {
  /** Also the id of its mark. */
  id: string;
  /** The date on which its routine starts. A night-shift step is due `dayOffset` days later. */
  date: string;
  dayOffset: number;
  stepId: string;
  /** `step.time` is the usual time. `dueAt` also includes "Running late". */
  step: Activity;
  /** For a one-off task, `routineId` is the task's id and `routine` is null. */
  routineId: string;
  routine: EntityData<'routine'> | null;
  stepIndex: number;
  stepCount: number;
  /** Null for an untimed step. */
  dueAt: number | null;
  delayMin: number;
  zone: string;
  isScored: boolean;
  mark: RecordOf<'stepCompletion'> | null;
  /** Left out of its day by "Not today" or a low-energy day. */
  isResting: boolean;
}

export type StepOccurrence = PlannedStep & { dueAt: number };

export function isTimedStep(step: PlannedStep): step is StepOccurrence {
  return step.dueAt !== null;
}

export function getStepStatus(step: PlannedStep, now: number): StepMarkStatus | UnmarkedStatus {
  return step.mark?.status ?? (isTimedStep(step) ? getUnmarkedStatus(step, now) : 'unscored');
}

/** A null `status` removes the mark. */
export function buildStepMarkEdit(
  { id, stepId, date }: Pick<PlannedStep, 'id' | 'stepId' | 'date'>,
  status: StepMarkStatus | null,
  at: number,
): RecordEdit {
  return { entity: 'stepCompletion', id, data: status && { stepId, date, status, at } };
}
