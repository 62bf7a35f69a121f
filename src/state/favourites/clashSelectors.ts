import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {needsResolution} from '../../../domain/timeline/plan';
import type {PlanClash} from '../../../domain/timeline/planModel';
import {selectNowMinuteMs} from '../device/slice';
import type {RootState} from '../types';
import {selectPlan} from './selectors';

const NO_CLASHES: PlanClash[] = [];

const selectClashesBySetId = createSelector(
  [selectPlan],
  plan => new Map(plan.entries.map(({set, clashes}) => [set.id, clashes])),
);

export function selectSetClashes(state: RootState, setId: string): PlanClash[] {
  return selectClashesBySetId(state).get(setId) ?? NO_CLASHES;
}

/** The largest overlap of a favourite with another, resolved or not. */
export function selectClashMinutes(
  state: RootState,
  setId: string,
): number | null {
  const clashes = selectSetClashes(state, setId);
  return clashes.length === 0
    ? null
    : Math.max(...clashes.map(clash => clash.overlapMinutes));
}

/** A clash across the day boundary marks both dates. One that is over marks none. */
export const selectDatesWithUnresolvedClashes = createSelector(
  [selectPlan, selectNowMinuteMs],
  (plan, nowMs): string[] => [
    ...new Set(
      plan.clashes
        .filter(clash => needsResolution(clash, nowMs))
        .flatMap(({first, second}) => [first.date, second.date]),
    ),
  ],
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

export const selectUnresolvedClashes = createSelector(
  [selectPlan, selectNowMinuteMs, (_state: RootState, date: string) => date],
  (plan, nowMs, date): PlanClash[] =>
    plan.clashes.filter(
      clash =>
        needsResolution(clash, nowMs) &&
        (clash.first.date === date || clash.second.date === date),
    ),
);
