import {createSelector} from '@reduxjs/toolkit';

import type {Friend} from '../../../domain/friends/friendLinks';
import {getDistanceM} from '../../../domain/geo/coordinates';
import {hashPin} from '../../../domain/pins/pinHash';
import {
  isAtPin,
  type ReplyProgress,
  type ReplyStatus,
} from '../../../domain/pins/pinReplies';
import type {MeetPin} from '../../../domain/pins/schemas';
import {selectFriends} from '../friends/selectors';
import {selectVisibleFix} from '../sharing/selectors';
import type {RootState} from '../types';
import {type ActivePin, selectActivePins} from './selectors';
import {selectOwnReply} from './slice';

const LISTED_STATUSES: ReplyStatus[] = ['arrived', 'enRoute', 'declined'];

export interface FriendReply {
  friend: Friend;
  reply: ReplyProgress;
  /** False when the pin has changed since the friend last opened it. */
  isCurrent: boolean;
}

function selectPinArgument(_state: RootState, pin: MeetPin): MeetPin {
  return pin;
}

/** True until the user has opened a friend's pin as it is now. */
export const selectIsPinUnseen = createSelector(
  [selectOwnReply, selectPinArgument],
  (ownReply, pin) => ownReply?.reply.pinHash !== hashPin(pin),
);

/** The result is a new array: compare it shallowly. */
export function selectPinsUnseenFirst(state: RootState): ActivePin[] {
  const activePins = selectActivePins(state);
  const unseenPins = activePins.filter(
    ({pin, isOwn}) => !isOwn && selectIsPinUnseen(state, pin),
  );
  return [
    ...unseenPins,
    ...activePins.filter(activePin => !unseenPins.includes(activePin)),
  ];
}

export const selectFriendReplies = createSelector(
  [
    (state: RootState) => state.pins.friendReplies,
    selectFriends,
    selectPinArgument,
  ],
  (replies, friends, pin): FriendReply[] => {
    const pinHash = hashPin(pin);
    const pinReplies = replies.filter(
      ({pinId, pinOwnerUid}) =>
        pinId === pin.id && pinOwnerUid === pin.ownerUid,
    );
    return friends.flatMap(friend => {
      const reply = pinReplies.find(({uid}) => uid === friend.uid);
      return reply ? {friend, reply, isCurrent: reply.pinHash === pinHash} : [];
    });
  },
);

/** An owner cannot reply to their own pin, but their shared position shows that they are at it. */
const selectOwnerArrival = createSelector(
  [
    (state: RootState, pin: MeetPin) => selectVisibleFix(state, pin.ownerUid),
    selectPinArgument,
  ],
  (ownerFix, pin): FriendReply | null =>
    ownerFix && !ownerFix.isStale && isAtPin(getDistanceM(ownerFix.fix, pin))
      ? {
          friend: ownerFix.friend,
          reply: {status: 'arrived', walkMinutes: null, at: ownerFix.fix.at},
          isCurrent: true,
        }
      : null,
);

/** The friends who are at the pin, then those on the way, then those who cannot come. */
export const selectListedReplies = createSelector(
  [selectOwnerArrival, selectFriendReplies],
  (ownerArrival, friendReplies) => {
    const replies = ownerArrival
      ? [ownerArrival, ...friendReplies]
      : friendReplies;
    return LISTED_STATUSES.flatMap(status =>
      replies.filter(({reply}) => reply.status === status),
    );
  },
);
