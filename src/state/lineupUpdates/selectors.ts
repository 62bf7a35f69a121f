import type {LineupChange} from '../../../domain/festival/lineupChanges';
import {selectFestivalId} from '../festival/selectors';
import type {RootState} from '../types';

const NO_CHANGES: LineupChange[] = [];

export function selectLastCheckTime(state: RootState): number | null {
  const festivalId = selectFestivalId(state);
  return festivalId === null
    ? null
    : (state.lineupUpdates.checkedAtByFestivalId[festivalId] ?? null);
}

/** The latest change of each set of the active festival, newest update first. */
export function selectLineupChanges(state: RootState): LineupChange[] {
  const festivalId = selectFestivalId(state);
  return festivalId === null
    ? NO_CHANGES
    : (state.lineupUpdates.changesByFestivalId[festivalId] ?? NO_CHANGES);
}
