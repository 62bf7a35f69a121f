import {MINUTE_MS} from '../../../domain/time/units';
import {selectIsSessionOnline, selectUid} from '../account/selectors';
import {selectNowMs} from '../device/slice';
import {selectFestivalId} from '../festival/selectors';
import {selectFriends, selectFriendsByUid} from '../friends/selectors';
import type {ListenerContext} from '../listenerContext';
import {positionReceived} from '../location/slice';
import {selectVisibleRouteName} from '../navigation/selectors';
import {selectIsSharingEnabled} from '../sharing/selectors';
import {retryWithBackoff, waitForDelay} from '../sync/retryWithBackoff';
import {getPendingRevision} from '../sync/revision';
import {startUploader} from '../sync/uploader';
import type {RootState} from '../types';
import {selectOwnStats} from './selectors';
import {friendStatsReceived} from './slice';
import {recordPosition, reportStats} from './thunks';

const REPORT_INTERVAL_MS = 10 * MINUTE_MS;
const LEADERBOARD_REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

/** Totals go out every 10 minutes, and at once after a new badge or while the leaderboard is open. */
function selectDueRevision(state: RootState): number | null {
  const ownStats = selectOwnStats(state);
  const isDue =
    selectNowMs(state) - ownStats.reportedAt >= REPORT_INTERVAL_MS ||
    Object.values(ownStats.earnedAtByKind).some(
      earnedAt => earnedAt > ownStats.reportedAt,
    ) ||
    selectVisibleRouteName(state) === 'Badges';
  return isDue && selectIsSharingEnabled(state)
    ? getPendingRevision(ownStats)
    : null;
}

function selectLeaderboardQuery(
  state: RootState,
): {uid: string; festivalId: string; friendCount: number} | null {
  const uid = selectUid(state);
  const festivalId = selectFestivalId(state);
  const friendCount = selectFriends(state).length;
  const isNeeded =
    friendCount > 0 &&
    selectVisibleRouteName(state) === 'Badges' &&
    selectIsSessionOnline(state);
  return isNeeded && uid !== null && festivalId !== null
    ? {uid, festivalId, friendCount}
    : null;
}

export function startStatsListeners(context: ListenerContext): void {
  const {services, dispatch, getState, startListening, watchState, startTask} =
    context;

  startListening({
    actionCreator: positionReceived,
    effect: action => dispatch(recordPosition(action.payload)),
  });

  startUploader(context, {
    name: 'reportStats',
    selectPendingKey: selectDueRevision,
    uploadValue: reportStats,
    refusalMessage:
      'Couldn’t send your stats. They’re still counted on this phone.',
  });

  watchState(selectLeaderboardQuery, query => {
    if (!query) {
      return undefined;
    }
    return startTask('listFriendStats', async signal => {
      while (!signal.aborted) {
        const friendStats = await retryWithBackoff(
          () => services.stats.listFriendStats(query.uid, query.festivalId),
          signal,
        );
        if (!signal.aborted) {
          // The server still returns a friend whose removal is queued.
          const friendsByUid = selectFriendsByUid(getState());
          dispatch(
            friendStatsReceived(
              friendStats.filter(({uid}) => friendsByUid.has(uid)),
            ),
          );
        }
        await waitForDelay(LEADERBOARD_REFRESH_INTERVAL_MS, signal);
      }
    });
  });
}
