import type { EntityData } from '@steady/domain/entities/registry';
import type { Activity } from '@steady/domain/entities/routines';
import type { RecordEdit } from '@steady/domain/records/edits';
import { EMPTY_ROUTINE_DRAFT, EMPTY_STEP_DRAFT } from '@steady/domain/routines/routine-draft';

type TestRoutine = Partial<EntityData<'routine'>> & {
  name: string;
  steps: (Partial<Activity> & { title: string })[];
};

const toId = (text: string) => text.toLowerCase().replaceAll(/\W+/g, '-');

/** A daily routine, unless `days` says otherwise. Ids derive from names: "Brush teeth" is `brush-teeth`. */
export function buildRoutineEdits({ steps, ...routine }: TestRoutine): RecordEdit[] {
  const routineId = toId(routine.name);
  const data = { days: EMPTY_ROUTINE_DRAFT.days, active: true, ...routine };
  return [
    { entity: 'routine', id: routineId, data },
    ...steps.map((step, order): RecordEdit => ({
      entity: 'routineStep',
      id: toId(step.title),
      data: { ...EMPTY_STEP_DRAFT, time: null, routineId, order, ...step },
    })),
  ];
}

export const MORNING: TestRoutine = {
  name: 'Morning',
  steps: [
    { title: 'Get dressed', time: '08:00' },
    { title: 'Breakfast', time: '08:10', durationMin: 20, essential: true },
    { title: 'Brush teeth', time: '08:30' },
  ],
};

export const NIGHT_SHIFT: TestRoutine = {
  name: 'Night shift',
  days: [4],
  steps: [
    { title: 'Start work', time: '22:00' },
    { title: 'Meal break', time: '02:00' },
    { title: 'Go home', time: '06:30' },
  ],
};

export const LAUNDRY: TestRoutine = {
  name: 'Laundry',
  days: [],
  steps: [{ title: 'Collect clothes' }, { title: 'Start the machine' }, { title: 'Hang clothes' }],
};

/** A daily dose at 08:20, for tests of how routines and doses share a day. */
export const VITAMIN_EDIT: RecordEdit = {
  entity: 'medication',
  id: 'vitamin',
  data: {
    name: 'Vitamin D',
    dose: '1 tablet',
    frequency: { kind: 'daily' },
    times: [{ slotId: 'vitamin-slot', time: '08:20' }],
    startDate: null,
    endDate: null,
    active: true,
  },
};
