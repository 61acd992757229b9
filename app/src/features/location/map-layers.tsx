import type { LocationPoint } from '@steady/domain/entities/location';
import {
  computeScaleBar,
  getMetersPerPixel,
  listTiles,
  projectToScreen,
  TILE_SIZE,
  type MapView,
} from '@steady/domain/location/map-view';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getReadValue } from '../../data/queries/read';
import { useRemoteQuery, WITHOUT_POLLING } from '../../data/queries/use-remote-query';
import { Circle, Svg } from '../../ui/svg';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';
import { ChartLabel } from '../charts/chart-label';
import { describeDistance } from './describe-point';

const DOT_RADIUS = 5;
const MARKER_RADIUS = 10;
const MAX_SCALE_BAR_WIDTH = 120;

/** Draws nothing unless the operator has set a tile address: a tile request discloses the area. */
export function TileLayer({ view }: { view: MapView }) {
  const { isDark } = useTheme();
  const tileUrl = getReadValue(useRemoteQuery('getMapSettings', {}, WITHOUT_POLLING))?.tileUrl;
  if (!tileUrl) return null;
  return (
    <View style={[StyleSheet.absoluteFill, isDark && { opacity: 0.5 }]}>
      {listTiles(tileUrl, view).map(({ url, left, top }) => (
        <Image
          key={`${url} ${left}`}
          source={url}
          accessibilityLabel=""
          // A disk cache would leave a linked person's locations on the caregiver's phone.
          cachePolicy="memory"
          style={{ position: 'absolute', left, top, width: TILE_SIZE, height: TILE_SIZE }}
        />
      ))}
    </View>
  );
}

/** The credit that the tiles' license requires. It is a strip, so it hides no point. */
export function TileAttribution() {
  const attribution = getReadValue(
    useRemoteQuery('getMapSettings', {}, WITHOUT_POLLING),
  )?.attribution;
  if (!attribution) return null;
  return (
    <Text variant="secondary" style={{ paddingHorizontal: 12, paddingVertical: 4 }}>
      {attribution}
    </Text>
  );
}

/** Most points overlap, so one dot is drawn for each cell of the screen that holds any. */
function listDots(points: LocationPoint[], view: MapView) {
  const positions = points.map((point) => projectToScreen(point, view));
  const getCellKey = ({ x, y }: { x: number; y: number }) =>
    `${Math.round(x / DOT_RADIUS)},${Math.round(y / DOT_RADIUS)}`;
  return [...new Map(positions.map((position) => [getCellKey(position), position]))];
}

interface PointLayerProps {
  view: MapView;
  points: LocationPoint[];
  /** Drawn larger, with its circle of accuracy. */
  markedPoint: LocationPoint;
}

export function PointLayer({ view, points, markedPoint }: PointLayerProps) {
  const { colors } = useTheme();
  const marker = projectToScreen(markedPoint, view);
  const metersPerPixel = getMetersPerPixel(markedPoint.lat, view.zoom);
  return (
    <Svg width={view.width} height={view.height} style={{ position: 'absolute' }}>
      {listDots(points, view).map(([key, { x, y }]) => (
        <Circle
          key={key}
          cx={x}
          cy={y}
          r={DOT_RADIUS}
          fill={colors.primary}
          stroke={colors.surface}
        />
      ))}
      <Circle
        cx={marker.x}
        cy={marker.y}
        r={(markedPoint.accuracyM ?? 0) / metersPerPixel}
        fill={colors.calm}
        fillOpacity={0.15}
        stroke={colors.calm}
      />
      <Circle
        cx={marker.x}
        cy={marker.y}
        r={MARKER_RADIUS}
        fill={colors.calm}
        stroke={colors.surface}
        strokeWidth={3}
      />
    </Svg>
  );
}

export function ScaleBar({ view }: { view: MapView }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { meters, width } = computeScaleBar(view, MAX_SCALE_BAR_WIDTH);
  return (
    <View style={{ position: 'absolute', left: 12, bottom: 12, alignItems: 'flex-start' }}>
      <ChartLabel
        text={describeDistance(meters, t)}
        style={{ minWidth: width, backgroundColor: colors.tint }}
      />
      <View
        style={{
          width,
          height: 6,
          borderWidth: 1,
          borderTopWidth: 0,
          borderColor: colors.mutedForeground,
        }}
      />
    </View>
  );
}
