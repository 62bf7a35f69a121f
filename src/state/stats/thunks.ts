import type {Position} from '../../../domain/location/schemas';
import {accumulatePosition} from '../../../domain/stats/accumulation';
import {listEarnedBadgeKinds} from '../../../domain/stats/badgeRules';
import {BADGE_NAMES} from '../../../domain/stats/badgeText';
import type {DocumentOwner} from '../../services/backendServices';
import {selectSessionUid} from '../account/selectors';
import {selectFestivalId, selectPack} from '../festival/selectors';
import {selectVisibleRouteName} from '../navigation/selectors';
import {navigationRequested} from '../navigation/slice';
import {showToast} from '../toast/slice';
import type {AppThunk} from '../types';
import {selectOwnStats, selectOwnTotals} from './selectors';
import {badgeEarned, positionAccumulated, statsReported} from './slice';

/** Marks a badge on the phone at once, so that it shows offline. The server awards it on the next report. */
function markEarnedBadges(festivalId: string): AppThunk {
  return (dispatch, getState, {clock, haptics}) => {
    const {earnedAtByKind} = selectOwnStats(getState());
    const newKinds = listEarnedBadgeKinds(selectOwnTotals(getState())).filter(
      kind => !(kind in earnedAtByKind),
    );
    for (const kind of newKinds) {
      dispatch(badgeEarned({festivalId, kind, nowMs: clock.getNowMs()}));
      haptics.triggerHaptic('success');
      if (selectVisibleRouteName(getState()) !== 'Badges') {
        const button = {
          label: 'See it',
          action: navigationRequested({screen: 'Badges'}),
        };
        dispatch(
          showToast({
            message: `You earned the ${BADGE_NAMES[kind]} badge`,
            tone: 'success',
            button,
          }),
        );
      }
    }
  };
}

export function recordPosition(position: Position): AppThunk {
  return (dispatch, getState, {clock}) => {
    const pack = selectPack(getState());
    if (!pack) {
      return;
    }
    const accumulator = {
      totals: selectOwnStats(getState()).totals,
      history: getState().stats.history,
    };
    const nextAccumulator = accumulatePosition(accumulator, position, pack);
    if (nextAccumulator !== accumulator) {
      dispatch(
        positionAccumulated({
          ...nextAccumulator,
          festivalId: pack.festival.id,
          nowMs: clock.getNowMs(),
        }),
      );
      dispatch(markEarnedBadges(pack.festival.id));
    }
  };
}

/** Sends totals, never coordinates. */
export function reportStats({uid}: DocumentOwner): AppThunk<Promise<void>> {
  return async (dispatch, getState, {stats, clock}) => {
    const festivalId = selectFestivalId(getState());
    const {revision} = selectOwnStats(getState());
    const reportedAt = clock.getNowMs();
    if (festivalId === null) {
      return;
    }
    const result = await stats.reportStats(
      festivalId,
      selectOwnTotals(getState()),
    );
    // After an account deletion, the response would pass its totals to the next account.
    if (selectSessionUid(getState()) === uid) {
      dispatch(statsReported({...result, revision, reportedAt}));
    }
  };
}
