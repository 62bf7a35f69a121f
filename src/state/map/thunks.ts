import type {FacilityKind} from '../../../domain/festival/schemas';
import type {LatLng} from '../../../domain/geo/coordinates';
import {
  findNearestStage,
  findStageAt,
} from '../../../domain/location/stageLookup';
import type {MapMarker} from '../../../domain/map/markers/marker';
import {findFacilityByShortestWalk} from '../../../domain/map/nearestFacility';
import {selectPack} from '../festival/selectors';
import {selectPinDraftPoint} from '../pins/selectors';
import {pinDraftMoved} from '../pins/slice';
import {selectPositionNearGrounds} from '../sharing/selectors';
import type {AppThunk} from '../types';
import {selectIsCameraOnSelection} from './cameraSelectors';
import {
  selectFacilitiesByKind,
  selectMapScene,
  selectPathGraph,
} from './sceneSelectors';
import {selectSelectedPoint, selectSheetKind} from './selectionSelectors';
import {
  cameraFocusChanged,
  mapPressed,
  type MapSelection,
  selectCameraFocus,
  selectDirections,
  selectionChanged,
  selectMapCentre,
  selectMapSelection,
  sheetMeasured,
} from './slice';

function getMarkerSelection(marker: MapMarker): MapSelection | null {
  switch (marker.kind) {
    case 'stage':
      return {kind: 'stage', stageId: marker.stageId};
    case 'facility':
      return {kind: 'facility', facilityId: marker.facilityId};
    case 'pin':
      return marker.isOwn
        ? {kind: 'ownPin'}
        : {kind: 'pin', ownerUid: marker.ownerUid};
    case 'savedLocation':
      return {kind: 'savedLocation', name: marker.label};
    case 'friends': {
      const uids = marker.friends.map(friend => friend.uid);
      const [uid] = uids;
      return uid && uids.length === 1
        ? {kind: 'friend', uid}
        : {kind: 'friendGroup', uids};
    }
    default:
      return null;
  }
}

function moveDraft(point: LatLng): AppThunk {
  return (dispatch, getState) => {
    dispatch(pinDraftMoved(point));
    dispatch(mapPressed(selectMapSelection(getState())));
  };
}

/** With a draft open, it moves the pin onto the marker, which a screen reader could not do otherwise. */
export function activateMarker(marker: MapMarker): AppThunk {
  return (dispatch, getState) => {
    const point = selectMapScene(getState())?.projection.unprojectPoint(marker);
    if (!point) {
      return;
    }
    if (selectPinDraftPoint(getState())) {
      dispatch(moveDraft(point));
    } else if (marker.kind === 'facilityCluster') {
      dispatch(
        cameraFocusChanged({
          kind: 'point',
          point,
          minScale: marker.expansionScale,
        }),
      );
    } else {
      dispatch(mapPressed(getMarkerSelection(marker)));
    }
  };
}

/** The header can grow when a sheet closes, so the camera keeps the sheet's subject clear of it. */
export function clearSelection(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const point = selectSelectedPoint(state);
    dispatch(selectionChanged(null));
    if (point && selectIsCameraOnSelection(state) && !selectDirections(state)) {
      dispatch(cameraFocusChanged({kind: 'deselectedPoint', point}));
    }
  };
}

/** `marker` is the one under `point`, if any. A stage within `touchRadiusM` also counts as pressed. */
export function pressMap(
  point: LatLng,
  marker: MapMarker | null,
  touchRadiusM: number,
): AppThunk {
  return (dispatch, getState) => {
    const stages = selectPack(getState())?.stages ?? [];
    const stage =
      findStageAt(point, stages) ??
      findNearestStage(point, stages, touchRadiusM);
    if (selectPinDraftPoint(getState())) {
      dispatch(moveDraft(point));
    } else if (marker) {
      dispatch(activateMarker(marker));
    } else if (stage) {
      dispatch(mapPressed({kind: 'stage', stageId: stage.id}));
    } else {
      dispatch(clearSelection());
    }
  };
}

export function longPressMap(point: LatLng): AppThunk {
  return (dispatch, getState, {haptics}) => {
    haptics.triggerHaptic('tick');
    if (selectPinDraftPoint(getState())) {
      dispatch(moveDraft(point));
    } else {
      dispatch(mapPressed({kind: 'point', point}));
    }
  };
}

/** Nearest to the user, or to the centre of the map when the user is not at the festival. */
export function showNearestFacility(kind: FacilityKind): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const origin = selectPositionNearGrounds(state) ?? selectMapCentre(state);
    const facilities = selectFacilitiesByKind(state).get(kind) ?? [];
    const facility =
      origin &&
      findFacilityByShortestWalk(selectPathGraph(state), facilities, origin);
    if (facility) {
      dispatch(
        selectionChanged({
          kind: 'facility',
          facilityId: facility.id,
          nearestOfKind: kind,
        }),
      );
    }
  };
}

/** Follows the user. A second press, or one without a position, shows the route or the grounds. */
export function recentreMap(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const hasPosition = selectPositionNearGrounds(state) !== null;
    if (hasPosition && selectCameraFocus(state)?.kind !== 'ownPosition') {
      dispatch(cameraFocusChanged({kind: 'ownPosition'}));
    } else {
      dispatch(
        cameraFocusChanged({
          kind: hasPosition && selectDirections(state) ? 'route' : 'grounds',
        }),
      );
    }
  };
}

export function reportSheetHeight(height: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(sheetMeasured({kind: selectSheetKind(getState()), height}));
  };
}
