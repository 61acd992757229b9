import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import { loadRoutineChanges } from '@steady/domain/routines/routine-changes';
import { addDays } from '@steady/domain/time/local-date';
import { useRecordQuery } from '../../../data/queries/use-records';
import { useWorkspace } from '../../../data/session/session-context';
import { useSubjectDay } from '../../../data/subject/use-now';

export const CHANGE_HISTORY_DAYS = 30;

/** Other people's recent changes, newest first, and those of them that the owner has not seen. */
export function useRoutineChanges() {
  const { personId } = useWorkspace();
  const since = Date.parse(addDays(useSubjectDay().today, -CHANGE_HISTORY_DAYS));
  return useRecordQuery(['routineChanges', since], async (reader) => {
    const [changes, review] = await Promise.all([
      loadRoutineChanges(reader, { viewerId: personId, since }),
      reader.get('routineChangeReview', SINGLETON_ID),
    ]);
    const unreviewedChanges = changes.filter(
      ({ at, undoEdits }) => at > (review?.reviewedUntil ?? 0) && undoEdits.length > 0,
    );
    return { changes, unreviewedChanges };
  });
}
