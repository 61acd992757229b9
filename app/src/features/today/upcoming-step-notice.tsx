import type { DayPlan } from '@steady/domain/routines/day-plan';
import { findUpcomingStep } from '@steady/domain/routines/step-timer';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../data/subject/viewer';
import { useAnnouncement } from '../../ui/use-announcement';
import { NextStepPanel } from '../follow/next-step-panel';
import { ReadAloudButton } from '../speech/read-aloud-button';

/** The notice before a change of activity, for a routine that is not followed step by step. */
export function UpcomingStepNotice({ plan, now }: { plan: DayPlan; now: number }) {
  const { t } = useTranslation();
  const { preferences, isSimpleMode } = useViewer();
  const isFocused = useIsFocused();
  const next = findUpcomingStep(plan.steps, now);
  const text = next && t('today.follow.soon', { title: next.step.title });
  useAnnouncement(isFocused ? text : undefined);
  if (!text) return null;

  return (
    <>
      <NextStepPanel next={next} changeNotice={text} />
      {(isSimpleMode || next.routine?.readAloud) && (
        <ReadAloudButton size="small" text={text} autoPlay={isFocused && preferences.sound} />
      )}
    </>
  );
}
