import { compareKeys } from '../compare-keys';
import { SINGLETON_ID } from '../entities/define-entity';
import { toRecordRange } from '../records/range';
import type { RecordReader } from '../records/reader';
import type { RecordOf } from '../records/record';
import { buildOccurrenceId, resolveOccurrence, type ResolvedSlot } from '../schedule/occurrence';
import type { Timeline } from '../schedule/timeline';
import { addDays, getWeekday, listDates, type Period } from '../time/local-date';
import { applyAdjustments, buildRunId } from './adjustments';
import { isTimedStep, type PlannedStep, type StepOccurrence } from './planned-step';
import { loadRoutineTimelines, type RoutineVersion, type StepVersion } from './routine-timelines';

/** An untimed step follows edits until its day ends. */
const END_OF_DAY = '23:59';

interface ResolveContext {
  zones: Timeline<string>;
  marksById: Map<string, RecordOf<'stepCompletion'>>;
}

type StepIdentity = Pick<PlannedStep, 'id' | 'stepId' | 'routineId' | 'date' | 'mark'>;
type StepSlot = Omit<StepVersion, 'routine'> & Pick<PlannedStep, 'routine'>;

function identifyStep(
  key: Omit<StepIdentity, 'id' | 'mark'>,
  { marksById }: ResolveContext,
): StepIdentity {
  const id = buildOccurrenceId(key.stepId, key.date);
  return { ...key, id, mark: marksById.get(id) ?? null };
}

function toPlannedSlot(version: StepSlot) {
  return { version, time: version.step.time ?? END_OF_DAY, dayOffset: version.dayOffset };
}

function buildPlannedStep(
  identity: StepIdentity,
  { slot, zone, dueAt, isScored }: ResolvedSlot<{ version: StepSlot }>,
): PlannedStep {
  const timing = slot.version.step.time ? { dueAt, isScored } : { dueAt: null, isScored: false };
  return { ...identity, ...slot.version, ...timing, zone, delayMin: 0, isResting: false };
}

function omitRemoval(
  [initial, ...changes]: Timeline<RoutineVersion>,
  stepId: string,
): Timeline<RoutineVersion> {
  return [initial, ...changes.filter(({ value }) => value.has(stepId))];
}

function resolveRoutineSteps(
  [routineId, schedule]: [string, Timeline<RoutineVersion>],
  date: string,
  context: ResolveContext,
): PlannedStep[] {
  const weekday = getWeekday(date);
  const stepIds = new Set(schedule.flatMap(({ value }) => [...value.keys()]));
  return [...stepIds].flatMap((stepId) => {
    const identity = identifyStep({ routineId, stepId, date }, context);
    const planSlot = (routineVersion: RoutineVersion) => {
      const version = routineVersion.get(stepId);
      const isPlanned = version?.routine.active && version.routine.days.includes(weekday);
      return isPlanned ? toPlannedSlot(version) : null;
    };
    const { mark } = identity;
    const resolved = resolveOccurrence({
      date,
      // An offline device can mark a step that another device has removed. The mark still counts.
      schedule: mark ? omitRemoval(schedule, stepId) : schedule,
      zones: context.zones,
      markedAt: mark?.at,
      planSlot,
    });
    return resolved ? [buildPlannedStep(identity, resolved)] : [];
  });
}

function resolveTask(task: RecordOf<'oneOffTask'>, context: ResolveContext): PlannedStep[] {
  const identity = identifyStep({ routineId: task.id, stepId: task.id, date: task.date }, context);
  const version = { routine: null, step: task, stepIndex: 0, stepCount: 1, dayOffset: 0 };
  const resolved = resolveOccurrence({
    date: task.date,
    schedule: [{ from: -Infinity, value: version }],
    zones: context.zones,
    markedAt: identity.mark?.at,
    planSlot: toPlannedSlot,
  });
  if (!resolved) return [];
  const isScored = resolved.isScored && resolved.dueAt >= task.plannedAt;
  return [buildPlannedStep(identity, { ...resolved, isScored })];
}

/** Every step and task whose `date` is in `period`, untimed and resting ones included. */
export async function loadPlannedSteps(
  reader: RecordReader,
  zones: Timeline<string>,
  period: Period,
): Promise<PlannedStep[]> {
  const range = toRecordRange(period);
  const [timelines, tasks, marks, adjustments, lowEnergyDays, historyStart] = await Promise.all([
    loadRoutineTimelines(reader, period),
    reader.list('oneOffTask', range),
    reader.list('stepCompletion', range),
    reader.list('routineAdjustment', range),
    reader.list('lowEnergyDay', range),
    reader.get('routineHistoryStart', SINGLETON_ID),
  ]);
  const context = { zones, marksById: new Map(marks.map((mark) => [mark.id, mark])) };
  const adjustmentsById = new Map(adjustments.map((adjustment) => [adjustment.id, adjustment]));
  const lowEnergyDates = new Set(lowEnergyDays.map(({ date }) => date));

  const routineSteps = listDates(period).flatMap((date) =>
    [...timelines].flatMap((entry) => resolveRoutineSteps(entry, date, context)),
  );
  return [...routineSteps, ...tasks.flatMap((task) => resolveTask(task, context))]
    .filter(({ date, dayOffset }) => !historyStart || addDays(date, dayOffset) >= historyStart.date)
    .map((step) =>
      applyAdjustments(step, adjustmentsById.get(buildRunId(step)), lowEnergyDates.has(step.date)),
    );
}

/** The steps that are reminded and scored: timed and not resting, in order of `dueAt`. */
function selectStepOccurrences(steps: readonly PlannedStep[]): StepOccurrence[] {
  return steps
    .filter(isTimedStep)
    .filter(({ isResting }) => !isResting)
    .sort((a, b) => a.dueAt - b.dueAt || a.stepIndex - b.stepIndex || compareKeys(a.id, b.id));
}

/** A night shift belongs to the date on which it starts: begin `period` a day early to see its end. */
export async function loadStepOccurrences(
  reader: RecordReader,
  zones: Timeline<string>,
  period: Period,
): Promise<StepOccurrence[]> {
  return selectStepOccurrences(await loadPlannedSteps(reader, zones, period));
}
