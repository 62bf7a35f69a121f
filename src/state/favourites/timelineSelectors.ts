import {createSelector} from '@reduxjs/toolkit';

import type {LineupEntry} from '../../../domain/festival/lineupEntry';
import {
  getFestivalDate,
  getFestivalDay,
} from '../../../domain/time/festivalCalendar';
import {
  findGapSuggestions,
  type Gap,
} from '../../../domain/timeline/gapSuggestions';
import type {Visit} from '../../../domain/timeline/planModel';
import {findReplacement} from '../../../domain/timeline/swaps';
import {removeSkippedRows} from '../../../domain/timeline/timelineRow';
import {buildTimelineRows} from '../../../domain/timeline/timelineRows';
import {findNextVisit} from '../../../domain/timeline/upNext';
import {selectNowMinuteMs} from '../device/slice';
import {
  selectFestival,
  selectLineupEntry,
  selectLineupIndex,
  selectSets,
  selectSetsByArtistId,
} from '../festival/selectors';
import {selectActivePins} from '../pins/selectors';
import type {RootState} from '../types';
import {selectUnresolvedClashes} from './clashSelectors';
import {selectPlan} from './selectors';
import {selectAreSkippedSetsHidden} from './slice';

const selectAllRows = createSelector(
  [
    selectFestival,
    selectPlan,
    selectActivePins,
    (_state: RootState, date: string) => date,
  ],
  (festival, plan, activePins, date) =>
    festival
      ? buildTimelineRows(
          plan,
          getFestivalDay(festival, date),
          activePins.map(({pin}) => pin),
        )
      : [],
);

/** Skipped sets stay visible while the day has a clash to decide. */
export const selectTimelineRows = createSelector(
  [
    selectAllRows,
    (state: RootState, date: string) =>
      selectAreSkippedSetsHidden(state) &&
      selectUnresolvedClashes(state, date).length === 0,
  ],
  (rows, isFiltered) => (isFiltered ? removeSkippedRows(rows) : rows),
);

/** Null unless `date` is the current programme date. */
export function selectNextVisit(state: RootState, date: string): Visit | null {
  const festival = selectFestival(state);
  const nowMs = selectNowMinuteMs(state);
  return festival && getFestivalDate(festival, nowMs) === date
    ? findNextVisit(festival, selectPlan(state), nowMs)
    : null;
}

/** Another set by the same artist, at a time that is free. */
export function selectReplacement(
  state: RootState,
  entry: LineupEntry,
): LineupEntry | null {
  const artistSets = selectSetsByArtistId(state).get(entry.artist.id) ?? [];
  return findReplacement(
    selectPlan(state),
    entry,
    artistSets.flatMap(set => selectLineupEntry(state, set.id) ?? []),
    selectNowMinuteMs(state),
  );
}

export const selectGapSuggestions = createSelector(
  [
    selectSets,
    selectLineupIndex,
    selectNowMinuteMs,
    (_state: RootState, gap: Gap) => gap,
    (_state: RootState, _gap: Gap, favourites: readonly LineupEntry[]) =>
      favourites,
  ],
  (sets, index, nowMs, gap, favourites) =>
    findGapSuggestions({gap, sets, index, favourites, nowMs}),
);
