import { loadLastTakenMark } from '@steady/domain/health/medications';
import type { RecordOf } from '@steady/domain/records/record';
import { DAY_MS, MINUTE_MS } from '@steady/domain/time/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../../data/queries/read';
import { useRecordQuery } from '../../../data/queries/use-records';
import { useNow, useSubjectTime } from '../../../data/subject/use-now';
import { joinDetails } from '../../../i18n/join-details';
import { useFormatter } from '../../../i18n/use-formatter';
import { Button } from '../../../ui/button';
import { ListRow } from '../../../ui/list';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { Picture } from '../../pictures/picture';
import { formatMedicationTitle } from '../describe-medication';
import { DoseTimeForm } from '../doses/dose-time-form';
import { useDayFormatter } from '../use-day-formatter';
import { useDoseActions } from '../use-dose-actions';
import { useMarkAuthor } from '../use-mark-author';
import { useOwnerName } from '../use-owner-name';

function useLastTakenText(medicationId: string): string {
  const { t } = useTranslation();
  const now = useNow();
  const { formatDuration } = useFormatter();
  const { formatDayAndTime } = useDayFormatter();
  const read = useRecordQuery(['lastTakenMark', medicationId], (reader) =>
    loadLastTakenMark(reader, medicationId),
  );
  const mark = getReadValue(read) ?? null;
  const author = useMarkAuthor(mark);

  // "No dose recorded" must never be shown for a read that has not succeeded.
  if (read.status === 'loading') return t('common.loading');
  if (read.status !== 'ready') return t('common.loadFailed');
  if (!mark) return t('health.dose.neverTaken');
  const elapsedMs = now - mark.at;
  return joinDetails(
    t('health.dose.lastTaken', { time: formatDayAndTime(mark.at) }),
    elapsedMs >= MINUTE_MS &&
      elapsedMs < DAY_MS &&
      t('health.dose.elapsed', { duration: formatDuration(Math.floor(elapsedMs / MINUTE_MS)) }),
    author,
  );
}

/** Recording takes two taps, so the last dose is in view before another is added. */
export function AsNeededRow({ medication }: { medication: RecordOf<'medication'> }) {
  const { t } = useTranslation();
  const { now, zone } = useSubjectTime();
  const { canMark, recordAsNeededDose } = useDoseActions();
  const lastTakenText = useLastTakenText(medication.id);
  const ownerName = useOwnerName();
  const [sheet, setSheet] = useState<'now' | 'otherTime' | null>(null);
  const title = formatMedicationTitle(medication);

  async function recordDose(takenAt?: number): Promise<void> {
    await recordAsNeededDose(medication, takenAt);
    setSheet(null);
  }

  return (
    <>
      <ListRow
        title={title}
        detail={lastTakenText}
        leading={<Picture picture={medication.picture ?? 'pill'} size={40} />}
      />
      {canMark && (
        <Button
          size="small"
          label={t('health.dose.record')}
          spokenLabel={`${t('health.dose.record')}: ${medication.name}`}
          onPress={() => setSheet('now')}
          style={{ marginBottom: 12 }}
        />
      )}
      {sheet && (
        <Sheet
          title={joinDetails(ownerName, title)}
          closeLabel={t('common.cancel')}
          onClose={() => setSheet(null)}
        >
          <Text variant="strong">{lastTakenText}</Text>
          {!!medication.instructions && <Text>{medication.instructions}</Text>}
          {sheet === 'otherTime' ? (
            <DoseTimeForm initialInstant={now} zone={zone} onSave={recordDose} />
          ) : (
            <>
              <Button
                variant="primary"
                label={t('health.dose.takeNow')}
                onPress={() => recordDose()}
              />
              <Button
                label={t('health.dose.takeAtOtherTime')}
                onPress={() => setSheet('otherTime')}
              />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
