import type { Preferences } from '../entities/person';
import type { PictureRef } from '../fields';
import type { RecordReader } from '../records/reader';
import type { PlannedStep } from '../routines/planned-step';
import type { TodayAgenda, TodayItem } from '../routines/today';
import { HOUR_MS } from '../time/clock';

/** To someone who cannot read its time, a later step on top would mean "do this now". */
const MAX_CURRENT_STEP_LEAD_MS = HOUR_MS;
const NEXT_ITEM_COUNTS = { oneAtATime: 0, nowAndNext: 1, wholeDay: Infinity };

export interface SimpleDay {
  /** Always a step: a dose needs the guardian, so it must not block the routine. */
  currentStep: PlannedStep | null;
  /** The doses and appointments whose time has come. */
  due: TodayItem[];
  next: TodayItem[];
  overdue: TodayItem[];
}

/** As much of `agenda` as `structure` shows. A dose or appointment whose time has come always shows. */
export function buildSimpleDay(
  { current, pending, untimed, overdue }: TodayAgenda,
  structure: Preferences['dayStructure'],
  now: number,
): SimpleDay {
  const items = [...(current ? [current] : []), ...pending, ...untimed];
  const currentItem = items
    .filter((item) => item.kind === 'step')
    .find(({ dueAt }) => dueAt === null || dueAt - now <= MAX_CURRENT_STEP_LEAD_MS);
  const isUrgent = ({ kind, dueAt }: TodayItem) => kind !== 'step' && (dueAt ?? 0) <= now;
  const due = items.filter((item) => isUrgent(item) && item.dueAt !== null);
  return {
    currentStep: currentItem?.step ?? null,
    due,
    next: items
      .filter((item) => item !== currentItem && !due.includes(item))
      .filter((item, index) => index < NEXT_ITEM_COUNTS[structure] || isUrgent(item)),
    overdue: overdue.filter((item) => structure === 'wholeDay' || isUrgent(item)),
  };
}

export interface OnDemandRoutine {
  id: string;
  name: string;
  /** That of its first step that has one. */
  picture: PictureRef | null;
}

/** The routines with no days. Simple mode has no Routines screen to start them from. */
export async function loadOnDemandRoutines(reader: RecordReader): Promise<OnDemandRoutine[]> {
  const [routines, steps] = await Promise.all([reader.list('routine'), reader.list('routineStep')]);
  const stepsWithPicture = steps
    .filter(({ picture }) => picture)
    .sort((first, second) => first.order - second.order);
  return routines
    .filter(({ active, days }) => active && days.length === 0)
    .map(({ id, name }) => {
      const picture = stepsWithPicture.find(({ routineId }) => routineId === id)?.picture ?? null;
      return { id, name, picture };
    })
    .sort((first, second) => first.name.localeCompare(second.name));
}
