import Globe from '@lucide/icons/icons/globe';
import { useTranslation } from 'react-i18next';
import { setFollowsDeviceZone } from '../../../data/session/record-zone-change';
import { useWorkspace } from '../../../data/session/session-context';
import { useViewer } from '../../../data/subject/viewer';
import { useDevice } from '../../../device/device-context';
import { Banner } from '../../../ui/banner';
import { useOtherZoneText } from '../use-other-zone-text';

/** Only the guardian knows whether the child has travelled with this device. */
export function ZoneBanner() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const device = useDevice();
  const { subject, preferences } = useViewer();
  const text = useOtherZoneText(preferences.displayName);
  if (!text) return null;

  const followDevice = () => setFollowsDeviceZone(workspace, subject.ownerId, device, true);
  return (
    <Banner
      icon={Globe}
      text={text}
      actions={[{ label: t('family.zone.follow'), onPress: followDevice }]}
    />
  );
}
