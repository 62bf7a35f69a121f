import {SECOND_MS} from '../time/units';
import type {Reading} from './readings';
import {type FilteredSignal, filterSignal} from './signalFilter';
import {
  createTrendState,
  type TrendState,
  updateTrendState,
} from './signalTrend';

export const VERY_CLOSE_ENTRY_DBM = -52;
const VERY_CLOSE_EXIT_DBM = -56;
const ESTIMATE_LIFETIME_MS = 4 * SECOND_MS;
/** The filter's output rises while its window fills, which is not a trend. */
export const FILTER_WARM_UP_MS = 2 * SECOND_MS;

export interface ProximityEstimate {
  startedAt: number;
  signal: FilteredSignal;
  trendState: TrendState;
  isVeryClose: boolean;
}

export function isEstimateCurrent(
  estimate: ProximityEstimate,
  nowMs: number,
): boolean {
  return nowMs - estimate.signal.at < ESTIMATE_LIFETIME_MS;
}

export function updateProximityEstimate(
  estimate: ProximityEstimate | null,
  reading: Reading,
): ProximityEstimate {
  const previous =
    estimate && isEstimateCurrent(estimate, reading.at) ? estimate : null;
  const startedAt = previous?.startedAt ?? reading.at;
  const signal = filterSignal(previous?.signal ?? null, reading);
  const trendState =
    previous && reading.at - startedAt > FILTER_WARM_UP_MS
      ? updateTrendState(previous.trendState, signal)
      : createTrendState('steady', signal);
  const isVeryClose = previous?.isVeryClose
    ? signal.rssiDbm > VERY_CLOSE_EXIT_DBM
    : signal.rssiDbm >= VERY_CLOSE_ENTRY_DBM;
  return {startedAt, signal, trendState, isVeryClose};
}
