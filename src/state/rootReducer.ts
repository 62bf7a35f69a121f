import {combineReducers, type UnknownAction} from '@reduxjs/toolkit';

import {accountReducer, localDataErased} from './account/slice';
import {bluetoothReducer} from './bluetooth/slice';
import {deviceReducer} from './device/slice';
import {favouritesReducer} from './favourites/slice';
import {festivalReducer} from './festival/slice';
import {friendPlansReducer} from './friendPlans/slice';
import {friendsReducer} from './friends/slice';
import {lineupReducer} from './lineup/slice';
import {lineupUpdatesReducer} from './lineupUpdates/slice';
import {locationReducer} from './location/slice';
import {mapReducer} from './map/slice';
import {navigationReducer} from './navigation/slice';
import {pinsReducer} from './pins/slice';
import {settingsReducer} from './settings/slice';
import {sharingReducer} from './sharing/slice';
import {statsReducer} from './stats/slice';
import {syncReducer} from './sync/slice';
import {toastReducer} from './toast/slice';

const combinedReducer = combineReducers({
  account: accountReducer,
  bluetooth: bluetoothReducer,
  device: deviceReducer,
  favourites: favouritesReducer,
  festival: festivalReducer,
  friendPlans: friendPlansReducer,
  friends: friendsReducer,
  lineup: lineupReducer,
  lineupUpdates: lineupUpdatesReducer,
  location: locationReducer,
  map: mapReducer,
  navigation: navigationReducer,
  pins: pinsReducer,
  settings: settingsReducer,
  sharing: sharingReducer,
  stats: statsReducer,
  sync: syncReducer,
  toast: toastReducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (localDataErased.match(action)) {
    return combinedReducer({device: state?.device}, action);
  }
  return combinedReducer(state, action);
}
