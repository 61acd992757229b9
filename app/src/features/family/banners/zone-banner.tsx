import { getWallTime } from '@steady/domain/time/zone';
import Globe from '@lucide/icons/icons/globe';
import { useTranslation } from 'react-i18next';
import { setFollowsDeviceZone } from '../../../data/session/record-zone-change';
import { useWorkspace } from '../../../data/session/session-context';
import { useSubjectTime } from '../../../data/subject/use-now';
import { useViewer } from '../../../data/subject/viewer';
import { useDevice } from '../../../device/device-context';
import { useFormatter } from '../../../i18n/use-formatter';
import { Banner } from '../../../ui/banner';

/** Only the guardian knows whether the child has travelled with this device. */
export function ZoneBanner() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const device = useDevice();
  const { formatInstantTime } = useFormatter();
  const { subject, preferences } = useViewer();
  const { now, zone } = useSubjectTime();
  const deviceZone = device.system.getLocaleSettings().zone;
  if (getWallTime(now, zone) === getWallTime(now, deviceZone)) return null;

  const time = formatInstantTime(now, zone);
  const followDevice = () => setFollowsDeviceZone(workspace, subject.ownerId, device, true);
  return (
    <Banner
      icon={Globe}
      text={t('family.zone.differs', { name: preferences.displayName, time })}
      actions={[{ label: t('family.zone.follow'), onPress: followDevice }]}
    />
  );
}
