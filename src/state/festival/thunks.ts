import type {FestivalPack} from '../../../domain/festival/schemas';
import {ServiceError} from '../../services/serviceError';
import {showErrorToast} from '../toast/slice';
import type {AppThunk} from '../types';
import {fetchSnapshot} from './packDownload';
import {
  listStoredFestivalIds,
  readPack,
  readStoredFestival,
  removePack,
  writePack,
} from './packStorage';
import {precomputeSelectors} from './precomputeSelectors';
import {selectDownload, selectIsInstalled} from './selectors';
import {
  catalogFailed,
  catalogReceived,
  catalogRequested,
  downloadChanged,
  festivalInstalled,
  festivalRequested,
  festivalUninstalled,
  packLoaded,
} from './slice';
import {serializeSnapshotAsync} from './snapshotCodec';

/** Resolves to null, and marks the festival as not installed, when its stored copy is unreadable. */
function loadStoredPack(
  festivalId: string,
): AppThunk<Promise<FestivalPack | null>> {
  return async (dispatch, _getState, {storage, crashReporter}) => {
    try {
      return await readPack(storage, festivalId);
    } catch (error) {
      crashReporter.reportError(error, 'readPack');
      dispatch(festivalUninstalled(festivalId));
      dispatch(
        showErrorToast(
          'That festival needs downloading again. Your stars are safe.',
        ),
      );
      return null;
    }
  };
}

export function loadInstalledFestivals(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {storage, crashReporter}) => {
    const reportError = (error: unknown): void =>
      crashReporter.reportError(error, 'readStoredFestival');
    for (const festivalId of (await listStoredFestivalIds(storage).catch(
      reportError,
    )) ?? []) {
      try {
        dispatch(
          festivalInstalled(await readStoredFestival(storage, festivalId)),
        );
      } catch (error) {
        reportError(error);
      }
    }
    const {activeFestivalId} = getState().festival;
    const pack =
      activeFestivalId === null
        ? null
        : await dispatch(loadStoredPack(activeFestivalId));
    if (pack) {
      dispatch(packLoaded(pack));
    }
  };
}

export function refreshCatalog(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {festivalCatalog}) => {
    dispatch(catalogRequested());
    try {
      dispatch(catalogReceived(await festivalCatalog.listFestivals()));
    } catch {
      dispatch(catalogFailed());
    }
  };
}

function downloadPack(
  festivalId: string,
): AppThunk<Promise<FestivalPack | null>> {
  return async (dispatch, _getState, services) => {
    const {festivalCatalog, crashReporter} = services;

    function reportProgress(progress: number): void {
      dispatch(
        downloadChanged({festivalId, download: {status: 'running', progress}}),
      );
    }

    try {
      reportProgress(0);
      const festival = await festivalCatalog.getFestival(festivalId);
      if (!festival) {
        throw new Error(`festivalId ${festivalId} is no longer published`);
      }
      // The steps are the festival document, each chunk, and the write to storage.
      const stepCount = festival.snapshotChunkIds.length + 2;
      reportProgress(1 / stepCount);
      return await fetchSnapshot(services, festival, chunkCount =>
        reportProgress((1 + chunkCount) / stepCount),
      );
    } catch (error) {
      const cause =
        error instanceof ServiceError ? 'connection' : 'invalidData';
      if (cause === 'invalidData') {
        crashReporter.reportError(error, 'downloadPack');
      }
      dispatch(
        downloadChanged({festivalId, download: {status: 'failed', cause}}),
      );
      return null;
    }
  };
}

function installFestival(
  festivalId: string,
): AppThunk<Promise<FestivalPack | null>> {
  return async (dispatch, _getState, {storage, clock}) => {
    const pack = await dispatch(downloadPack(festivalId));
    if (!pack) {
      return null;
    }
    const snapshotText = await serializeSnapshotAsync(pack, clock);
    try {
      await writePack(storage, pack.festival, snapshotText);
    } catch {
      dispatch(
        downloadChanged({
          festivalId,
          download: {status: 'failed', cause: 'storage'},
        }),
      );
      return null;
    }
    await dispatch(precomputeSelectors(pack));
    dispatch(festivalInstalled(pack.festival));
    await clock.waitForNextTask();
    return pack;
  };
}

/** Downloads a festival when needed, and makes it the active one unless another was requested since. */
export function openFestival(festivalId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(festivalRequested(festivalId));
    if (selectDownload(getState(), festivalId)?.status === 'running') {
      return;
    }
    const isInstalled = selectIsInstalled(getState(), festivalId);
    const pack = await dispatch(
      isInstalled ? loadStoredPack(festivalId) : installFestival(festivalId),
    );
    if (pack && getState().festival.requestedFestivalId === festivalId) {
      dispatch(packLoaded(pack));
    }
  };
}

/** Frees the storage of a festival. Its favourites stay. */
export function removeDownload(festivalId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {storage, crashReporter}) => {
    try {
      await removePack(storage, festivalId);
      dispatch(festivalUninstalled(festivalId));
    } catch (error) {
      crashReporter.reportError(error, 'removePack');
      dispatch(showErrorToast('Couldn’t remove that download. Try again.'));
    }
  };
}
