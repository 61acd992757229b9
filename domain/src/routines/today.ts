import {
  getAppointmentDate,
  loadNextAppointments,
  splitAppointments,
  type Appointment,
} from '../health/appointments';
import { loadDoseOccurrences, type DoseOccurrence } from '../health/dose-occurrences';
import { isRecentUnmarkedDose } from '../health/unmarked-doses';
import type { RecordReader } from '../records/reader';
import type { Timeline } from '../schedule/timeline';
import { addDays } from '../time/local-date';
import { resolveWallTime } from '../time/zone';
import { buildAgenda, isStepPending, toAgendaItem, type Agenda, type AgendaItem } from './agenda';
import { loadDayPlan, type DayPlan } from './day-plan';
import type { PlannedStep } from './planned-step';

export interface TodayRecords {
  plan: DayPlan;
  doses: DoseOccurrence[];
  appointments: Appointment[];
  hasRoutines: boolean;
}

/**
 * A dose dated tomorrow belongs on Today if it falls within tonight's shift, or if it came due on
 * the previous clock before travel west moved the date back.
 */
function selectTodayDoses(
  doses: DoseOccurrence[],
  plan: DayPlan,
  zones: Timeline<string>,
): DoseOccurrence[] {
  const stepTimes = plan.steps.flatMap(({ dueAt, isResting }) => (isResting ? [] : (dueAt ?? [])));
  const latestDueAt = Math.max(...stepTimes, ...zones.map(({ from }) => from));
  return doses.filter(({ date, dueAt }) => date <= plan.date || dueAt <= latestDueAt);
}

/** Every read is bounded by date, so its cost does not depend on the length of the history. */
export async function loadTodayRecords(
  reader: RecordReader,
  zones: Timeline<string>,
  today: string,
): Promise<TodayRecords> {
  const dosePeriod = { firstDate: addDays(today, -1), lastDate: addDays(today, 1) };
  const [plan, doses, appointments, routines] = await Promise.all([
    loadDayPlan(reader, zones, today),
    loadDoseOccurrences(reader, zones, dosePeriod),
    loadNextAppointments(reader, today),
    reader.list('routine', { limit: 1 }),
  ]);
  return {
    plan,
    doses: selectTodayDoses(doses, plan, zones),
    appointments,
    hasRoutines: routines.length > 0,
  };
}

export type TodayItem = AgendaItem &
  (
    | { kind: 'step'; step: PlannedStep }
    | { kind: 'dose'; dose: DoseOccurrence }
    | { kind: 'appointment'; appointment: Appointment }
  );

export interface TodayAgenda extends Agenda<TodayItem> {
  /** The current item. It is in none of the lists. */
  current: TodayItem | null;
  /** Null if there is one today, because that is among the items. */
  laterAppointment: Appointment | null;
}

/**
 * An appointment cannot be marked, so once it has begun it loses priority. Something untimed is current
 * only when nothing timed is left.
 */
function findCurrentItem({ pending, untimed }: Agenda<TodayItem>, now: number): TodayItem | null {
  const isCandidate = ({ kind, dueAt }: TodayItem) => kind !== 'appointment' || (dueAt ?? 0) > now;
  return [...pending, ...untimed].find(isCandidate) ?? null;
}

/** The unmarked steps of each run that has not ended, so that a night shift keeps them past midnight. */
function listOpenSteps({ runs }: DayPlan, now: number): PlannedStep[] {
  return runs
    .filter(({ steps }) => steps.some((step) => !step.isResting && isStepPending(step, now)))
    .flatMap(({ steps }) => steps.filter(({ mark }) => !mark));
}

export function buildTodayAgenda(
  { plan, doses, appointments }: TodayRecords,
  { now, zone }: { now: number; zone: string },
): TodayAgenda {
  const today = plan.date;
  const { upcoming } = splitAppointments(appointments, now, today);
  const todayAppointments = upcoming.filter((item) => getAppointmentDate(item, zone) <= today);

  const openSteps = new Set(listOpenSteps(plan, now));
  const items = [
    ...plan.steps
      .filter(({ isResting }) => !isResting)
      .map((step): TodayItem => ({
        ...toAgendaItem(step),
        isCarriedOver: openSteps.has(step),
        kind: 'step',
        step,
      })),
    ...doses.map((dose): TodayItem => {
      const { id, date, dueAt, snoozedUntil: endsAt, mark } = dose;
      const timing = { date, dueAt, endsAt, markedAt: mark?.at ?? null };
      return { ...timing, id, isCarriedOver: isRecentUnmarkedDose(dose, now), kind: 'dose', dose };
    }),
    ...todayAppointments.map((appointment): TodayItem => {
      const timing = { date: today, dueAt: appointment.start, endsAt: now, markedAt: null };
      return { ...timing, id: appointment.id, kind: 'appointment', appointment };
    }),
  ];
  const agenda = buildAgenda(items, {
    now,
    today,
    midnight: resolveWallTime(today, '00:00', zone),
  });
  const current = findCurrentItem(agenda, now);
  return {
    ...agenda,
    current,
    pending: agenda.pending.filter((item) => item !== current),
    untimed: agenda.untimed.filter((item) => item !== current),
    laterAppointment: todayAppointments.length > 0 ? null : (upcoming[0] ?? null),
  };
}
