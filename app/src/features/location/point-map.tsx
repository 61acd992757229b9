import type { LocationPoint } from '@steady/domain/entities/location';
import { findPointNear, fitMapView, MAX_ZOOM, MIN_ZOOM } from '@steady/domain/location/map-view';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { RADIUS, TARGET_SIZE, useTheme } from '../../ui/theme/theme';
import { PointLayer, ScaleBar, TileAttribution, TileLayer } from './map-layers';

interface PointMapProps {
  points: LocationPoint[];
  /** The point that is drawn larger, and that zooming in moves towards. */
  markedPoint: LocationPoint;
  height: number;
  isZoomable?: boolean;
  /** A shortcut for sighted users. The list beside the map opens the same points. */
  onPressPoint?: (point: LocationPoint) => void;
}

/** Points to scale, north up, on the operator's tiles or on a plain background. */
export function PointMap({ points, markedPoint, height, isZoomable, onPressPoint }: PointMapProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [chosenZoom, setChosenZoom] = useState<number | null>(null);
  const fittedView = fitMapView(points, { width, height });
  const zoom = chosenZoom ?? fittedView.zoom;
  const center = zoom > fittedView.zoom ? markedPoint : fittedView.center;
  const view = { center, zoom, width, height };

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    const position = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    const point = findPointNear(points, view, position, TARGET_SIZE.small / 2);
    if (point) onPressPoint?.(point);
  }

  return (
    <Column gap={8}>
      <View
        style={{ overflow: 'hidden', borderRadius: RADIUS.control, backgroundColor: colors.tint }}
      >
        <View
          accessible
          role="img"
          aria-label={t('location.map.label', { count: points.length })}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => onPressPoint !== undefined}
          onResponderRelease={handleRelease}
          style={{ height, overflow: 'hidden' }}
        >
          {width > 0 && (
            // With no touchable child, a touch's location is relative to the map.
            <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
              <TileLayer view={view} />
              <ScaleBar view={view} />
              <PointLayer view={view} points={points} markedPoint={markedPoint} />
            </View>
          )}
        </View>
        <TileAttribution />
      </View>
      {isZoomable && (
        <Row wrap>
          <Button
            grow={1}
            size="small"
            label={t('location.map.zoomOut')}
            disabled={zoom <= MIN_ZOOM}
            onPress={() => setChosenZoom(zoom - 1)}
          />
          <Button
            grow={1}
            size="small"
            label={t('location.map.zoomIn')}
            disabled={zoom >= MAX_ZOOM}
            onPress={() => setChosenZoom(zoom + 1)}
          />
        </Row>
      )}
    </Column>
  );
}
