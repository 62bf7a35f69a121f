import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Size} from '../../../../domain/map/box';
import type {MapMarker} from '../../../../domain/map/markers/marker';
import {getMarkerExtent} from '../../../../domain/map/markers/markerGeometry';
import {MarkerContent} from './MarkerContent';

/** Room for a cluster's count, and for text that is wider than its estimate. */
const HORIZONTAL_MARGIN = 12;
const VERTICAL_MARGIN = 6;

interface MarkerViewProps {
  marker: MapMarker;
}

/** Both sides are even, so that layout does not round the position of the centre. */
export function getMarkerViewSize(marker: MapMarker): Size {
  const {width, above, below} = getMarkerExtent(marker);
  return {
    width: 2 * (Math.ceil(width / 2) + HORIZONTAL_MARGIN),
    height: 2 * (Math.max(above, below) + VERTICAL_MARGIN),
  };
}

/** One view of a fixed size, as MapKit's snapshot needs, with the marker's point at its centre. */
export function MarkerView({marker}: MarkerViewProps): ReactElement {
  const size = getMarkerViewSize(marker);
  const paddingTop = size.height / 2 - getMarkerExtent(marker).above;
  return (
    <View collapsable={false} style={[styles.marker, size, {paddingTop}]}>
      <MarkerContent marker={marker} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {alignItems: 'center'},
});
