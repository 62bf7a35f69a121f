import {createSelector} from '@reduxjs/toolkit';

import {getPositionRejection} from '../../../domain/stats/accumulation';
import type {Competitor} from '../../../domain/stats/leaderboard';
import {EMPTY_TOTALS, floorTotals} from '../../../domain/stats/totals';
import {selectDisplayName} from '../account/selectors';
import {
  selectFestivalId,
  selectFestivalPhase,
  selectPack,
} from '../festival/selectors';
import {selectFriends} from '../friends/selectors';
import {
  selectHasLocationPermission,
  selectLocationPolicy,
  selectOwnPosition,
} from '../location/selectors';
import {selectIsSharingEnabled} from '../sharing/selectors';
import type {RootState} from '../types';
import {INITIAL_OWN_STATS, type OwnStats} from './slice';

export type PauseReason =
  | 'noGrounds'
  | 'upcoming'
  | 'ended'
  | 'noPermission'
  | 'lowBattery'
  | 'inaccurate'
  | 'outsideGrounds'
  | 'sharingOff';

export function selectOwnStats(state: RootState): OwnStats {
  const festivalId = selectFestivalId(state);
  return festivalId === null
    ? INITIAL_OWN_STATS
    : (state.stats.ownByFestivalId[festivalId] ?? INITIAL_OWN_STATS);
}

export const selectOwnTotals = createSelector(
  [(state: RootState) => selectOwnStats(state).totals],
  totals => floorTotals(totals),
);

/** The own user and every friend. A friend who has reported nothing at this festival has empty totals. */
export const selectCompetitors = createSelector(
  [
    selectDisplayName,
    selectOwnTotals,
    selectFriends,
    (state: RootState) => state.stats.friendStats,
    selectFestivalId,
  ],
  (displayName, ownTotals, friends, friendStats, festivalId): Competitor[] => [
    {uid: null, displayName: displayName ?? '', totals: ownTotals},
    ...friends.map(friend => ({
      ...friend,
      totals:
        friendStats.find(
          stats => stats.uid === friend.uid && stats.festivalId === festivalId,
        ) ?? EMPTY_TOTALS,
    })),
  ],
);

/** Why counting or reporting is paused, or null while both run. */
export function selectPauseReason(state: RootState): PauseReason | null {
  const pack = selectPack(state);
  const phase = selectFestivalPhase(state);
  if (!pack?.festival.bounds) {
    return 'noGrounds';
  }
  if (phase !== 'live') {
    return phase;
  }
  if (!selectHasLocationPermission(state)) {
    return 'noPermission';
  }
  if (!selectLocationPolicy(state)) {
    return 'lowBattery';
  }
  const position = selectOwnPosition(state);
  const rejection = position && getPositionRejection(position, pack);
  if (rejection === 'inaccurate' || rejection === 'outsideGrounds') {
    return rejection;
  }
  return selectIsSharingEnabled(state) ? null : 'sharingOff';
}
