import {
  findRecentZoneChange,
  loadDoseGaps,
  type DoseGap,
  type RecentZoneChange,
} from '@steady/domain/health/zone-change';
import Globe from '@lucide/icons/icons/globe';
import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { useRecordQuery } from '../../data/queries/use-records';
import { useSubject } from '../../data/subject/subject';
import { useZones } from '../../data/subject/subject-provider';
import { useNow } from '../../data/subject/use-now';
import { useFormatter } from '../../i18n/use-formatter';
import { getZoneCity } from '../../i18n/zone-city';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { ReadView } from '../../ui/read-view';

function ZoneChangeDetails({
  change,
  onDismiss,
}: {
  change: RecentZoneChange;
  onDismiss: () => void;
}) {
  const { t, i18n } = useTranslation();
  const { formatDuration, formatDateTime } = useFormatter();
  const zones = useZones();
  const read = useRecordQuery(['doseGaps', zones], (reader) => loadDoseGaps(reader, zones, change));

  const shiftText = t(change.shiftMin > 0 ? 'health.zone.forward' : 'health.zone.back', {
    city: getZoneCity(change.zone, i18n.language),
    duration: formatDuration(Math.abs(change.shiftMin)),
  });
  const describeGap = ({ nextDose, gapMin, usualGapMin }: DoseGap) =>
    t(nextDose.isScored ? 'health.zone.gap' : 'health.zone.passedGap', {
      name: nextDose.medication.name,
      time: formatDateTime(nextDose.dueAt, nextDose.zone),
      gap: formatDuration(gapMin),
      usualGap: formatDuration(usualGapMin),
    });
  const describeChange = (gaps: DoseGap[]) =>
    gaps.length === 0
      ? shiftText
      : [shiftText, ...gaps.map(describeGap), t('health.askProfessional')].join('\n\n');

  return (
    <ReadView read={read}>
      {(gaps) => (
        <Notice icon={Globe} title={t('health.zone.title')} text={describeChange(gaps)}>
          <Button size="small" label={t('health.zone.dismiss')} onPress={onDismiss} />
        </Notice>
      )}
    </ReadView>
  );
}

export function ZoneChangeNotice() {
  const { ownerId, kind } = useSubject();
  const change = findRecentZoneChange(useZones(), useNow());
  const [dismissedAt, setDismissedAt] = useLocalValue({
    key: `dismissedZoneChange.${ownerId}`,
    defaultValue: 0,
    isMemoryOnly: kind === 'linked',
  });
  if (!change || change.at === dismissedAt) return null;
  return <ZoneChangeDetails change={change} onDismiss={() => setDismissedAt(change.at)} />;
}
