import {startAccountListeners} from './account/listeners';
import {startBluetoothListeners} from './bluetooth/listeners';
import {startDeviceListeners} from './device/listeners';
import {startFavouritesListeners} from './favourites/listeners';
import {startFriendPlansListeners} from './friendPlans/listeners';
import {startFriendsListeners} from './friends/listeners';
import {startLineupUpdatesListeners} from './lineupUpdates/listeners';
import type {ListenerContext} from './listenerContext';
import {startLocationListeners} from './location/listeners';
import {startMapListeners} from './map/listeners';
import {startNavigationListeners} from './navigation/listeners';
import {startPinsListeners} from './pins/listeners';
import {startSharingListeners} from './sharing/listeners';
import {startStatsListeners} from './stats/listeners';

/** Starts the work that continues with no screen mounted. Device state comes first, as the rest reads it. */
export function startListeners(context: ListenerContext): void {
  startDeviceListeners(context);
  startAccountListeners(context);
  startNavigationListeners(context);
  startLineupUpdatesListeners(context);
  startFavouritesListeners(context);
  startFriendsListeners(context);
  startFriendPlansListeners(context);
  startLocationListeners(context);
  startSharingListeners(context);
  startMapListeners(context);
  startPinsListeners(context);
  startBluetoothListeners(context);
  startStatsListeners(context);
}
