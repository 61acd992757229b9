import { SNOOZE_MINUTES } from '@steady/domain/health/dose-edits';
import {
  getDoseStatus,
  isScheduledDose,
  type DoseOccurrence,
} from '@steady/domain/health/dose-occurrences';
import { getLocalDate } from '@steady/domain/time/zone';
import Check from '@lucide/icons/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubjectTime } from '../../../data/subject/use-now';
import { useFormatter } from '../../../i18n/use-formatter';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { navigateBack } from '../../../ui/navigation';
import { Sheet } from '../../../ui/sheet';
import { TakenButton } from '../taken-button';
import { useDoseActions } from '../use-dose-actions';
import { DoseTimeForm } from './dose-time-form';

/** Every action that marks or corrects one dose. */
export function DoseActions({ dose }: { dose: DoseOccurrence }) {
  const { t } = useTranslation();
  const { now, today } = useSubjectTime();
  const { formatInstantTime } = useFormatter();
  const { canMark, canSnooze, tapLockStyle, setMark, markNow, snoozeDose } = useDoseActions();
  const [isAskingTime, setIsAskingTime] = useState(false);
  if (!canMark) return null;

  const status = getDoseStatus(dose, now);
  // On an earlier day's dose, "Taken now" would invite a second dose today.
  const canTakeNow = status !== 'taken' && (dose.date >= today || status === 'due');
  const canTakeOnTime = status !== 'taken' && status !== 'due' && dose.dueAt < now;

  async function markTakenAt(at: number): Promise<void> {
    // An as-needed dose has no scheduled date, so it moves to the day on which it was taken.
    const date = isScheduledDose(dose) ? dose.date : getLocalDate(at, dose.zone);
    await setMark({ ...dose, date }, { status: 'taken', at });
    setIsAskingTime(false);
    if (date !== dose.date) navigateBack();
  }

  return (
    <Column gap={8} style={tapLockStyle}>
      {canTakeNow && (
        <TakenButton dose={dose} variant="primary" icon={Check} label={t('health.dose.takeNow')} />
      )}
      {canTakeOnTime && (
        <Button
          variant={canTakeNow ? 'secondary' : 'primary'}
          label={t('health.dose.takeOnTime', { time: formatInstantTime(dose.dueAt, dose.zone) })}
          onPress={() => markTakenAt(dose.dueAt)}
        />
      )}
      <Button
        label={t(status === 'taken' ? 'health.dose.changeTime' : 'health.dose.takeAtOtherTime')}
        onPress={() => setIsAskingTime(true)}
      />
      {canSnooze && status === 'due' && (
        <Button
          label={t('health.dose.snoozeFor', { count: SNOOZE_MINUTES })}
          onPress={() => snoozeDose(dose)}
        />
      )}
      {isScheduledDose(dose) && status !== 'skipped' && (
        <Button
          label={t(dose.mark ? 'health.dose.changeToSkipped' : 'health.dose.skip')}
          onPress={() => markNow(dose, 'skipped')}
        />
      )}
      {dose.mark && <Button label={t('health.dose.clear')} onPress={() => setMark(dose, null)} />}
      {isAskingTime && (
        <Sheet
          title={t('health.dose.timeTitle')}
          closeLabel={t('common.cancel')}
          onClose={() => setIsAskingTime(false)}
        >
          <DoseTimeForm
            initialInstant={
              dose.mark?.status === 'taken' ? dose.mark.at : Math.min(dose.dueAt, now)
            }
            zone={dose.zone}
            onSave={markTakenAt}
          />
        </Sheet>
      )}
    </Column>
  );
}
