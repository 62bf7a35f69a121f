import {nanoid} from '@reduxjs/toolkit';

import {
  describeFavouriteChanges,
  type LineupUpdate,
} from '../../../domain/festival/changeText';
import {findLineupChanges} from '../../../domain/festival/lineupChanges';
import {isSameVersion} from '../../../domain/festival/recordDelta';
import type {FestivalPack} from '../../../domain/festival/schemas';
import {ServiceError} from '../../services/serviceError';
import {selectIsDeletionPending} from '../account/selectors';
import {selectFavouriteSetIds} from '../favourites/selectors';
import {fetchUpdate} from '../festival/packDownload';
import {writePack} from '../festival/packStorage';
import {precomputeSelectors} from '../festival/precomputeSelectors';
import {selectPack} from '../festival/selectors';
import {festivalInstalled, packLoaded} from '../festival/slice';
import {serializeSnapshotAsync} from '../festival/snapshotCodec';
import {navigationRequested} from '../navigation/slice';
import {showNotification} from '../notifications/thunks';
import {showToast, type ToastContent} from '../toast/slice';
import type {AppThunk} from '../types';
import {selectLineupChanges} from './selectors';
import {
  changesRecorded,
  checkEnded,
  checkStarted,
  versionConfirmed,
} from './slice';

/** Keeps the stored slice small. Changes to favourites are always kept. */
const MAX_OTHER_CHANGE_COUNT = 300;

type CheckResult =
  | 'current'
  | 'updated'
  | 'unpublished'
  | 'superseded'
  | 'unreachable'
  | 'failed';

const RESULT_TOASTS: Record<
  Exclude<CheckResult, 'superseded'>,
  ToastContent
> = {
  current: {message: 'Your lineup is up to date', tone: 'success'},
  updated: {
    message: 'Lineup updated',
    tone: 'success',
    button: {
      label: 'What changed',
      action: navigationRequested({screen: 'LineupChanges'}),
    },
  },
  unpublished: {
    message: 'This festival no longer gets updates. Your copy still works.',
    tone: 'warning',
  },
  unreachable: {
    message: 'Couldn’t check for updates. Try again when you have signal.',
    tone: 'warning',
  },
  failed: {
    message: 'Couldn’t save the new lineup. Free up some space and try again.',
    tone: 'danger',
  },
};

function recordChanges({pack, changes}: LineupUpdate): AppThunk {
  return (dispatch, getState) => {
    const favouriteSetIds = selectFavouriteSetIds(getState());
    const changedSetIds = new Set(changes.map(change => change.setId));
    const earlierChanges = selectLineupChanges(getState()).filter(
      change => !changedSetIds.has(change.setId),
    );
    const retainedChanges = [...changes, ...earlierChanges].filter(
      (change, index) =>
        index < MAX_OTHER_CHANGE_COUNT || favouriteSetIds.has(change.setId),
    );
    dispatch(
      changesRecorded({festivalId: pack.festival.id, changes: retainedChanges}),
    );
  };
}

function notifyFavouriteChanges(update: LineupUpdate): AppThunk {
  return (dispatch, getState) => {
    const text = describeFavouriteChanges(
      update,
      selectFavouriteSetIds(getState()),
    );
    if (text) {
      const {id, lineupVersion} = update.pack.festival;
      dispatch(
        showNotification({
          ...text,
          id: `lineup:${id}:${lineupVersion}`,
          channel: 'lineup',
          target: {screen: 'LineupChanges'},
        }),
      );
    }
  };
}

/** Does nothing once the user has switched to another festival. */
function activateUpdate(update: LineupUpdate): AppThunk<Promise<void>> {
  return async (dispatch, getState, {clock}) => {
    const isPreviousPackActive = (): boolean =>
      selectPack(getState()) === update.previousPack;
    if (isPreviousPackActive()) {
      dispatch(recordChanges(update));
      dispatch(notifyFavouriteChanges(update));
    }
    await dispatch(precomputeSelectors(update.pack));
    if (isPreviousPackActive()) {
      dispatch(packLoaded(update.pack));
    }
    await clock.waitForNextTask();
  };
}

function updatePack(
  installedPack: FestivalPack,
  checkId: string,
): AppThunk<Promise<CheckResult>> {
  return async (dispatch, getState, services) => {
    const {festivalCatalog, storage, clock} = services;
    const festival = await festivalCatalog.getFestival(
      installedPack.festival.id,
    );
    if (!festival) {
      return 'unpublished';
    }
    if (isSameVersion(installedPack.festival, festival)) {
      return 'current';
    }
    const pack = await fetchUpdate(services, installedPack, festival);
    const changes = findLineupChanges(installedPack, pack);
    const snapshotText = await serializeSnapshotAsync(pack, clock);
    if (
      getState().lineupUpdates.activeCheckId !== checkId ||
      selectIsDeletionPending(getState())
    ) {
      return 'superseded';
    }
    await writePack(storage, festival, snapshotText);
    dispatch(festivalInstalled(festival));
    await dispatch(
      activateUpdate({previousPack: installedPack, pack, changes}),
    );
    return 'updated';
  };
}

/** Compares the active festival with the published version, and installs that one whole or not at all. */
export function checkLineupUpdates(): AppThunk<Promise<CheckResult>> {
  return async (dispatch, getState, {clock, crashReporter}) => {
    const installedPack = selectPack(getState());
    if (!installedPack) {
      return 'superseded';
    }
    const checkId = nanoid();
    dispatch(checkStarted(checkId));
    try {
      const result = await dispatch(updatePack(installedPack, checkId));
      if (result !== 'superseded') {
        dispatch(
          versionConfirmed({
            festivalId: installedPack.festival.id,
            nowMs: clock.getNowMs(),
          }),
        );
      }
      return result;
    } catch (error) {
      if (error instanceof ServiceError) {
        return 'unreachable';
      }
      crashReporter.reportError(error, 'updatePack');
      return 'failed';
    } finally {
      dispatch(checkEnded(checkId));
    }
  };
}

export function checkLineupUpdatesWithToast(): AppThunk<Promise<void>> {
  return async dispatch => {
    const result = await dispatch(checkLineupUpdates());
    if (result !== 'superseded') {
      dispatch(showToast(RESULT_TOASTS[result]));
    }
  };
}
