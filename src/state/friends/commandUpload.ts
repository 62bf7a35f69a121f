import {
  type FriendCommand,
  getCommandKey,
  getCommandTarget,
  type PeerCommand,
} from '../../../domain/friends/friendCommands';
import {getLinkPeer} from '../../../domain/friends/friendLinks';
import {ACCEPT_ERROR_MESSAGES} from '../../../domain/friends/friendMessages';
import type {DocumentOwner} from '../../services/backendServices';
import {hasErrorCode} from '../../services/serviceError';
import {
  selectIsProfileUploadPending,
  selectIsSessionOnline,
  selectSessionUid,
  selectUser,
} from '../account/selectors';
import type {ListenerContext} from '../listenerContext';
import {selectVisibleRouteName} from '../navigation/selectors';
import {enableSharingForFirstRequest} from '../sharing/thunks';
import {startUploader} from '../sync/uploader';
import {showErrorToast} from '../toast/slice';
import type {AppThunk, RootState} from '../types';
import {findSendableCommand} from './commandOrder';
import {selectIsCommandQueued} from './selectors';
import {
  codeEntryFinished,
  codeRejected,
  commandDelayed,
  commandDequeued,
  commandQueued,
  openPeerChanged,
  peerCommandConfirmed,
  requestConfirmed,
  selectQueuedCommands,
  selectUidsRevokedAfterCode,
} from './slice';

const REFUSAL_MESSAGE = 'Couldn’t update your friends. Nothing was changed.';

function sendCode(friendCode: string, ownUid: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {friends}) => {
    const result = await friends.sendRequest(friendCode);
    if (selectSessionUid(getState()) !== ownUid) {
      return;
    }
    const wasCancelled = !selectIsCommandQueued(getState(), {
      kind: 'request',
      friendCode,
    });
    if (wasCancelled) {
      if (result.outcome === 'sent') {
        const peerUid = getLinkPeer(result.link, ownUid).uid;
        dispatch(commandQueued({kind: 'remove', peerUid}));
      }
      return;
    }
    if (!('link' in result)) {
      dispatch(codeRejected({friendCode, error: result.outcome}));
      return;
    }
    dispatch(codeEntryFinished(friendCode));
    const peer = getLinkPeer(result.link, ownUid);
    // A retry of a request whose response was lost reports `alreadyPending`, not `sent`.
    const isOwnRequest = result.link.requester === ownUid;
    if (selectUidsRevokedAfterCode(getState(), friendCode).includes(peer.uid)) {
      // The revocation did not wait for this request, so the server may have applied it first.
      if (isOwnRequest && result.link.status === 'pending') {
        dispatch(commandQueued({kind: 'remove', peerUid: peer.uid}));
      }
      return;
    }
    dispatch(requestConfirmed(result.link));
    if (isOwnRequest) {
      dispatch(enableSharingForFirstRequest());
    }
    if (
      result.outcome !== 'sent' &&
      selectVisibleRouteName(getState()) === 'Friends'
    ) {
      dispatch(openPeerChanged(peer.uid));
    }
  };
}

function sendPeerCommand(command: PeerCommand): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {friends}) => {
    if (command.kind === 'accept') {
      const {outcome} = await friends.acceptRequest(command.peerUid);
      if (outcome !== 'accepted') {
        dispatch(showErrorToast(ACCEPT_ERROR_MESSAGES[outcome]));
        return;
      }
    } else if (command.kind === 'decline') {
      await friends.declineRequest(command.peerUid);
    } else {
      await friends.removeLink(command.peerUid);
    }
    dispatch(peerCommandConfirmed(command));
  };
}

function sendCommand(
  command: FriendCommand,
  owner: DocumentOwner,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {crashReporter}) => {
    try {
      await dispatch(
        command.kind === 'request'
          ? sendCode(command.friendCode, owner.uid)
          : sendPeerCommand(command),
      );
    } catch (error) {
      if (!hasErrorCode(error, 'refused')) {
        dispatch(commandDelayed());
        throw error;
      }
      // Keeping a refused command would block the commands behind it.
      crashReporter.reportError(error, 'sendFriendCommand');
      dispatch(showErrorToast(REFUSAL_MESSAGE));
    }
    // Compares by identity: an equal command that was queued during the request must be sent too.
    if (selectQueuedCommands(getState()).includes(command)) {
      dispatch(commandDequeued(command));
    }
  };
}

/** Sends the queued commands about `target` in order, one at a time. */
function startTargetUploader(context: ListenerContext, target: string): void {
  // The uploader restarts on a reconnect. A duplicate of a request in flight could undo a later command.
  let requestInFlight: Promise<void> | null = null;

  function selectNextCommand(state: RootState): FriendCommand | null {
    return findSendableCommand(
      selectQueuedCommands(state),
      target,
      selectUser(state)?.friendUids.length ?? 0,
    );
  }

  startUploader(context, {
    name: 'sendFriendCommand',
    selectIsAllowed: state =>
      selectIsSessionOnline(state) && !selectIsProfileUploadPending(state),
    selectPendingKey: state => {
      const command = selectNextCommand(state);
      return command ? getCommandKey(command) : null;
    },
    uploadValue: owner => async (dispatch, getState) => {
      const command = selectNextCommand(getState());
      if (command) {
        requestInFlight ??= dispatch(sendCommand(command, owner)).finally(
          () => {
            requestInFlight = null;
          },
        );
        await requestInFlight;
      }
    },
    refusalMessage: REFUSAL_MESSAGE,
  });
}

/** Each target has its own uploader, so that a command that keeps failing does not block the others. */
export function startCommandUpload(context: ListenerContext): void {
  const startedTargets = new Set<string>();

  context.watchState(selectQueuedCommands, commands => {
    for (const target of commands.map(getCommandTarget)) {
      if (!startedTargets.has(target)) {
        startedTargets.add(target);
        startTargetUploader(context, target);
      }
    }
  });
}
