import {useDeferredValue, useMemo} from 'react';

import type {Size} from '../../../domain/map/box';
import type {Camera} from '../../../domain/map/camera';
import {buildFriendMarkers} from '../../../domain/map/markers/friendMarkers';
import type {MapMarker} from '../../../domain/map/markers/marker';
import {layOutMarkers} from '../../../domain/map/markers/markerLayout';
import {sortMarkers} from '../../../domain/map/markers/markerOrder';
import type {MapScene} from '../../../domain/map/scene';
import {useIncrementalItems} from '../../hooks/useIncrementalItems';
import {useSelectorWhile} from '../../hooks/useSelectorWhile';
import {selectMarkerSources} from '../../state/map/markerSelectors';
import {selectIsMapVisible} from '../../state/map/selectors';

const MARKERS_PER_FRAME = 8;

/** In drawing order. Inputs are deferred, so that the layout delays neither the first frame, a sheet nor the camera. */
export function useMapMarkers(
  scene: MapScene,
  latestCamera: Camera,
  {width, height}: Size,
): MapMarker[] {
  const camera = useDeferredValue<Camera | null>(latestCamera, null);
  const sources = useDeferredValue(
    useSelectorWhile(selectIsMapVisible, selectMarkerSources),
  );
  const markers = useMemo(() => {
    if (!camera) {
      return [];
    }
    const {pointMarkers, visibleFixes, nowMs, ...layoutOptions} = sources;
    const friendMarkers = buildFriendMarkers(
      scene.projection,
      visibleFixes,
      camera.scale,
      nowMs,
    );
    return layOutMarkers({
      ...layoutOptions,
      scene,
      camera,
      size: {width, height},
      fixedMarkers: [...pointMarkers, ...friendMarkers],
    });
  }, [scene, camera, sources, width, height]);
  return sortMarkers(useIncrementalItems(markers, MARKERS_PER_FRAME));
}
