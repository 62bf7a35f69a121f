import {
  getLocationPolicy,
  type LocationPolicy,
} from '../../../domain/location/locationPolicy';
import type {Position} from '../../../domain/location/schemas';
import {MINUTE_MS} from '../../../domain/time/units';
import {
  selectBatteryPercent,
  selectNowMs,
  selectPermissionStatus,
} from '../device/slice';
import {selectVisibleRouteName} from '../navigation/selectors';
import {selectSettings} from '../settings/slice';
import type {RootState} from '../types';

/** Longer than two intervals of Saver mode, so that one missed reading does not hide the position. */
const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

/** An approximate permission does not count: its positions are kilometres off. */
export function selectHasLocationPermission(state: RootState): boolean {
  return selectPermissionStatus(state, 'location') === 'granted';
}

/** Null without the permission or a recent reading. */
export function selectOwnPosition(state: RootState): Position | null {
  const {position} = state.location;
  const isRecent =
    position !== null &&
    selectNowMs(state) - position.at <= MAX_POSITION_AGE_MS;
  return isRecent && selectHasLocationPermission(state) ? position : null;
}

export function selectIsMapOrProximityOpen(state: RootState): boolean {
  const routeName = selectVisibleRouteName(state);
  return routeName === 'Map' || routeName === 'Proximity';
}

/** Null while GPS is paused for the battery. */
export function selectLocationPolicy(state: RootState): LocationPolicy | null {
  return getLocationPolicy({
    batteryMode: selectSettings(state).batteryMode,
    batteryPercent: selectBatteryPercent(state),
    isMapOrProximityOpen: selectIsMapOrProximityOpen(state),
  });
}
