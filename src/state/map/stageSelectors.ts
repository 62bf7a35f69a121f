import {createSelector, lruMemoize} from '@reduxjs/toolkit';

import {getLineupEntry} from '../../../domain/festival/lineupEntry';
import {getNowAndNext} from '../../../domain/map/nowAndNext';
import type {StageStatus} from '../../../domain/map/stageStatus';
import {selectNowMinuteMs} from '../device/slice';
import {
  selectFestivalPhase,
  selectLineupIndex,
  selectPack,
  selectSetsByStageId,
} from '../festival/selectors';
import type {RootState} from '../types';

/** Largest stage first. */
export const selectStageStatuses = createSelector(
  [
    selectPack,
    selectLineupIndex,
    selectSetsByStageId,
    selectFestivalPhase,
    selectNowMinuteMs,
  ],
  (pack, index, setsByStageId, phase, nowMs): StageStatus[] =>
    (pack?.stages ?? []).map((stage, rank) => {
      const isLive = phase === 'live';
      const sets = (isLive && setsByStageId.get(stage.id)) || [];
      const {now, next} = getNowAndNext(sets, nowMs);
      return {
        stage,
        rank,
        isLive,
        now: now && getLineupEntry(index, now),
        next: next && getLineupEntry(index, next),
      };
    }),
  // The default memoiser would keep the result of every minute for as long as the festival is open.
  {memoize: lruMemoize},
);

export function selectStageStatus(
  state: RootState,
  stageId: string,
): StageStatus | null {
  return (
    selectStageStatuses(state).find(({stage}) => stage.id === stageId) ?? null
  );
}

export const selectArtistNamesByStageId = createSelector(
  [selectStageStatuses],
  statuses =>
    new Map(
      statuses.flatMap(({stage, now}) =>
        now ? [[stage.id, now.artist.name]] : [],
      ),
    ),
);
