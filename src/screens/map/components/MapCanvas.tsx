import {type ReactElement, useDeferredValue} from 'react';

import type {MapMarker} from '../../../../domain/map/markers/marker';
import {findMarkerAt} from '../../../../domain/map/markers/markerGeometry';
import type {PlanarPoint} from '../../../../domain/routing/pathGraph';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {useSelectorWhile} from '../../../hooks/useSelectorWhile';
import type {MapViewProps} from '../../../services/mapView';
import {
  selectAccuracyCircle,
  selectRouteShape,
} from '../../../state/map/markerSelectors';
import {selectSelectedStageId} from '../../../state/map/selectionSelectors';
import {selectIsMapVisible} from '../../../state/map/selectors';
import {
  activateMarker,
  longPressMap,
  pressMap,
} from '../../../state/map/thunks';
import {MIN_TARGET_SIZE} from '../../../theme/metrics';
import {useMapMarkers} from '../useMapMarkers';
import {useMapView} from '../useMapView';

type MapCanvasProps = Pick<
  MapViewProps,
  'scene' | 'viewport' | 'camera' | 'onCameraChange'
>;

/** Connects the chosen map view to the store. A hidden map does not draw new positions. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const {scene, viewport, camera} = props;
  const {unprojectPoint} = scene.projection;
  const dispatch = useAppDispatch();
  const {MapView, onError} = useMapView();
  const markers = useMapMarkers(scene, camera, viewport);
  // The route and the stage are deferred, because the same action opens or closes a sheet.
  const route = useDeferredValue(
    useSelectorWhile(selectIsMapVisible, selectRouteShape),
  );
  const accuracyCircle = useSelectorWhile(
    selectIsMapVisible,
    selectAccuracyCircle,
  );
  const selectedStageId = useDeferredValue(
    useAppSelector(selectSelectedStageId),
  );

  function openMarker(marker: MapMarker): void {
    dispatch(activateMarker(marker));
  }

  function pressPoint(point: PlanarPoint): void {
    const marker = findMarkerAt(markers, point, camera.scale);
    const touchRadiusM = MIN_TARGET_SIZE / 2 / camera.scale;
    dispatch(pressMap(unprojectPoint(point), marker, touchRadiusM));
  }

  return (
    <MapView
      {...props}
      markers={markers}
      route={route}
      accuracyCircle={accuracyCircle}
      selectedStageId={selectedStageId}
      onPress={pressPoint}
      onLongPress={point => dispatch(longPressMap(unprojectPoint(point)))}
      onMarkerActivate={openMarker}
      onError={onError}
    />
  );
}
