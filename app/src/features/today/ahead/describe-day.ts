import type { PictureRef } from '@steady/domain/fields';
import type { Difference, UpcomingDay } from '@steady/domain/routines/week-ahead';
import { getWallTime } from '@steady/domain/time/zone';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/formatter';
import { joinDetails } from '../../../i18n/join-details';
import { formatMedicationTitle } from '../../health/describe-medication';
import { describeStep } from '../../routines/describe-routine';

export interface DayEntry {
  id: string;
  /** The day offset, then the wall time. */
  sortKey: string;
  title: string;
  detail: string;
  picture: PictureRef | null;
  stepIndex: number | null;
  /** How it differs from usual. */
  note: string | null;
  /** The route that opens it. */
  path?: string;
}

const ALL_DAY_SORT_KEY = '';
const UNTIMED_SORT_KEY = '9';

/** A day's steps, doses and appointments as one list in time order. */
export function listDayEntries(
  day: UpcomingDay,
  zone: string,
  t: TFunction,
  formatter: Formatter,
): DayEntry[] {
  function describeDifference(difference: Difference | null): string | null {
    if (!difference) return null;
    if (difference.kind !== 'moved') return t(`today.ahead.differences.${difference.kind}`);
    return t('today.ahead.differences.moved', { time: formatter.formatTime(difference.usualTime) });
  }

  const steps = day.steps.map(
    ({ id, stepId, step, stepIndex, routine, dayOffset, difference }): DayEntry => ({
      id,
      sortKey: step.time
        ? `${dayOffset} ${step.time}`
        : `${UNTIMED_SORT_KEY} ${routine?.name ?? ''}`,
      title: step.title,
      detail: describeStep({ ...step, dayOffset, essential: false }, t, formatter),
      picture: step.picture,
      stepIndex: routine && stepIndex,
      note: describeDifference(difference),
      path: routine ? undefined : `/tasks/${stepId}`,
    }),
  );
  const doses = day.doses.map(({ id, dueAt, medication, difference }): DayEntry => ({
    id,
    sortKey: `0 ${getWallTime(dueAt, zone)}`,
    title: formatMedicationTitle(medication),
    detail: formatter.formatInstantTime(dueAt, zone),
    picture: medication.picture ?? { kind: 'bundled', name: 'pill' },
    stepIndex: null,
    note: describeDifference(difference),
  }));
  const appointments = day.appointments.map(({ id, start, title, place }): DayEntry => ({
    id,
    sortKey: start === null ? ALL_DAY_SORT_KEY : `0 ${getWallTime(start, zone)}`,
    title,
    detail: joinDetails(start !== null && formatter.formatInstantTime(start, zone), place),
    picture: { kind: 'bundled', name: 'spiral-calendar' },
    stepIndex: null,
    note: t('today.ahead.differences.appointment'),
    path: `/health/appointments/${id}`,
  }));
  return [...steps, ...doses, ...appointments].sort(
    (a, b) => a.sortKey.localeCompare(b.sortKey) || (a.stepIndex ?? 0) - (b.stepIndex ?? 0),
  );
}

export function summarizeDay(entries: DayEntry[], hasClockChange: boolean, t: TFunction): string {
  const count = entries.filter(({ note }) => note).length + (hasClockChange ? 1 : 0);
  if (count > 0) return t('today.ahead.differenceCount', { count });
  return t(entries.length > 0 ? 'today.ahead.sameAsUsual' : 'today.ahead.nothingPlanned');
}
