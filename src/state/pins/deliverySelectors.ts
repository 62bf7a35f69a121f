import {createSelector} from '@reduxjs/toolkit';

import {
  describeDelivery,
  type UploadStatus,
} from '../../../domain/pins/pinDelivery';
import type {MeetPin} from '../../../domain/pins/schemas';
import {selectCanUpload} from '../account/selectors';
import {selectNowMs} from '../device/slice';
import {selectFriends, selectHasFriends} from '../friends/selectors';
import {getPendingRevision} from '../sync/revision';
import {type PendingKey, selectRefusedKey} from '../sync/slice';
import type {RootState} from '../types';
import {selectFriendReplies} from './replySelectors';
import {selectOwnReply} from './slice';
import type {OwnReply} from './storedPins';

export const PIN_UPLOADER_NAME = 'uploadPin';
export const REPLY_UPLOADER_NAME = 'uploadPinReplies';

export function selectPendingPinKey(state: RootState): PendingKey | null {
  return getPendingRevision(state.pins);
}

export function selectPendingReplies(state: RootState): OwnReply[] {
  return state.pins.ownReplies.filter(
    ownReply => getPendingRevision(ownReply) !== null,
  );
}

export function selectPendingRepliesKey(state: RootState): PendingKey | null {
  const revisions = selectPendingReplies(state).map(({revision}) => revision);
  return revisions.length > 0 ? revisions.join() : null;
}

function selectUploadStatus(
  state: RootState,
  uploaderName: string,
  pendingKey: PendingKey | null,
): UploadStatus {
  if (pendingKey === null) {
    return 'sent';
  }
  if (pendingKey === selectRefusedKey(state, uploaderName)) {
    return 'refused';
  }
  return selectCanUpload(state) && !state.pins.isUploadDelayed
    ? 'sending'
    : 'delayed';
}

function selectPinUploadStatus(state: RootState): UploadStatus {
  return selectUploadStatus(
    state,
    PIN_UPLOADER_NAME,
    selectPendingPinKey(state),
  );
}

export function selectReplyUploadStatus(
  state: RootState,
  pin: MeetPin,
): UploadStatus {
  const ownReply = selectOwnReply(state, pin);
  return ownReply && getPendingRevision(ownReply) !== null
    ? selectUploadStatus(
        state,
        REPLY_UPLOADER_NAME,
        selectPendingRepliesKey(state),
      )
    : 'sent';
}

function isUndelivered(status: UploadStatus): boolean {
  return status === 'delayed' || status === 'refused';
}

/** The user has replied to a friend's pin, but the friend cannot see the reply. */
export function selectIsReplyUndelivered(
  state: RootState,
  pin: MeetPin,
): boolean {
  return (
    selectOwnReply(state, pin)?.reply.status !== 'seen' &&
    isUndelivered(selectReplyUploadStatus(state, pin))
  );
}

function selectHasServerCopy(state: RootState): boolean {
  return (state.pins.serverCopyExpiresAt ?? 0) > selectNowMs(state);
}

/** The user has removed their pin, but friends still see it. */
export function selectIsRemovalUndelivered(state: RootState): boolean {
  return (
    state.pins.ownPin === null &&
    isUndelivered(selectPinUploadStatus(state)) &&
    selectHasServerCopy(state) &&
    selectHasFriends(state)
  );
}

/** Takes the own pin. Only a reply to the pin as it is now counts as seen. */
export const selectPinDelivery = createSelector(
  [
    selectPinUploadStatus,
    selectHasServerCopy,
    selectFriends,
    selectFriendReplies,
  ],
  (uploadStatus, hasServerCopy, friends, replies) => {
    const seenUids = new Set(
      replies.filter(({isCurrent}) => isCurrent).map(({friend}) => friend.uid),
    );
    const listNames = (hasSeen: boolean): string[] =>
      friends
        .filter(({uid}) => seenUids.has(uid) === hasSeen)
        .map(({displayName}) => displayName);
    return describeDelivery({
      uploadStatus,
      hasServerCopy,
      seenNames: listNames(true),
      unseenNames: listNames(false),
    });
  },
);
