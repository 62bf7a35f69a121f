import type {ReactElement} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import type {MapViewProps} from '../../../services/mapView';
import {useTheme} from '../../../theme/useTheme';
import {getBackdropColor} from '../shapeStyles';
import {AccuracyDisc} from './AccuracyDisc';
import {PositionedMarker} from './PositionedMarker';
import {TileLayer} from './TileLayer';
import {useAnimatedCamera} from './useAnimatedCamera';
import {useMapGesture} from './useMapGesture';

/**
 * Draws the grounds with no network. Its children are positioned in metres inside one view, and a
 * gesture changes only that view's transform, on the UI thread.
 */
export function OfflineMapView(props: MapViewProps): ReactElement {
  const {markers, accuracyCircle, onMarkerActivate} = props;
  const backgroundColor = getBackdropColor(useTheme(), props.scene);
  const animatedCamera = useAnimatedCamera(props.camera, props.onCameraChange);
  const gesture = useMapGesture(animatedCamera, props);
  const {x, y, scale} = animatedCamera;
  const pixelRatio = PixelRatio.get();
  const sceneStyle = useAnimatedStyle(() => {
    // Whole pixels keep the tiles sharp.
    const toOffset = (metres: number): number =>
      Math.round(-metres * scale.get() * pixelRatio) / pixelRatio;
    return {
      transform: [
        {translateX: toOffset(x.get())},
        {translateY: toOffset(y.get())},
        {scale: scale.get()},
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        role="group"
        aria-label="Map of the grounds"
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.viewport, {backgroundColor}]}>
        <Animated.View style={[styles.sceneOrigin, sceneStyle]}>
          <TileLayer
            scene={props.scene}
            camera={props.camera}
            viewport={props.viewport}
            route={props.route}
            selectedStageId={props.selectedStageId}
          />
          {accuracyCircle && <AccuracyDisc circle={accuracyCircle} />}
          {markers.map(marker => (
            <PositionedMarker
              key={marker.key}
              marker={marker}
              cameraScale={scale}
              onActivate={onMarkerActivate}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {overflow: 'hidden'},
  sceneOrigin: {position: 'absolute', left: '50%', top: '50%'},
});
