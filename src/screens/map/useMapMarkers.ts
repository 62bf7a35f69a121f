import type {Camera, Viewport} from '../../../domain/map/camera';
import {buildFriendMarkers} from '../../../domain/map/markers/friendMarkers';
import type {MapMarker} from '../../../domain/map/markers/marker';
import {layOutMarkers} from '../../../domain/map/markers/markerLayout';
import type {MapScene} from '../../../domain/map/scene';
import {useAppSelector} from '../../hooks/store';
import {selectNowMs} from '../../state/device/slice';
import {selectPointMarkers} from '../../state/map/markerSelectors';
import {
  selectHighlightedKind,
  selectSelectedFacility,
  selectSelectedStageId,
} from '../../state/map/selectionSelectors';
import {selectArtistNamesByStageId} from '../../state/map/stageSelectors';
import {selectVisibleFixes} from '../../state/sharing/selectors';

export function useMapMarkers(
  scene: MapScene,
  camera: Camera,
  viewport: Viewport,
): MapMarker[] {
  const pointMarkers = useAppSelector(selectPointMarkers);
  const visibleFixes = useAppSelector(selectVisibleFixes);
  const nowMs = useAppSelector(selectNowMs);
  return layOutMarkers({
    scene,
    camera,
    size: viewport,
    fixedMarkers: [
      ...pointMarkers,
      ...buildFriendMarkers(
        scene.projection,
        visibleFixes,
        camera.scale,
        nowMs,
      ),
    ],
    artistNamesByStageId: useAppSelector(selectArtistNamesByStageId),
    selectedStageId: useAppSelector(selectSelectedStageId),
    selectedFacility: useAppSelector(selectSelectedFacility),
    highlightedKind: useAppSelector(selectHighlightedKind),
  });
}
