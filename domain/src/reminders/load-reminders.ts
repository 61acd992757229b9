import type { Preferences } from '../entities/person';
import { groupBy } from '../group-by';
import { getAppointmentDate, loadNextAppointments, type Appointment } from '../health/appointments';
import { loadDoseOccurrences, type DoseOccurrence } from '../health/dose-occurrences';
import type { Medication } from '../health/medication-schedule';
import type { RecordReader } from '../records/reader';
import { buildRunId } from '../routines/adjustments';
import type { StepOccurrence } from '../routines/planned-step';
import { loadStepOccurrences } from '../routines/step-occurrences';
import { MISSED_AFTER_MS } from '../schedule/occurrence';
import { buildZoneTimeline, getLatestValue } from '../schedule/timeline';
import { MINUTE_MS } from '../time/clock';
import { addDays, type Period } from '../time/local-date';
import { MINUTES_PER_DAY } from '../time/wall-time';
import { getLocalDate, getWallTime, resolveWallTime } from '../time/zone';
import type { PlanWindow } from './build-triggers';
import type { ReminderSchedule } from './plan-reminders';
import type { Reminder } from './reminder';

const ALL_DAY_REMINDER_TIME = '09:00';

type OwnerReminder = Omit<Reminder, 'ownerId'>;

function toStepReminders(steps: StepOccurrence[], isStartOnly: boolean): OwnerReminder[] {
  const runs = groupBy(
    steps.filter(({ step }) => step.reminder),
    buildRunId,
  );
  return [...runs.values()]
    .flatMap((run) => (isStartOnly ? run.slice(0, 1) : run))
    .filter(({ mark, isScored }) => isScored && !mark)
    .map(({ routineId, stepId, date, step, dueAt, zone }) => ({
      kind: 'step',
      recordId: routineId,
      slotId: stepId,
      date,
      time: getWallTime(dueAt, zone),
      name: step.title,
      fireAt: dueAt,
      expiresAt: dueAt + MISSED_AFTER_MS,
    }));
}

function toDoseReminder(dose: DoseOccurrence, showsName: boolean): OwnerReminder | null {
  const { medicationId, slotId, date, dueAt, zone, snoozedUntil } = dose;
  if (dose.mark || slotId === null) return null;
  return {
    kind: 'dose',
    recordId: medicationId,
    slotId,
    date,
    time: getWallTime(dueAt, zone),
    name: showsName ? dose.medication.name : null,
    fireAt: Math.max(dueAt, snoozedUntil ?? 0),
    expiresAt: Infinity,
  };
}

function toAppointmentReminder(appointment: Appointment, zone: string): OwnerReminder | null {
  const { id, start, reminderMin, onlyMe, title } = appointment;
  if (reminderMin === null) return null;
  const date = getAppointmentDate(appointment, zone);
  const target = {
    kind: 'appointment' as const,
    recordId: id,
    slotId: id,
    date,
    name: onlyMe ? null : title,
  };
  if (start !== null) {
    const fireAt = start - reminderMin * MINUTE_MS;
    return { ...target, time: getWallTime(start, zone), fireAt, expiresAt: start };
  }
  const reminderDate = addDays(date, -Math.ceil(reminderMin / MINUTES_PER_DAY));
  return {
    ...target,
    time: null,
    fireAt: resolveWallTime(reminderDate, ALL_DAY_REMINDER_TIME, zone),
    expiresAt: resolveWallTime(addDays(date, 1), '00:00', zone),
  };
}

function hasScheduleChangeAfter(
  { active, frequency, startDate, endDate }: Medication,
  { firstDate, lastDate }: Period,
): boolean {
  if (!active || frequency.kind === 'asNeeded') return false;
  if (endDate !== null) return endDate >= lastDate;
  return frequency.kind === 'interval' || (startDate !== null && startDate > firstDate);
}

interface ReminderQuery {
  ownerId: string;
  preferences: Pick<Preferences, 'medicationNamesInReminders' | 'remindAtRoutineStartOnly'>;
  window: PlanWindow;
}

/** One person's unmarked steps and doses from yesterday to the end of `window`, and their appointments. */
export async function loadReminders(
  reader: RecordReader,
  { ownerId, preferences, window }: ReminderQuery,
): Promise<ReminderSchedule> {
  const zones = buildZoneTimeline(await reader.list('zoneChange'), window.zone);
  const zone = getLatestValue(zones);
  const today = getLocalDate(window.now, zone);
  const period = { firstDate: addDays(today, -1), lastDate: window.lastDate };
  const [steps, doses, appointments, medications] = await Promise.all([
    loadStepOccurrences(reader, zones, period),
    loadDoseOccurrences(reader, zones, period),
    loadNextAppointments(reader, today),
    reader.list('medication'),
  ]);
  const reminders = [
    ...doses.flatMap((dose) => toDoseReminder(dose, preferences.medicationNamesInReminders) ?? []),
    ...appointments.flatMap((appointment) => toAppointmentReminder(appointment, zone) ?? []),
    ...toStepReminders(steps, preferences.remindAtRoutineStartOnly),
  ];
  return {
    reminders: reminders.map((reminder) => ({ ...reminder, ownerId })),
    changesAfterWindow: medications.some((medication) =>
      hasScheduleChangeAfter(medication, { ...period, firstDate: today }),
    ),
  };
}
