import { loadRoutineRun } from '@steady/domain/routines/routine-run';
import { isResumable } from '@steady/domain/routines/step-timer';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRecordQuery } from '../../data/queries/use-records';
import { useZones } from '../../data/subject/subject-provider';
import { useNow } from '../../data/subject/use-now';
import { List, ListRow } from '../../ui/list';
import { useStepTimers } from '../follow/use-step-timers';
import { getFollowPath } from '../routines/follow-path';
import { StepPicture } from '../routines/step-picture';

/** A link to resume each plan that was started on demand and is not finished. */
export function ContinueRows() {
  const { t } = useTranslation();
  const zones = useZones();
  const now = useNow();
  const timers = useStepTimers().timers.filter((timer) => isResumable(timer, now));
  const read = useRecordQuery(['startedRuns', timers, zones], (reader) =>
    Promise.all(timers.map((timer) => loadRoutineRun(reader, zones, timer))),
  );
  const nextSteps = (getReadValue(read) ?? [])
    .filter(({ isScheduled }) => !isScheduled)
    .flatMap(({ steps }) => steps.find(({ mark }) => !mark) ?? []);
  if (nextSteps.length === 0) return null;

  return (
    <List>
      {nextSteps.map((next) => (
        <ListRow
          key={next.id}
          title={t('today.continue', { name: next.routine?.name })}
          detail={next.step.title}
          leading={<StepPicture picture={next.step.picture} stepIndex={next.stepIndex} />}
          onPress={() => router.push(getFollowPath(next))}
        />
      ))}
    </List>
  );
}
