import * as z from 'zod';
import { activitySchema, routineEntities } from '../entities/routines';
import { idSchema, wallTimeSchema } from '../fields';
import { addMinutes, getMinuteOfDay, MINUTES_PER_DAY } from '../time/wall-time';
import { getStartTime, type SavedRoutine } from './saved-routine';
import { computeDayOffsets, MAX_DAY_OFFSET } from './step-order';

/** At clock times on chosen days, at any time on chosen days, or whenever the user starts it. */
export const SCHEDULE_KINDS = ['timed', 'anyTime', 'onDemand'] as const;
const MAX_STEP_COUNT = 50;

/** `time` is what was typed. It is kept while the routine is untimed, and empty means no time. */
const stepDraftSchema = activitySchema.extend({ id: idSchema, time: z.string().trim() });
export type StepDraft = z.output<typeof stepDraftSchema>;

export function parseStepTime({ time }: { time: string }): string | null {
  return wallTimeSchema.safeParse(time).data ?? null;
}

const { name, days, changeNotice, readAloud } = routineEntities.routine.schema.shape;

export const routineDraftSchema = z
  .object({
    name,
    scheduleKind: z.enum(SCHEDULE_KINDS),
    days,
    changeNotice: changeNotice.unwrap(),
    readAloud: readAloud.unwrap(),
    steps: z.array(stepDraftSchema).min(1).max(MAX_STEP_COUNT),
  })
  .superRefine((draft, context) => {
    const addIssue = (path: PropertyKey[], messageKey: string) =>
      context.addIssue({ code: 'custom', path, params: { messageKey } });

    if (draft.scheduleKind !== 'onDemand' && draft.days.length === 0) {
      addIssue(['days'], 'routines.editor.noDays');
    }
    if (draft.scheduleKind !== 'timed') return;
    for (const [index, step] of draft.steps.entries()) {
      if (step.time && !parseStepTime(step)) addIssue(['steps', index, 'time'], 'validation.time');
    }
    const overflowIndex = computeDayOffsets(draft.steps.map(parseStepTime)).findIndex(
      (dayOffset) => dayOffset > MAX_DAY_OFFSET,
    );
    if (overflowIndex >= 0) {
      addIssue(['steps', overflowIndex, 'time'], 'routines.editor.secondMidnight');
    }
  });
export type RoutineDraft = z.output<typeof routineDraftSchema>;

export const EMPTY_ROUTINE_DRAFT: RoutineDraft = {
  name: '',
  scheduleKind: 'timed',
  days: [0, 1, 2, 3, 4, 5, 6],
  changeNotice: false,
  readAloud: false,
  steps: [],
};

export const EMPTY_STEP_DRAFT = {
  title: '',
  time: '08:00',
  durationMin: 10,
  picture: null,
  reminder: true,
  essential: false,
};

function getScheduleKind(saved: SavedRoutine): RoutineDraft['scheduleKind'] {
  if (saved.routine.days.length === 0) return 'onDemand';
  return getStartTime(saved) ? 'timed' : 'anyTime';
}

export function toRoutineDraft(saved: SavedRoutine): RoutineDraft {
  const { name, days, changeNotice, readAloud } = saved.routine;
  const steps = saved.steps.map((step) =>
    stepDraftSchema.parse({ ...step, time: step.time ?? '' }),
  );
  return { name, scheduleKind: getScheduleKind(saved), days, changeNotice, readAloud, steps };
}

/** A duration that is still being typed counts as none. */
function getValidDuration({ durationMin }: StepDraft): number {
  return activitySchema.shape.durationMin.safeParse(durationMin).data ?? 0;
}

/** The new step starts when the last timed step ends. */
export function appendStep(
  steps: readonly StepDraft[],
  fields: Partial<StepDraft> & { id: string },
): StepDraft[] {
  const last = steps.filter(parseStepTime).at(-1);
  const time = last ? addMinutes(last.time, getValidDuration(last)) : EMPTY_STEP_DRAFT.time;
  return [...steps, { ...EMPTY_STEP_DRAFT, time, ...fields }];
}

/** Completes each step, starting one that has no time when the step before it ends. */
export function fillStepTimes(
  steps: readonly (Partial<StepDraft> & { id: string })[],
): StepDraft[] {
  return steps.reduce<StepDraft[]>(
    (earlierSteps, { time, ...fields }) =>
      appendStep(earlierSteps, time ? { ...fields, time } : fields),
    [],
  );
}

function countMinutesUntil(fromTime: string, toTime: string): number {
  return (getMinuteOfDay(toTime) - getMinuteOfDay(fromTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/**
 * Exchanges the steps at `index` and `index + 1`. The pair keeps its start time and the pause
 * between its steps, so reordering never pushes a step to the next day.
 */
export function swapSteps(steps: readonly StepDraft[], index: number): StepDraft[] {
  const [first, second, ...following] = steps.slice(index);
  if (!first || !second) return [...steps];
  const preceding = steps.slice(0, index);
  if (!parseStepTime(first) || !parseStepTime(second)) {
    return [...preceding, second, first, ...following];
  }

  const pauseMin = Math.max(
    countMinutesUntil(first.time, second.time) - getValidDuration(first),
    0,
  );
  const nextTimed = following.find(parseStepTime);
  const offsetMin = Math.min(
    getValidDuration(second) + pauseMin,
    nextTimed ? countMinutesUntil(first.time, nextTimed.time) : Infinity,
  );
  return [
    ...preceding,
    { ...second, time: first.time },
    { ...first, time: addMinutes(first.time, offsetMin) },
    ...following,
  ];
}
