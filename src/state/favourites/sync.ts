import type {DocumentOwner} from '../../services/backendServices';
import {
  selectCanUpload,
  selectIsSessionOnline,
  selectUid,
} from '../account/selectors';
import {selectIsForeground} from '../device/slice';
import type {ListenerContext} from '../listenerContext';
import {selectSettings} from '../settings/slice';
import {retryWithBackoff} from '../sync/retryWithBackoff';
import {getPendingRevision, INITIAL_REVISIONS} from '../sync/revision';
import {startUploader} from '../sync/uploader';
import type {AppThunk, RootState} from '../types';
import {favouritesRestored, favouritesUploaded} from './slice';

function selectIsRestored(state: RootState): boolean {
  return state.favourites.restoredUid === selectUid(state);
}

/** Merges the server's lists once per launch, since the stored copy can be unreadable or out of date. */
export function startFavouritesRestore({
  services,
  dispatch,
  getState,
  watchState,
  startTask,
}: ListenerContext): void {
  async function restoreLists(uid: string, signal: AbortSignal): Promise<void> {
    const serverLists = await retryWithBackoff(
      () => services.favourites.listOwnFavourites(uid),
      signal,
    );
    if (!signal.aborted) {
      dispatch(
        favouritesRestored({
          uid,
          serverLists,
          isShared: selectSettings(getState()).areFavouritesShared,
          nowMs: services.clock.getNowMs(),
        }),
      );
    }
  }

  watchState(
    state => ({
      uid:
        selectIsSessionOnline(state) && !selectIsRestored(state)
          ? selectUid(state)
          : null,
      // A refused request is repeated on resume.
      isForeground: selectIsForeground(state),
    }),
    ({uid}) =>
      uid === null
        ? undefined
        : startTask('restoreFavourites', signal => restoreLists(uid, signal)),
  );
}

function uploadList(
  owner: DocumentOwner,
  festivalId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {favourites}) => {
    const list = getState().favourites.byFestivalId[festivalId];
    if (!list) {
      return;
    }
    const {addedAtBySetId, revision} = list;
    await favourites.uploadFavourites(owner, {
      uid: owner.uid,
      festivalId,
      addedAtBySetId,
      isShared: selectSettings(getState()).areFavouritesShared,
      revision,
    });
    dispatch(favouritesUploaded({festivalId, revision}));
  };
}

/** Each festival has its own uploader, so that a refused list does not block the others. */
export function startFavouritesUploaders(context: ListenerContext): void {
  const startedFestivalIds = new Set<string>();

  function startListUploader(festivalId: string): void {
    startedFestivalIds.add(festivalId);
    startUploader(context, {
      name: `uploadFavourites:${festivalId}`,
      selectIsAllowed: state =>
        selectCanUpload(state) && selectIsRestored(state),
      selectPendingKey: state =>
        getPendingRevision(
          state.favourites.byFestivalId[festivalId] ?? INITIAL_REVISIONS,
        ),
      uploadValue: owner => uploadList(owner, festivalId),
      refusalMessage:
        'Couldn’t back up your starred sets. They’re still on this phone.',
    });
  }

  context.watchState(
    state => Object.keys(state.favourites.byFestivalId),
    festivalIds =>
      festivalIds
        .filter(festivalId => !startedFestivalIds.has(festivalId))
        .forEach(startListUploader),
  );
}
