import type {LatLng} from '../../../domain/geo/coordinates';
import {
  findSavedLocation,
  type SavedLocation,
} from '../../../domain/map/savedLocations';
import {selectFestivalId} from '../festival/selectors';
import {showToast, showUndoToast} from '../toast/slice';
import type {AppThunk} from '../types';
import {selectSavedLocations} from './selectors';
import {locationSaved, savedLocationRemoved, selectionChanged} from './slice';

/** Moves the location that already has `name`, if there is one. */
export function saveLocation(name: string, {lat, lng}: LatLng): AppThunk {
  return (dispatch, getState) => {
    const festivalId = selectFestivalId(getState());
    if (festivalId === null) {
      return;
    }
    const location = {name, lat, lng};
    const previousLocation = findSavedLocation(
      selectSavedLocations(getState()),
      name,
    );
    const undoAction = previousLocation
      ? locationSaved({festivalId, location: previousLocation})
      : savedLocationRemoved({festivalId, location});
    dispatch(locationSaved({festivalId, location}));
    dispatch(selectionChanged(null));
    dispatch(
      showToast({
        message: `${previousLocation ? 'Moved' : 'Saved'} ${name}`,
        tone: 'success',
        button: {label: 'Undo', action: undoAction},
      }),
    );
  };
}

export function removeSavedLocation(location: SavedLocation): AppThunk {
  return (dispatch, getState) => {
    const festivalId = selectFestivalId(getState());
    if (festivalId === null) {
      return;
    }
    dispatch(savedLocationRemoved({festivalId, location}));
    dispatch(selectionChanged(null));
    dispatch(
      showUndoToast(
        `Removed ${location.name}`,
        locationSaved({festivalId, location}),
      ),
    );
  };
}
