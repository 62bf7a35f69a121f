import {z} from 'zod';

import {storedAccountSchema} from '../account/slice';
import {storedBluetoothSchema} from '../bluetooth/slice';
import {storedDeviceSchema} from '../device/slice';
import {storedFavouritesSchema} from '../favourites/slice';
import {storedFestivalSchema} from '../festival/slice';
import {storedFriendPlansSchema} from '../friendPlans/slice';
import {storedFriendsSchema} from '../friends/slice';
import {storedLineupUpdatesSchema} from '../lineupUpdates/slice';
import {storedMapSchema} from '../map/slice';
import {storedPinsSchema} from '../pins/slice';
import {storedSettingsSchema} from '../settings/slice';
import {storedSharingSchema} from '../sharing/slice';
import {storedStatsSchema} from '../stats/slice';

/** The stored fields of each slice. A field that is not listed starts at its initial value on launch. */
export const storedStateSchema = z.object({
  account: storedAccountSchema,
  bluetooth: storedBluetoothSchema,
  device: storedDeviceSchema,
  favourites: storedFavouritesSchema,
  festival: storedFestivalSchema,
  friendPlans: storedFriendPlansSchema,
  friends: storedFriendsSchema,
  lineupUpdates: storedLineupUpdatesSchema,
  map: storedMapSchema,
  pins: storedPinsSchema,
  settings: storedSettingsSchema,
  sharing: storedSharingSchema,
  stats: storedStatsSchema,
});
