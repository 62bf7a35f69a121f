import {createSelector} from '@reduxjs/toolkit';

import {groupByKey, indexById} from '../../../domain/collections';
import {
  createLineupIndex,
  getLineupEntry,
  type LineupEntry,
} from '../../../domain/festival/lineupEntry';
import type {
  Artist,
  Festival,
  FestivalPack,
  FestivalRecords,
  LineupSet,
  Stage,
} from '../../../domain/festival/schemas';
import {
  type FestivalPhase,
  getFestivalPhase,
  listFestivalDays,
} from '../../../domain/time/festivalCalendar';
import {selectNowMinuteMs} from '../device/slice';
import type {RootState} from '../types';
import type {DownloadState} from './slice';

const NO_RECORDS: FestivalRecords = {
  stages: [],
  artists: [],
  sets: [],
  pathNodes: [],
  pathEdges: [],
  facilities: [],
  areas: [],
};

/** Null before a festival is chosen and after account deletion; every selector must allow for that. */
export function selectPack(state: RootState): FestivalPack | null {
  return state.festival.pack;
}

export function selectFestival(state: RootState): Festival | null {
  return selectPack(state)?.festival ?? null;
}

export function selectFestivalId(state: RootState): string | null {
  return selectFestival(state)?.id ?? null;
}

/** An update keeps the arrays that it does not change, so an index is memoised on those and not on the pack. */
export function selectRecords(state: RootState): FestivalRecords {
  return selectPack(state) ?? NO_RECORDS;
}

export function selectArtists(state: RootState): Artist[] {
  return selectRecords(state).artists;
}

export function selectStages(state: RootState): Stage[] {
  return selectRecords(state).stages;
}

/** In time order. */
export function selectSets(state: RootState): LineupSet[] {
  return selectRecords(state).sets;
}

export const selectLineupIndex = createSelector(
  [selectArtists, selectStages],
  (artists, stages) => createLineupIndex({artists, stages}),
);

export const selectSetsById = createSelector([selectSets], sets =>
  indexById(sets),
);

export const selectSetsByArtistId = createSelector([selectSets], sets =>
  groupByKey(sets, set => set.artistId),
);

export const selectSetsByStageId = createSelector([selectSets], sets =>
  groupByKey(sets, set => set.stageId),
);

export const selectLineupEntry = createSelector(
  [
    selectLineupIndex,
    (state: RootState, setId: string) => selectSetsById(state).get(setId),
  ],
  (index, set): LineupEntry | null => (set ? getLineupEntry(index, set) : null),
);

export const selectFestivalDays = createSelector([selectFestival], festival =>
  festival ? listFestivalDays(festival) : [],
);

export const selectFestivalPhase = createSelector(
  [selectFestival, selectNowMinuteMs],
  (festival, nowMs): FestivalPhase | null =>
    festival ? getFestivalPhase(festival, nowMs) : null,
);

export function selectCatalogStatus(
  state: RootState,
): RootState['festival']['catalogStatus'] {
  return state.festival.catalogStatus;
}

export function selectDownload(
  state: RootState,
  festivalId: string,
): DownloadState | null {
  return state.festival.downloadsById[festivalId] ?? null;
}

export function selectIsInstalled(
  state: RootState,
  festivalId: string,
): boolean {
  return festivalId in state.festival.installedById;
}

export const selectInstalledFestivals = createSelector(
  [(state: RootState) => state.festival.installedById],
  installedById => Object.values(installedById),
);

/** Published festivals and downloads that are no longer published, earliest first. */
export const selectAvailableFestivals = createSelector(
  [
    selectInstalledFestivals,
    (state: RootState) => state.festival.publishedFestivals,
  ],
  (installed, published) =>
    [...indexById([...installed, ...published]).values()].sort(
      (first, second) =>
        Date.parse(first.startDate) - Date.parse(second.startDate),
    ),
);
