import type {Facility, FacilityKind} from '../../../domain/festival/schemas';
import type {LatLng} from '../../../domain/geo/coordinates';
import {findSavedLocation} from '../../../domain/map/savedLocations';
import type {Route} from '../../../domain/routing/route';
import {selectLineupIndex} from '../festival/selectors';
import {selectActivePins, selectPinDraftPoint} from '../pins/selectors';
import {selectVisibleFix, selectVisibleFixes} from '../sharing/selectors';
import type {RootState} from '../types';
import {selectFacility} from './sceneSelectors';
import {selectRouteTo, selectSavedLocations} from './selectors';
import {
  type MapSelection,
  selectDirections,
  selectMapSelection,
  selectMeasuredSheetKind,
  type SheetKind,
} from './slice';

/** Where `subject` is now; null when it has no location or has left the map. */
function selectSubjectPoint(
  state: RootState,
  subject: MapSelection,
): LatLng | null {
  switch (subject.kind) {
    case 'point':
    case 'sharedPoint':
    case 'newSavedLocation':
      return subject.point;
    case 'stage':
      return (
        selectLineupIndex(state).stagesById.get(subject.stageId)?.centroid ??
        null
      );
    case 'facility':
      return selectFacility(state, subject.facilityId);
    case 'pin':
      return (
        selectActivePins(state).find(
          ({pin}) => pin.ownerUid === subject.ownerUid,
        )?.pin ?? null
      );
    case 'ownPin':
      return selectActivePins(state).find(({isOwn}) => isOwn)?.pin ?? null;
    case 'friend':
      return selectVisibleFix(state, subject.uid)?.fix ?? null;
    case 'friendGroup':
      return (
        selectVisibleFixes(state).find(({fix}) =>
          subject.uids.includes(fix.uid),
        )?.fix ?? null
      );
    case 'savedLocation':
      return findSavedLocation(selectSavedLocations(state), subject.name);
    case 'savedLocationList':
    case 'stageList':
      return null;
  }
}

/** A pin draft hides the selection. */
export function selectShownSelection(state: RootState): MapSelection | null {
  return selectPinDraftPoint(state) ? null : selectMapSelection(state);
}

/** The point that the open sheet is about. */
export function selectSelectedPoint(state: RootState): LatLng | null {
  const selection = selectMapSelection(state);
  return (
    selectPinDraftPoint(state) ??
    (selection && selectSubjectPoint(state, selection))
  );
}

export function selectSheetKind(state: RootState): SheetKind | null {
  return selectPinDraftPoint(state)
    ? 'pinDraft'
    : (selectMapSelection(state)?.kind ?? null);
}

/** False from the selection of a point until its sheet is measured. The camera waits, so that it moves only once. */
export function selectIsSheetHeightCurrent(state: RootState): boolean {
  return (
    selectSelectedPoint(state) === null ||
    selectMeasuredSheetKind(state) === selectSheetKind(state)
  );
}

export function selectSelectedStageId(state: RootState): string | null {
  const subject =
    selectShownSelection(state) ?? selectDirections(state)?.target;
  return subject?.kind === 'stage' ? subject.stageId : null;
}

export function selectSelectedFacility(state: RootState): Facility | null {
  const subject =
    selectShownSelection(state) ?? selectDirections(state)?.target;
  return subject?.kind === 'facility'
    ? selectFacility(state, subject.facilityId)
    : null;
}

export function selectHighlightedKind(state: RootState): FacilityKind | null {
  const selection = selectShownSelection(state);
  return selection?.kind === 'facility'
    ? (selection.nearestOfKind ?? null)
    : null;
}

/** Null without directions, or when their target has left the map. */
export function selectDestination(state: RootState): LatLng | null {
  const directions = selectDirections(state);
  if (!directions) {
    return null;
  }
  return directions.target
    ? selectSubjectPoint(state, directions.target)
    : directions.point;
}

/** The route of the directions, or else a preview of the route to the selection. */
export function selectShownRoute(state: RootState): Route | null {
  const previewPoint =
    selectShownSelection(state) && selectSelectedPoint(state);
  return selectRouteTo(state, selectDestination(state) ?? previewPoint);
}
