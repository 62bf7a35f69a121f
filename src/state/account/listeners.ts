import type {PushMessage} from '../../../domain/push/schemas';
import type {DocumentOwner} from '../../services/backendServices';
import type {ListenerContext} from '../listenerContext';
import {reconcileStoredSharing} from '../sharing/fixDeletion';
import {getPendingRevision} from '../sync/revision';
import {startServerSubscription} from '../sync/serverSubscription';
import {startUploader} from '../sync/uploader';
import type {AppThunk} from '../types';
import {startClockCorrection} from './clockCorrection';
import {startDeletionListeners} from './deletion';
import {
  PROFILE_UPLOADER_NAME,
  selectChangedProfile,
  selectIsSessionOnline,
} from './selectors';
import {startSessionListener} from './session';
import {
  profileQueued,
  profileSynced,
  pushMessageReceived,
  userReceived,
} from './slice';

function uploadProfile({uid}: DocumentOwner): AppThunk<Promise<void>> {
  return async (dispatch, getState, {account}) => {
    const {queuedProfile, revision} = getState().account;
    if (queuedProfile) {
      await account.uploadProfile(uid, queuedProfile, revision);
    }
    dispatch(profileSynced(revision));
  };
}

export function startAccountListeners(context: ListenerContext): void {
  const {services, dispatch, watchState} = context;

  startSessionListener(context);
  startClockCorrection(context);
  startDeletionListeners(context);

  dispatch(reconcileStoredSharing());
  watchState(selectChangedProfile, profile => {
    if (profile) {
      dispatch(profileQueued({profile, nowMs: services.clock.getNowMs()}));
    }
  });

  startUploader(context, {
    name: PROFILE_UPLOADER_NAME,
    selectIsAllowed: selectIsSessionOnline,
    selectPendingKey: state => getPendingRevision(state.account),
    uploadValue: uploadProfile,
    refusalMessage:
      'Couldn’t update your profile. Friends may not see the change yet.',
  });

  startServerSubscription(context, {
    subscribe: services.account.watchUser,
    onData: user => {
      if (user) {
        dispatch(userReceived(user));
      }
    },
  });

  startServerSubscription<PushMessage>(context, {
    subscribe: (_uid, observer) =>
      services.push.onMessage(observer.onData, observer.onError),
    onData: message => {
      if (services.clock.getNowMs() < message.expiresAt) {
        dispatch(pushMessageReceived(message));
      }
    },
  });
}
