import {createSelector, lruMemoize} from '@reduxjs/toolkit';

import type {MapMarker, PointMarker} from '../../../domain/map/markers/marker';
import {createShape} from '../../../domain/map/scene';
import {joinDetails, shortenName} from '../../../domain/text/textFormat';
import {formatClockTime} from '../../../domain/time/timeFormat';
import type {LatLng} from '../../../domain/geo/coordinates';
import type {AccuracyCircle, RouteShape} from '../../services/mapView';
import {selectNowMs} from '../device/slice';
import {selectFestival} from '../festival/selectors';
import {selectActivePins, selectPinDraftPoint} from '../pins/selectors';
import {
  selectPositionNearGrounds,
  selectVisibleFixes,
} from '../sharing/selectors';
import type {AppSelector, RootState} from '../types';
import {selectMapScene} from './sceneSelectors';
import {
  selectHighlightedKind,
  selectSelectedFacility,
  selectSelectedStageId,
  selectShownRoute,
  selectShownSelection,
} from './selectionSelectors';
import {selectSavedLocations} from './selectors';
import {selectDirections} from './slice';
import {selectArtistNamesByStageId} from './stageSelectors';

const selectPinMarkers = createSelector(
  [selectMapScene, selectFestival, selectActivePins],
  (scene, festival, activePins): MapMarker[] =>
    scene && festival
      ? activePins.map(({pin, ownerName, isOwn}) => ({
          kind: 'pin',
          key: `pin:${pin.ownerUid}`,
          ...scene.projection.projectPoint(pin),
          label: joinDetails([
            isOwn ? 'You' : shortenName(ownerName),
            pin.meetAt !== null && formatClockTime(festival, pin.meetAt),
          ]),
          description: isOwn
            ? 'Your pin on the map'
            : `${ownerName}’s pin on the map`,
          ownerUid: pin.ownerUid,
          isOwn,
        }))
      : [],
);

const selectSavedLocationMarkers = createSelector(
  [selectMapScene, selectSavedLocations],
  (scene, locations): MapMarker[] =>
    scene
      ? locations.map(location => ({
          kind: 'savedLocation',
          key: `saved:${location.name}`,
          ...scene.projection.projectPoint(location),
          label: location.name,
          description: `Saved place: ${location.name}`,
        }))
      : [],
);

function createPointMarkerSelector(
  kind: PointMarker['kind'],
  description: string,
  selectPoint: AppSelector<LatLng | null>,
): AppSelector<MapMarker[]> {
  return createSelector([selectMapScene, selectPoint], (scene, point) =>
    scene && point
      ? [
          {
            kind,
            key: description,
            ...scene.projection.projectPoint(point),
            label: null,
            description,
          },
        ]
      : [],
  );
}

function selectSharedPoint(state: RootState): LatLng | null {
  const selection = selectShownSelection(state);
  return selection?.kind === 'sharedPoint' ? selection.point : null;
}

function selectPressedPoint(state: RootState): LatLng | null {
  const selection = selectShownSelection(state);
  return selection?.kind === 'point' || selection?.kind === 'newSavedLocation'
    ? selection.point
    : null;
}

/** A destination with a `target` already has that target's marker. */
function selectUnmarkedDestination(state: RootState): LatLng | null {
  const directions = selectDirections(state);
  return directions && !directions.target ? directions.point : null;
}

/** The markers that do not depend on the camera, in order of priority. */
const selectPointMarkers = createSelector(
  [
    createPointMarkerSelector('localPin', 'New pin', selectPinDraftPoint),
    createPointMarkerSelector('localPin', 'Shared pin', selectSharedPoint),
    createPointMarkerSelector(
      'destination',
      'Selected spot',
      selectPressedPoint,
    ),
    createPointMarkerSelector(
      'destination',
      'Destination',
      selectUnmarkedDestination,
    ),
    selectPinMarkers,
    createPointMarkerSelector(
      'ownPosition',
      'Your position',
      selectPositionNearGrounds,
    ),
    selectSavedLocationMarkers,
  ],
  (...markerLists) => markerLists.flat(),
);

export const selectMarkerSources = createSelector(
  [
    selectPointMarkers,
    selectVisibleFixes,
    selectNowMs,
    selectArtistNamesByStageId,
    selectSelectedStageId,
    selectSelectedFacility,
    selectHighlightedKind,
  ],
  (
    pointMarkers,
    visibleFixes,
    nowMs,
    artistNamesByStageId,
    selectedStageId,
    selectedFacility,
    highlightedKind,
  ) => ({
    pointMarkers,
    visibleFixes,
    nowMs,
    artistNamesByStageId,
    selectedStageId,
    selectedFacility,
    highlightedKind,
  }),
  // The default memoiser would keep the result of every clock tick.
  {memoize: lruMemoize},
);

export const selectRouteShape = createSelector(
  [selectMapScene, selectShownRoute],
  (scene, route): RouteShape | null =>
    scene &&
    route && {
      ...createShape(scene.projection, 'route', route.points),
      isEstimate: route.isEstimate,
    },
);

export const selectAccuracyCircle = createSelector(
  [selectMapScene, selectPositionNearGrounds],
  (scene, position): AccuracyCircle | null =>
    scene &&
    position && {
      ...scene.projection.projectPoint(position),
      radiusM: position.accuracyM,
    },
);
