import {createSelector} from '@reduxjs/toolkit';

import type {LatLng} from '../../../domain/geo/coordinates';
import type {MeetPin} from '../../../domain/pins/schemas';
import type {MapTarget} from '../../services/navigationTarget';
import {selectDisplayName, selectUid} from '../account/selectors';
import {selectFestivalId} from '../festival/selectors';
import {selectFriendsByUid} from '../friends/selectors';
import type {RootState} from '../types';

export interface ActivePin {
  pin: MeetPin;
  ownerName: string;
  isOwn: boolean;
}

export function getPinTarget({pin, isOwn}: ActivePin): MapTarget {
  return isOwn ? {kind: 'ownPin'} : {kind: 'pin', ownerUid: pin.ownerUid};
}

/** Null at another festival. `ownerUid` is empty until the first sign-in. */
export const selectOwnActivePin = createSelector(
  [
    (state: RootState) => state.pins.ownPin,
    selectFestivalId,
    selectUid,
    selectDisplayName,
  ],
  (pin, festivalId, uid, displayName): ActivePin | null =>
    pin?.festivalId === festivalId
      ? {
          pin: {...pin, ownerUid: uid ?? ''},
          ownerName: displayName ?? '',
          isOwn: true,
        }
      : null,
);

/** Current friends' pins at the active festival, earliest meeting first. */
export const selectFriendActivePins = createSelector(
  [
    (state: RootState) => state.pins.friendPins,
    selectFestivalId,
    selectFriendsByUid,
  ],
  (pins, festivalId, friendsByUid): ActivePin[] =>
    pins
      .filter(pin => pin.festivalId === festivalId)
      .sort(
        (first, second) =>
          (first.meetAt ?? first.expiresAt) -
          (second.meetAt ?? second.expiresAt),
      )
      .flatMap(pin => {
        const owner = friendsByUid.get(pin.ownerUid);
        return owner ? {pin, ownerName: owner.displayName, isOwn: false} : [];
      }),
);

export function selectFriendPin(
  state: RootState,
  ownerUid: string,
): ActivePin | null {
  return (
    selectFriendActivePins(state).find(({pin}) => pin.ownerUid === ownerUid) ??
    null
  );
}

export const selectActivePins = createSelector(
  [selectOwnActivePin, selectFriendActivePins],
  (ownPin, friendPins) => (ownPin ? [ownPin, ...friendPins] : friendPins),
);

export function selectPinDraftPoint(state: RootState): LatLng | null {
  return state.pins.draft?.point ?? null;
}
