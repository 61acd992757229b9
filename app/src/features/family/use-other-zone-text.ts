import { getWallTime } from '@steady/domain/time/zone';
import { useTranslation } from 'react-i18next';
import { useSubjectTime } from '../../data/subject/use-now';
import { useDevice } from '../../device/device-context';
import { useFormatter } from '../../i18n/use-formatter';

/** Says what time it is for the subject. Null if this device shows the same time. */
export function useOtherZoneText(name: string): string | null {
  const { t } = useTranslation();
  const { formatInstantTime } = useFormatter();
  const { now, zone } = useSubjectTime();
  const deviceZone = useDevice().system.getLocaleSettings().zone;
  if (getWallTime(now, zone) === getWallTime(now, deviceZone)) return null;
  return t('family.zone.differs', { name, time: formatInstantTime(now, zone) });
}
