import { groupBy } from '../group-by';
import { HOUR_MS, MINUTE_MS } from '../time/clock';
import { countDaysBetween, getWeekday, listDates } from '../time/local-date';
import { getLocalDate, getWallTime, resolveWallTime } from '../time/zone';
import { getKindPriority, type Reminder } from './reminder';
import { MIN_LEAD_TIME_MS, type Trigger } from './trigger';

/** One person's reminders of one minute, highest priority first. `date` and `time` are the device's. */
interface Firing {
  reminders: [Reminder, ...Reminder[]];
  fireAt: number;
  date: string;
  time: string;
}

/** A trigger with its first firing. */
export interface PlannedNotification extends Firing {
  trigger: Trigger;
  /** The system may be about to deliver it, and scheduling it again would lose that delivery. */
  isDue: boolean;
}

export interface PlanWindow {
  now: number;
  /** The device's zone, which repeating triggers follow. */
  zone: string;
  /** Step and dose reminders are complete up to and including this date. */
  lastDate: string;
}

function compareReminders(first: Reminder, second: Reminder): number {
  return getKindPriority(first) - getKindPriority(second);
}

function mergeByMinute(reminders: Reminder[], zone: string): Firing[] {
  const groups = groupBy(
    [...reminders].sort(compareReminders),
    ({ ownerId, fireAt }) => `${ownerId} ${Math.floor(fireAt / MINUTE_MS)}`,
  );
  return [...groups.values()]
    .map((group) => {
      const fireAt = Math.max(...group.map((reminder) => reminder.fireAt));
      return {
        reminders: group,
        fireAt,
        date: getLocalDate(fireAt, zone),
        time: getWallTime(fireAt, zone),
      };
    })
    .sort((first, second) => first.fireAt - second.fireAt);
}

/** Firings with the same key have the same text and targets, so one trigger can serve them all. */
function getSeriesKey(firing: Firing): string {
  const contents = firing.reminders.map(({ ownerId, recordId, slotId, name, time, date }) => [
    ownerId,
    recordId,
    slotId,
    name,
    time,
    countDaysBetween(date, firing.date),
  ]);
  return JSON.stringify([firing.time, contents]);
}

/** Neither platform documents what a repeating trigger does in the hour that occurs twice. */
function isInRepeatedHour({ fireAt, time }: Firing, zone: string): boolean {
  return getWallTime(fireAt + HOUR_MS, zone) === time;
}

function isFiringDue({ fireAt }: Firing, now: number): boolean {
  return fireAt < now + MIN_LEAD_TIME_MS;
}

function toDateNotification(firing: Firing, now: number): PlannedNotification {
  return {
    ...firing,
    trigger: { type: 'date', at: firing.fireAt },
    isDue: isFiringDue(firing, now),
  };
}

/**
 * A repeating trigger cannot skip a date, so it is used only if `firings` has every date on which
 * it would fire. That keeps a dose that was marked early from being prompted.
 */
function toRepeatingNotification(
  firings: Firing[],
  type: 'daily' | 'weekly',
  { now, zone, lastDate }: PlanWindow,
): PlannedNotification | null {
  const next = firings.find(({ fireAt }) => fireAt > now);
  if (!next || firings.length < 2) return null;

  const { time } = next;
  const weekday = getWeekday(next.date);
  const today = getLocalDate(now, zone);
  const isExact = listDates({ firstDate: today, lastDate })
    .filter((date) => type === 'daily' || getWeekday(date) === weekday)
    .filter((date) => date > today || resolveWallTime(date, time, zone) > now)
    .every((date) => firings.some((firing) => firing.date === date));
  if (!isExact || firings.some((firing) => isInRepeatedHour(firing, zone))) return null;

  return {
    ...next,
    trigger: type === 'daily' ? { type, time } : { type, weekday, time },
    isDue: firings.some((firing) => isFiringDue(firing, now)),
  };
}

function buildSeriesNotifications(series: Firing[], window: PlanWindow): PlannedNotification[] {
  const daily = toRepeatingNotification(series, 'daily', window);
  if (daily) return [daily];
  return [...groupBy(series, ({ date }) => getWeekday(date)).values()].flatMap(
    (firings) =>
      toRepeatingNotification(firings, 'weekly', window) ??
      firings.map((firing) => toDateNotification(firing, window.now)),
  );
}

/** The fewest triggers that fire for each of `reminders`, and at no other time in `window`. */
export function buildTriggers(
  reminders: Reminder[],
  window: PlanWindow,
  canRepeat: boolean,
): PlannedNotification[] {
  const firings = mergeByMinute(reminders, window.zone);
  if (!canRepeat) return firings.map((firing) => toDateNotification(firing, window.now));
  return [...groupBy(firings, getSeriesKey).values()].flatMap((series) =>
    buildSeriesNotifications(series, window),
  );
}
