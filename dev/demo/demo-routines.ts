import type { RecordEdit } from '@steady/domain/records/edits';
import { buildStepMarkEdit } from '@steady/domain/routines/planned-step';
import { buildOccurrenceId } from '@steady/domain/schedule/occurrence';
import { WORKDAYS, type DemoDay, type TimedEdit } from './demo-day';

function defineStep(time: string, title: string, durationMin: number, pictureName: string) {
  return { time, title, durationMin, picture: { kind: 'bundled', name: pictureName } } as const;
}

const ROUTINES = [
  {
    id: 'morning',
    name: 'Morning',
    days: WORKDAYS,
    steps: [
      defineStep('07:30', 'Get dressed', 10, 't-shirt'),
      defineStep('07:45', 'Breakfast', 20, 'bowl-with-spoon'),
      defineStep('08:10', 'Brush teeth', 5, 'toothbrush'),
      defineStep('08:20', 'Pack my bag', 5, 'backpack'),
      defineStep('08:30', 'Take the bus', 30, 'bus'),
    ],
  },
  {
    id: 'weekend',
    name: 'Weekend morning',
    days: [0, 6],
    steps: [
      defineStep('09:30', 'Breakfast', 30, 'cooking'),
      defineStep('10:15', 'Water the plants', 10, 'potted-plant'),
      defineStep('11:00', 'Walk in the park', 60, 'deciduous-tree'),
    ],
  },
  {
    id: 'evening',
    name: 'Evening',
    days: [0, ...WORKDAYS, 6],
    steps: [
      defineStep('17:30', 'Quiet time', 30, 'headphone'),
      defineStep('19:00', 'Dinner', 30, 'spaghetti'),
      defineStep('21:00', 'Shower', 15, 'shower'),
      defineStep('22:00', 'Read in bed', 20, 'open-book'),
    ],
  },
];
const ESSENTIAL_TITLES = ['Breakfast', 'Brush teeth', 'Dinner'];

export function buildRoutineEdits(): RecordEdit[] {
  return ROUTINES.flatMap(({ id: routineId, name, days, steps }): RecordEdit[] => [
    { entity: 'routine', id: routineId, data: { name, days, active: true } },
    ...steps.map((step, order): RecordEdit => {
      const essential = ESSENTIAL_TITLES.includes(step.title);
      const data = { ...step, routineId, order, essential, reminder: order === 0 };
      return { entity: 'routineStep', id: `${routineId}-${order}`, data };
    }),
  ]);
}

/** Most steps are done, a few are skipped, and a few are left to be missed. */
export function generateStepMarks({ date, weekday, random, drawInstant }: DemoDay): TimedEdit[] {
  const steps = ROUTINES.filter(({ days }) => days.includes(weekday)).flatMap((routine) =>
    routine.steps.map((step, order) => ({ ...step, stepId: `${routine.id}-${order}` })),
  );
  return steps
    .filter(() => random.drawBoolean(0.9))
    .map(({ stepId, time, durationMin }) => {
      const at = drawInstant(time, durationMin);
      const status = random.drawBoolean(0.9) ? 'done' : 'skipped';
      const occurrence = { id: buildOccurrenceId(stepId, date), stepId, date };
      return { at, edit: buildStepMarkEdit(occurrence, status, at) };
    });
}
