import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {shallowEqual} from 'react-redux';

import type {MapMarker} from '../../../../domain/map/markers/marker';
import {isMarkerPressable} from '../../../../domain/map/markers/markerGeometry';
import {MarkerContent} from '../markers/MarkerContent';
import {getMarkerViewStyle} from '../markers/markerViewStyle';

const BUTTON_ACTIONS = [{name: 'activate'}];

interface PositionedMarkerProps {
  marker: MapMarker;
  cameraScale: SharedValue<number>;
  onActivate(marker: MapMarker): void;
}

/** Undoes the camera's scale, so that the marker keeps its size. Touches go to the map's gesture. */
export const PositionedMarker = memo(
  function PositionedMarkerContent({
    marker,
    cameraScale,
    onActivate,
  }: PositionedMarkerProps): ReactElement {
    const {x, y} = marker;
    const viewStyle = getMarkerViewStyle(marker);
    const isPressable = isMarkerPressable(marker);
    const transformStyle = useAnimatedStyle(() => ({
      transform: [
        {translateX: x},
        {translateY: y},
        {scale: 1 / cameraScale.get()},
      ],
    }));
    return (
      <Animated.View
        accessible
        role={isPressable ? 'button' : 'img'}
        aria-label={marker.description}
        accessibilityActions={isPressable ? BUTTON_ACTIONS : undefined}
        onAccessibilityAction={() => onActivate(marker)}
        style={[
          styles.marker,
          viewStyle,
          {left: -viewStyle.width / 2, top: -viewStyle.height / 2},
          transformStyle,
        ]}>
        <MarkerContent marker={marker} />
      </Animated.View>
    );
  },
  (previous, next) =>
    previous.onActivate === next.onActivate &&
    shallowEqual(previous.marker, next.marker),
);

const styles = StyleSheet.create({
  marker: {position: 'absolute'},
});
