import {type ReactElement, useEffect, useRef, useState} from 'react';
import {PixelRatio, StyleSheet} from 'react-native';
import {
  Circle,
  Polyline,
  Yamap,
  type YamapProps,
  type YamapRef,
} from 'react-native-yamap-plus';
import {useReducedMotion} from 'react-native-reanimated';

import {
  ROUTE_OUTLINE_WIDTH,
  ROUTE_WIDTH,
} from '../../../components/map/shapeStyles';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import type {MapViewProps} from '../../mapView';
import {YandexGrounds} from './YandexGrounds';
import {YandexMarker} from './YandexMarker';
import {toScenePoint, toYandexPoint} from './yandexPoints';
import {Z_INDEXES} from './zIndexes';

const CAMERA_DURATION_S = 0.3;

export function YandexMap({
  scene,
  viewport,
  camera,
  markers,
  route,
  accuracyCircle,
  selectedStageId,
  onCameraChange,
  onPress,
  onLongPress,
}: MapViewProps): ReactElement {
  const {colors, isDark, getTintStyle} = useTheme();
  const {projection} = scene;
  const mapRef = useRef<YamapRef>(null);
  const durationS = useReducedMotion() ? 0 : CAMERA_DURATION_S;
  // iOS jumps to `initialRegion` whenever it changes.
  const [initialRegion] = useState(() => ({
    ...toYandexPoint(projection, camera),
    zoom: projection.toZoom(camera.scale),
  }));

  useEffect(() => {
    if (camera.source === 'app') {
      const centre = toYandexPoint(projection, camera);
      const zoom = projection.toZoom(camera.scale);
      mapRef.current?.setCenter(centre, zoom, 0, 0, durationS);
    }
  }, [camera, projection, durationS]);

  // The first frame of a gesture is reported too, so that the app stops moving the camera.
  const reportGesture: YamapProps['onCameraPositionChange'] = ({
    nativeEvent: {reason, finished, point, zoom},
  }) => {
    if (reason === 'GESTURES' && (finished || camera.source === 'app')) {
      onCameraChange({
        ...toScenePoint(projection, point),
        scale: projection.toScale(zoom),
      });
    }
  };

  const accuracyTint = getTintStyle(colors.accent);
  return (
    <Yamap
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      nightMode={isDark}
      rotateGesturesDisabled
      tiltGesturesDisabled
      // Otherwise the first tap of a double tap would count as a press.
      fastTapDisabled
      logoPosition={{horizontal: 'right', vertical: 'top'}}
      logoPadding={{
        horizontal: PixelRatio.getPixelSizeForLayoutSize(spacing.lg),
        vertical: PixelRatio.getPixelSizeForLayoutSize(
          viewport.topInset + spacing.sm,
        ),
      }}
      onCameraPositionChange={reportGesture}
      onMapPress={event => onPress(toScenePoint(projection, event.nativeEvent))}
      onMapLongPress={event =>
        onLongPress(toScenePoint(projection, event.nativeEvent))
      }>
      <YandexGrounds scene={scene} selectedStageId={selectedStageId} />
      {route && (
        <Polyline
          // iOS ignores a change of `gapLength` to 0, so a solid route needs a new polyline.
          key={route.isEstimate ? 'dottedRoute' : 'solidRoute'}
          points={route.points.map(point => toYandexPoint(projection, point))}
          strokeColor={colors.accent}
          strokeWidth={ROUTE_WIDTH}
          outlineColor={colors.background}
          outlineWidth={ROUTE_OUTLINE_WIDTH}
          dashLength={ROUTE_WIDTH}
          gapLength={route.isEstimate ? ROUTE_WIDTH : 0}
          zIndex={Z_INDEXES.route}
        />
      )}
      {accuracyCircle && (
        <Circle
          center={toYandexPoint(projection, accuracyCircle)}
          radius={accuracyCircle.radiusM}
          fillColor={accuracyTint.backgroundColor}
          strokeColor={accuracyTint.borderColor}
          strokeWidth={1}
          zIndex={Z_INDEXES.accuracy}
        />
      )}
      {markers.map(marker => (
        <YandexMarker
          key={marker.key}
          marker={marker}
          projection={projection}
        />
      ))}
    </Yamap>
  );
}
