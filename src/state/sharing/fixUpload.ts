import {getFixFreshness} from '../../../domain/location/fixFreshness';
import type {LocationFix, Position} from '../../../domain/location/schemas';
import {findStageAt} from '../../../domain/location/stageLookup';
import type {DocumentOwner} from '../../services/backendServices';
import {
  selectCanUpload,
  selectIsProfileSynced,
  selectUid,
  selectUser,
} from '../account/selectors';
import {selectNowMs} from '../device/slice';
import {selectPack} from '../festival/selectors';
import {selectIsSendingAccept} from '../friends/selectors';
import type {ListenerContext} from '../listenerContext';
import {startUploader} from '../sync/uploader';
import type {AppThunk, RootState} from '../types';
import {selectIsSharingActive} from './activeSharing';
import {selectPositionNearGrounds} from './selectors';
import {
  fixQueued,
  fixUploaded,
  fixUploadsStopped,
  fixUploadStarted,
} from './slice';

function queueFix(position: Position): AppThunk {
  return (dispatch, getState, {clock}) => {
    const uid = selectUid(getState());
    const pack = selectPack(getState());
    if (uid === null || !pack) {
      return;
    }
    const fix = {
      ...position,
      uid,
      festivalId: pack.festival.id,
      stageId: findStageAt(position, pack.stages)?.id ?? null,
    };
    dispatch(fixQueued({fix, nowMs: clock.getNowMs()}));
  };
}

function selectPendingFix(state: RootState): LocationFix | null {
  const {pendingFix} = state.sharing.upload;
  if (!pendingFix || !selectIsSharingActive(state)) {
    return null;
  }
  return getFixFreshness(pendingFix, selectNowMs(state)) === 'expired'
    ? null
    : pendingFix;
}

/** The rules refuse a fix without `sharing` in the profile, or with the `friendUids` from before an accept. */
function selectCanUploadFix(state: RootState): boolean {
  return (
    selectCanUpload(state) &&
    selectIsProfileSynced(state) &&
    !selectIsSendingAccept(state)
  );
}

function uploadPendingFix(owner: DocumentOwner): AppThunk<Promise<void>> {
  return async (dispatch, getState, {fixes}) => {
    const fix = selectPendingFix(getState());
    if (fix) {
      dispatch(fixUploadStarted());
      await fixes.uploadFix(owner, fix);
      dispatch(fixUploaded(fix));
    }
  };
}

export function startFixUpload(context: ListenerContext): void {
  const {services, dispatch, watchState} = context;

  // Queues each new position, and the current one when sharing starts or the friend count changes.
  watchState(
    state => ({
      festivalId: selectIsSharingActive(state)
        ? state.sharing.nearbyFestivalId
        : null,
      position: selectPositionNearGrounds(state),
      friendCount: selectUser(state)?.friendUids.length,
    }),
    ({festivalId, position}) => {
      if (festivalId !== null && position) {
        dispatch(queueFix(position));
      }
    },
  );

  watchState(selectIsSharingActive, isActive => {
    if (!isActive) {
      dispatch(fixUploadsStopped(services.clock.getNowMs()));
    }
  });

  startUploader(context, {
    name: 'uploadFix',
    selectIsAllowed: selectCanUploadFix,
    selectPendingKey: state => selectPendingFix(state)?.at ?? null,
    uploadValue: uploadPendingFix,
    refusalMessage:
      'Couldn’t share your location. Check your phone’s date and time.',
  });
}
