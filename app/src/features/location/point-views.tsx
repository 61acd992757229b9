import type { LocationPoint } from '@steady/domain/entities/location';
import { getValueAt } from '@steady/domain/schedule/timeline';
import ExternalLink from '@lucide/icons/icons/external-link';
import { useTranslation } from 'react-i18next';
import { useZones } from '../../data/subject/subject-provider';
import { useDevice } from '../../device/device-context';
import { useFormatInstant } from '../../i18n/use-format-instant';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { describePoint } from './describe-point';
import { PointMap } from './point-map';

interface PointProps {
  point: LocationPoint;
  now: number;
}

function usePointTitle({ at }: LocationPoint): string {
  return useFormatter().formatDateTime(at, getValueAt(useZones(), at), 'long');
}

export function PointRow({ point, now, onPress }: PointProps & { onPress: () => void }) {
  const { t } = useTranslation();
  const formatTime = useFormatInstant({ omitsDay: true });
  return (
    <ListRow title={formatTime(point.at)} detail={describePoint(point, now, t)} onPress={onPress} />
  );
}

export function PointSheet({ point, now, onClose }: PointProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { links, location } = useDevice();
  return (
    <Sheet title={usePointTitle(point)} onClose={onClose}>
      <Text>{describePoint(point, now, t)}</Text>
      <PointMap isZoomable points={[point]} markedPoint={point} height={220} />
      <Text selectable variant="secondary">
        {`${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`}
      </Text>
      <Button
        variant="primary"
        icon={ExternalLink}
        label={t('location.openInMaps')}
        onPress={() => links.openUrl(location.getMapsUrl(point))}
      />
      <Text variant="secondary">{t('location.openInMapsHint')}</Text>
    </Sheet>
  );
}
