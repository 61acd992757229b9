import { getValueAt } from '@steady/domain/schedule/timeline';
import { getLocalDate } from '@steady/domain/time/zone';
import { useZones } from '../../data/subject/subject-provider';
import { useSubjectTime } from '../../data/subject/use-now';
import { useFormatter } from '../../i18n/use-formatter';

/** Formats an instant on the subject's clock, with its date unless that is today. */
export function useInstantFormat(): (instant: number) => string {
  const { formatInstantTime, formatDateTime } = useFormatter();
  const { today } = useSubjectTime();
  const zones = useZones();
  return (instant) => {
    const zone = getValueAt(zones, instant);
    return getLocalDate(instant, zone) === today
      ? formatInstantTime(instant, zone)
      : formatDateTime(instant, zone, 'long');
  };
}
