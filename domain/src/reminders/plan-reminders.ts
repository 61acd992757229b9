import { groupBy } from '../group-by';
import { MISSED_AFTER_MS } from '../schedule/occurrence';
import { DAY_MS } from '../time/clock';
import { addDays } from '../time/local-date';
import { getLocalDate, resolveWallTime } from '../time/zone';
import { buildTriggers, type PlannedNotification, type PlanWindow } from './build-triggers';
import { getKindPriority, REMINDER_KINDS, type Reminder } from './reminder';

/** iOS keeps 64 pending requests and Android throws at 500. The web has timers in an open page. */
const PLATFORM_LIMITS = {
  ios: { maxPendingCount: 60, firesWhileClosed: true },
  android: { maxPendingCount: 400, firesWhileClosed: true },
  web: { maxPendingCount: Infinity, firesWhileClosed: false },
};
export type ReminderPlatform = keyof typeof PLATFORM_LIMITS;

const WINDOW_DAY_COUNT = 14;
const WEEK_MS = 7 * DAY_MS;
const RENEWAL_TIME = '12:00';

export interface ReminderSchedule {
  reminders: Reminder[];
  /** True if the schedule after the window is not a weekly repeat of the one inside it. */
  changesAfterWindow: boolean;
}

export interface ReminderPlan {
  notifications: PlannedNotification[];
  /** When the plan stops being complete unless the app runs again. Null if it never does. */
  renewAt: number | null;
}

export function getPlanWindow(now: number, zone: string): PlanWindow {
  return { now, zone, lastDate: addDays(getLocalDate(now, zone), WINDOW_DAY_COUNT) };
}

/** The coming week before what follows; within each, by kind and then soonest first. */
function sortByPriority(notifications: PlannedNotification[], now: number): PlannedNotification[] {
  const getRank = ({ fireAt, reminders }: PlannedNotification) =>
    getKindPriority(reminders[0]) + (fireAt > now + WEEK_MS ? REMINDER_KINDS.length : 0);
  return [...notifications].sort(
    (first, second) => getRank(first) - getRank(second) || first.fireAt - second.fireAt,
  );
}

/** A step or dose with a date trigger in the window's last week has none in the week after. */
function endsWithWindow({ trigger, date, reminders }: PlannedNotification, lastDate: string) {
  return (
    trigger.type === 'date' &&
    date > addDays(lastDate, -7) &&
    reminders.some(({ kind }) => kind !== 'appointment')
  );
}

/** Decides which notifications the system holds, within the limits of `platform`. */
export function planReminders(
  schedule: ReminderSchedule,
  window: PlanWindow,
  platform: ReminderPlatform,
): ReminderPlan {
  const { now, zone, lastDate } = window;
  const { maxPendingCount, firesWhileClosed } = PLATFORM_LIMITS[platform];
  // One request is reserved for the renewal notification.
  const capacity = maxPendingCount - 1;
  // Android can deliver up to an hour late, so what is still due stays in the plan.
  const reminders = schedule.reminders.filter(({ fireAt }) => fireAt >= now - MISSED_AFTER_MS);

  let candidates = buildTriggers(reminders, window, firesWhileClosed);
  if (candidates.length > capacity) {
    // Merged with a weekday step, a daily dose needs seven triggers. Alone, it needs one.
    const groups = groupBy(reminders, ({ kind }) => kind === 'dose');
    candidates = [...groups.values()].flatMap((group) =>
      buildTriggers(group, window, firesWhileClosed),
    );
  }

  const sorted = sortByPriority(candidates, now);
  const notifications = sorted.slice(0, capacity);
  const gapTimes = sorted
    .slice(capacity)
    .map(({ fireAt }) => fireAt)
    .filter((fireAt) => fireAt > now);
  if (schedule.changesAfterWindow || notifications.some((item) => endsWithWindow(item, lastDate))) {
    gapTimes.push(resolveWallTime(lastDate, RENEWAL_TIME, zone));
  }
  return {
    notifications,
    renewAt: firesWhileClosed && gapTimes.length > 0 ? Math.min(...gapTimes) : null,
  };
}
