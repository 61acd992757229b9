import { MISSED_AFTER_MS } from '../schedule/occurrence';
import { MINUTE_MS } from '../time/clock';
import type { PlannedStep } from './planned-step';

/** What places a step, a dose or an appointment on Today. */
export interface AgendaItem {
  id: string;
  date: string;
  /** Null if it has no clock time. */
  dueAt: number | null;
  /** It stays current until at least this instant: a long step's end, or a snooze's. */
  endsAt: number | null;
  markedAt: number | null;
  /** Keeps yesterday's item on the agenda although it is overdue. */
  isCarriedOver?: boolean;
}

export interface Agenda<Item> {
  /** Timed, unmarked, and current or still to come. The first is the one to do. */
  pending: Item[];
  untimed: Item[];
  /** Past and unmarked. */
  overdue: Item[];
  finished: Item[];
}

export interface AgendaTime {
  now: number;
  today: string;
  /** The first instant of `today`. */
  midnight: number;
}

function getGroup({ dueAt, endsAt, markedAt }: AgendaItem, now: number): keyof Agenda<unknown> {
  if (markedAt !== null) return 'finished';
  if (dueAt === null) return 'untimed';
  return now <= Math.max(dueAt + MISSED_AFTER_MS, endsAt ?? 0) ? 'pending' : 'overdue';
}

export function toAgendaItem({ id, date, dueAt, step, mark }: PlannedStep): AgendaItem {
  const endsAt = dueAt === null ? null : dueAt + step.durationMin * MINUTE_MS;
  return { id, date, dueAt, endsAt, markedAt: mark?.at ?? null };
}

export function isStepPending(step: PlannedStep, now: number): boolean {
  return getGroup(toAgendaItem(step), now) === 'pending';
}

/** Yesterday's item stays past midnight while it is pending, and if it was due or marked today. */
function isOnAgenda(item: AgendaItem, { now, today, midnight }: AgendaTime): boolean {
  return (
    item.date === today ||
    item.isCarriedOver === true ||
    getGroup(item, now) === 'pending' ||
    Math.max(item.dueAt ?? 0, item.markedAt ?? 0) >= midnight
  );
}

/** Groups yesterday's and today's `items` in time order. Equal times keep their given order. */
export function buildAgenda<Item extends AgendaItem>(
  items: readonly Item[],
  time: AgendaTime,
): Agenda<Item> {
  const agenda: Agenda<Item> = { pending: [], untimed: [], overdue: [], finished: [] };
  const getSortTime = ({ dueAt, markedAt }: Item) => dueAt ?? markedAt ?? 0;
  const sortedItems = items
    .filter((item) => isOnAgenda(item, time))
    .sort((a, b) => getSortTime(a) - getSortTime(b));
  for (const item of sortedItems) agenda[getGroup(item, time.now)].push(item);
  return agenda;
}
