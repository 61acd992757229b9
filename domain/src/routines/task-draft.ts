import * as z from 'zod';
import { activitySchema } from '../entities/routines';
import { localDateSchema } from '../fields';
import type { RecordEdit } from '../records/edits';
import type { RecordOf } from '../records/record';
import { EMPTY_STEP_DRAFT, parseStepTime } from './routine-draft';

/** A one-off task as it is typed. An empty `time` means any time of day. */
export function defineTaskDraftSchema(earliestDate: string) {
  return activitySchema.extend({
    date: localDateSchema.refine((date) => date >= earliestDate, {
      params: { messageKey: 'today.task.pastDate' },
    }),
    time: z
      .string()
      .trim()
      .refine((time) => !time || parseStepTime({ time }), {
        params: { messageKey: 'validation.time' },
      }),
  });
}

type TaskDraft = z.output<ReturnType<typeof defineTaskDraftSchema>>;
type SavedTask = RecordOf<'oneOffTask'> | null;

/** A new task is essential, so that one added on a low-energy day is not hidden when saved. */
export function toTaskDraft(saved: SavedTask, defaultDate: string): TaskDraft {
  return {
    ...EMPTY_STEP_DRAFT,
    essential: true,
    date: defaultDate,
    ...saved,
    time: saved?.time ?? '',
  };
}

export function buildTaskEdit(
  id: string,
  draft: TaskDraft,
  saved: SavedTask,
  now: number,
): RecordEdit {
  const time = parseStepTime(draft);
  const plannedAt = saved?.date === draft.date && saved.time === time ? saved.plannedAt : now;
  return { entity: 'oneOffTask', id, data: { ...draft, time, plannedAt } };
}
