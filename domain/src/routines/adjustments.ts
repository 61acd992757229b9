import type { EntityData } from '../entities/registry';
import { MAX_DELAY_MIN } from '../entities/routines';
import type { RecordEdit } from '../records/edits';
import { buildOccurrenceId, MISSED_AFTER_MS } from '../schedule/occurrence';
import { MINUTE_MS } from '../time/clock';
import type { PlannedStep } from './planned-step';

type Adjustment = EntityData<'routineAdjustment'>;

/** One routine on one date. */
export interface RunKey {
  routineId: string;
  date: string;
}

export function buildRunId({ routineId, date }: RunKey): string {
  return buildOccurrenceId(routineId, date);
}

/** A delay moves each step that was unmarked at the time, unless it would be missed even so. */
function applyDelays(step: PlannedStep, delays: Adjustment['delays']): PlannedStep {
  let { dueAt, delayMin } = step;
  if (dueAt === null) return step;
  for (const delay of delays) {
    const delayedDueAt: number = dueAt + delay.delayMin * MINUTE_MS;
    const wasMarked = step.mark !== null && step.mark.at <= delay.at;
    if (wasMarked || delay.at - delayedDueAt > MISSED_AFTER_MS) continue;
    dueAt = delayedDueAt;
    delayMin += delay.delayMin;
  }
  return { ...step, dueAt, delayMin };
}

/** A marked step never rests, so what was done before the plan changed still counts. */
export function applyAdjustments(
  step: PlannedStep,
  adjustment: Adjustment | undefined,
  isLowEnergyDay: boolean,
): PlannedStep {
  const isLeftOut = !!adjustment?.isResting || (isLowEnergyDay && !step.step.essential);
  return { ...applyDelays(step, adjustment?.delays ?? []), isResting: isLeftOut && !step.mark };
}

export function buildAdjustmentEdit(
  { routineId, date }: RunKey,
  change: Partial<Pick<Adjustment, 'isResting' | 'delays'>>,
): RecordEdit {
  const id = buildRunId({ routineId, date });
  return { entity: 'routineAdjustment', id, data: { routineId, date, ...change } };
}

export function buildLowEnergyEdit(date: string, isLowEnergy: boolean): RecordEdit {
  return { entity: 'lowEnergyDay', id: date, data: isLowEnergy ? { date } : null };
}

/** The delay that moves the step after the last marked one to `now`; 0 if it is not late. */
export function computeStartNowDelay(runSteps: readonly PlannedStep[], now: number): number {
  const lastMarkedIndex = runSteps.map(({ mark }) => mark !== null).lastIndexOf(true);
  const next = runSteps
    .slice(lastMarkedIndex + 1)
    .find(({ dueAt, isResting }) => dueAt && !isResting);
  const lateMin = Math.floor((now - (next?.dueAt ?? now)) / MINUTE_MS);
  return Math.min(Math.max(lateMin, 0), MAX_DELAY_MIN);
}
