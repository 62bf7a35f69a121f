import {MINUTE_MS} from '../../../domain/time/units';
import {selectIsDeletionPending} from '../account/selectors';
import {selectIsForeground, selectIsOnline} from '../device/slice';
import {selectFestivalId} from '../festival/selectors';
import type {ListenerContext} from '../listenerContext';
import {waitForDelay} from '../sync/retryWithBackoff';
import type {RootState} from '../types';
import {checkLineupUpdates} from './thunks';

const CHECK_INTERVAL_MS = 30 * MINUTE_MS;
/** A saturated cell still counts as online, so no reconnect would trigger the next check. */
const UNREACHABLE_RETRY_DELAY_MS = 2 * MINUTE_MS;

function selectCheckedFestivalId(state: RootState): string | null {
  return selectIsOnline(state) && !selectIsDeletionPending(state)
    ? selectFestivalId(state)
    : null;
}

/** Checks on launch, on reconnect, on a festival switch, on resume and every 30 minutes. */
export function startLineupUpdatesListeners({
  dispatch,
  watchState,
  startListening,
  startTask,
}: ListenerContext): void {
  async function checkPeriodically(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const result = await dispatch(checkLineupUpdates());
      await waitForDelay(
        result === 'unreachable'
          ? UNREACHABLE_RETRY_DELAY_MS
          : CHECK_INTERVAL_MS,
        signal,
      );
    }
  }

  watchState(selectCheckedFestivalId, festivalId =>
    festivalId === null
      ? undefined
      : startTask('checkLineupUpdates', checkPeriodically),
  );

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsForeground(state) &&
      !selectIsForeground(previousState) &&
      selectCheckedFestivalId(state) !== null,
    effect: async () => {
      await dispatch(checkLineupUpdates());
    },
  });
}
