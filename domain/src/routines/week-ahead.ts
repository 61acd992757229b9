import { getAppointmentDate, loadNextAppointments, type Appointment } from '../health/appointments';
import { loadDoseOccurrences, type DoseOccurrence } from '../health/dose-occurrences';
import type { RecordReader } from '../records/reader';
import { buildOccurrenceId } from '../schedule/occurrence';
import { getLatestValue, type Timeline } from '../schedule/timeline';
import { DAY_MS } from '../time/clock';
import { addDays, DAYS_PER_WEEK, listDates, type Period } from '../time/local-date';
import { getWallTime, resolveWallTime } from '../time/zone';
import type { PlannedStep } from './planned-step';
import { loadPlannedSteps } from './step-occurrences';

/** How a step or dose differs from usual, which is the same weekday one week earlier. */
export type Difference =
  { kind: 'oneOff' | 'added' | 'removed' | 'resting' } | { kind: 'moved'; usualTime: string };

export interface UpcomingStep extends PlannedStep {
  difference: Difference | null;
}

export interface UpcomingDose extends DoseOccurrence {
  difference: Difference | null;
}

export interface UpcomingDay {
  date: string;
  /** Includes the usual steps that will not happen, as `removed` or `resting`. */
  steps: UpcomingStep[];
  doses: UpcomingDose[];
  appointments: Appointment[];
  hasClockChange: boolean;
}

/** Tomorrow and the six days after it. */
function getWeekAhead(today: string): Period {
  return { firstDate: addDays(today, 1), lastDate: addDays(today, DAYS_PER_WEEK) };
}

function findStepDifference(
  step: PlannedStep,
  usual: PlannedStep | undefined,
  hasUsualDay: boolean,
): Difference | null {
  if (step.isResting) return { kind: 'resting' };
  if (!step.routine) return { kind: 'oneOff' };
  if (!usual) return hasUsualDay ? { kind: 'added' } : null;
  if (usual.step.title !== step.step.title) return { kind: 'added' };
  const usualTime = usual.step.time;
  return usualTime && usualTime !== step.step.time ? { kind: 'moved', usualTime } : null;
}

function compareWithUsual(allSteps: PlannedStep[], date: string): UpcomingStep[] {
  const usualDate = addDays(date, -DAYS_PER_WEEK);
  const steps = allSteps.filter((step) => step.date === date);
  const usualSteps = allSteps.filter((step) => step.routine && step.date === usualDate);
  // Before the first routine there is no usual day, and marking every step would say nothing.
  const hasUsualDay = allSteps.some((step) => step.routine && step.date <= usualDate);
  const findStep = (candidates: PlannedStep[], { stepId }: PlannedStep) =>
    candidates.find((candidate) => candidate.stepId === stepId);

  const removedSteps = usualSteps
    .filter((usual) => !findStep(steps, usual))
    .map((usual): UpcomingStep => {
      const id = buildOccurrenceId(usual.stepId, date);
      return { ...usual, id, date, dueAt: null, mark: null, difference: { kind: 'removed' } };
    });
  return [
    ...steps.map((step) => ({
      ...step,
      difference: findStepDifference(step, findStep(usualSteps, step), hasUsualDay),
    })),
    ...removedSteps,
  ];
}

/** A dose need not be weekly, so its usual is its latest occurrence up to `today`. */
function findDoseDifference(
  dose: DoseOccurrence,
  allDoses: DoseOccurrence[],
  today: string,
): Difference | null {
  const usual = allDoses
    .filter(({ slotId, date }) => slotId === dose.slotId && date <= today)
    .at(-1);
  if (!usual) return { kind: 'added' };
  const usualTime = getWallTime(usual.dueAt, usual.zone);
  return usualTime === getWallTime(dose.dueAt, dose.zone) ? null : { kind: 'moved', usualTime };
}

export async function loadWeekAhead(
  reader: RecordReader,
  zones: Timeline<string>,
  today: string,
): Promise<UpcomingDay[]> {
  const week = getWeekAhead(today);
  const firstDate = addDays(week.firstDate, -DAYS_PER_WEEK);
  const [allSteps, allDoses, appointments] = await Promise.all([
    loadPlannedSteps(reader, zones, { ...week, firstDate }),
    loadDoseOccurrences(reader, zones, { ...week, firstDate }),
    loadNextAppointments(reader, today),
  ]);
  const zone = getLatestValue(zones);
  const getMidnight = (date: string) => resolveWallTime(date, '00:00', zone);
  return listDates(week).map((date) => ({
    date,
    steps: compareWithUsual(allSteps, date),
    doses: allDoses
      .filter((dose) => dose.date === date)
      .map((dose) => ({ ...dose, difference: findDoseDifference(dose, allDoses, today) })),
    appointments: appointments.filter(
      (appointment) => getAppointmentDate(appointment, zone) === date,
    ),
    hasClockChange: getMidnight(addDays(date, 1)) - getMidnight(date) !== DAY_MS,
  }));
}
