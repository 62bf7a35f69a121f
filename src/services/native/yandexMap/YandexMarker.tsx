import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Marker} from 'react-native-yamap-plus';

import type {MapMarker} from '../../../../domain/map/markers/marker';
import {MARKER_Z_INDEXES} from '../../../../domain/map/markers/markerOrder';
import type {Projection} from '../../../../domain/map/projection';
import {MarkerContent} from '../../../components/map/markers/MarkerContent';
import {getMarkerViewStyle} from '../../../components/map/markers/markerViewStyle';
import {useTheme} from '../../../theme/useTheme';
import {toYandexPoint} from './yandexPoints';

interface YandexMarkerProps {
  marker: MapMarker;
  projection: Projection;
}

/** It does not set `handled`, so a tap reaches the map and gets the same hit test as offline. */
export function YandexMarker({
  marker,
  projection,
}: YandexMarkerProps): ReactElement {
  const {isDark} = useTheme();
  const {x, y, ...content} = marker;
  return (
    <Marker
      // MapKit takes one snapshot of the child, so new content needs a new marker.
      key={JSON.stringify([content, isDark])}
      point={toYandexPoint(projection, {x, y})}
      zIndex={MARKER_Z_INDEXES[marker.kind]}>
      <View collapsable={false} style={getMarkerViewStyle(marker)}>
        <MarkerContent marker={marker} />
      </View>
    </Marker>
  );
}
