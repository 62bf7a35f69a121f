import {
  findCodeFormatError,
  normalizeFriendCode,
} from '../../../domain/friends/friendCode';
import {formatInvitation} from '../../../domain/friends/invitationText';
import {selectIsSessionOnline, selectUser} from '../account/selectors';
import {userReceived} from '../account/slice';
import {shareText} from '../device/thunks';
import {enableSharingForFirstRequest} from '../sharing/thunks';
import {showErrorToast, showToast} from '../toast/slice';
import type {AppThunk} from '../types';
import {selectIsQueueDelayed} from './selectors';
import {
  codeEntryFinished,
  codeRejected,
  commandQueued,
  rejectedCodeDismissed,
  selectCodeEntry,
} from './slice';

/** Queues a request for the code in the entry field. Returns false when the phone rejects the code. */
export function submitFriendCode(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const friendCode = normalizeFriendCode(selectCodeEntry(getState()).text);
    const isOwnCode = friendCode === selectUser(getState())?.friendCode;
    const error = isOwnCode ? 'ownCode' : findCodeFormatError(friendCode);
    if (error) {
      dispatch(codeRejected({friendCode, error}));
      return false;
    }
    dispatch(rejectedCodeDismissed(friendCode));
    dispatch(commandQueued({kind: 'request', friendCode}));
    // The response may come hours later, when the user would miss the Undo and the permission prompt.
    if (selectIsQueueDelayed(getState())) {
      dispatch(codeEntryFinished(friendCode));
      dispatch(enableSharingForFirstRequest());
    }
    return true;
  };
}

export function acceptFriendRequest(peerUid: string): AppThunk {
  return (dispatch, _getState, {haptics}) => {
    haptics.triggerHaptic('success');
    dispatch(enableSharingForFirstRequest());
    dispatch(commandQueued({kind: 'accept', peerUid}));
  };
}

export function copyFriendCode(friendCode: string): AppThunk {
  return (dispatch, _getState, {share}) => {
    share.copyText(friendCode);
    dispatch(showToast({message: 'Code copied', tone: 'success'}));
  };
}

export function shareFriendCode(friendCode: string): AppThunk<Promise<void>> {
  return shareText(
    formatInvitation(friendCode),
    'Couldn’t share your code. Copy it instead.',
  );
}

/** Not queued: the user must know at once whether the old code still works. */
export function regenerateFriendCode(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {friends}) => {
    try {
      const friendCode = await friends.regenerateCode();
      const user = selectUser(getState());
      if (user && selectIsSessionOnline(getState())) {
        dispatch(userReceived({...user, friendCode}));
        dispatch(showToast({message: 'You have a new code', tone: 'success'}));
      }
    } catch {
      dispatch(
        showErrorToast('Couldn’t get a new code. Try again with more signal.'),
      );
    }
  };
}
