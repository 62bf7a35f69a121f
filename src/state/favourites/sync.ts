import type {DocumentOwner} from '../../services/backendServices';
import {selectCanUpload, selectUid} from '../account/selectors';
import type {ListenerContext} from '../listenerContext';
import {selectSettings} from '../settings/slice';
import {startRestore} from '../sync/restore';
import {getPendingRevision, INITIAL_REVISIONS} from '../sync/revision';
import {startUploader} from '../sync/uploader';
import type {AppThunk, RootState} from '../types';
import {favouritesRestored, favouritesSynced} from './slice';

function selectIsRestored(state: RootState): boolean {
  return state.favourites.restoredUid === selectUid(state);
}

export function startFavouritesRestore(context: ListenerContext): void {
  const {services, dispatch, getState} = context;

  startRestore(context, {
    name: 'restoreFavourites',
    selectIsRestored,
    fetchValue: services.favourites.listOwnFavourites,
    mergeValue: (serverLists, uid) =>
      dispatch(
        favouritesRestored({
          uid,
          serverLists,
          isShared: selectSettings(getState()).areFavouritesShared,
          nowMs: services.clock.getNowMs(),
        }),
      ),
  });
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
    dispatch(favouritesSynced({festivalId, revision}));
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
