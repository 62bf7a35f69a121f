import type {ViewStyle} from 'react-native';

import type {Size} from '../../../../domain/map/box';
import type {MapMarker} from '../../../../domain/map/markers/marker';
import {getMarkerExtent} from '../../../../domain/map/markers/markerGeometry';

/** Room for a cluster's count, and for text that is wider than its estimate. */
const HORIZONTAL_MARGIN = 12;
const VERTICAL_MARGIN = 6;

/**
 * For the view around `MarkerContent`: a fixed size, as MapKit's snapshot needs, with the marker's
 * point at its centre. Both sides are even, so that layout does not round that position.
 */
export function getMarkerViewStyle(marker: MapMarker): ViewStyle & Size {
  const {width, above, below} = getMarkerExtent(marker);
  const halfHeight = Math.max(above, below) + VERTICAL_MARGIN;
  return {
    width: 2 * (Math.ceil(width / 2) + HORIZONTAL_MARGIN),
    height: 2 * halfHeight,
    paddingTop: halfHeight - above,
    alignItems: 'center',
  };
}
