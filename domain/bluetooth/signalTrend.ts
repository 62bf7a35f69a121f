import {SECOND_MS} from '../time/units';
import type {Reading} from './readings';

/** The filtered signal of two stationary phones seldom drifts this far. */
const MIN_CHANGE_DB = 5;
const TREND_TIMEOUT_MS = 4 * SECOND_MS;

export type SignalTrend = 'rising' | 'falling' | 'steady';

/** The last significant change of the signal, and its extremes since. */
export interface TrendState {
  trend: SignalTrend;
  changedAt: number;
  minDbm: number;
  maxDbm: number;
}

export function createTrendState(
  trend: SignalTrend,
  {at, rssiDbm}: Reading,
): TrendState {
  return {trend, changedAt: at, minDbm: rssiDbm, maxDbm: rssiDbm};
}

/** Compares with the extremes instead of a fixed time ago, so that a slow walk in a crowd counts. */
export function updateTrendState(
  state: TrendState,
  signal: Reading,
): TrendState {
  if (signal.rssiDbm - state.minDbm >= MIN_CHANGE_DB) {
    return createTrendState('rising', signal);
  }
  if (state.maxDbm - signal.rssiDbm >= MIN_CHANGE_DB) {
    return createTrendState('falling', signal);
  }
  return {
    ...state,
    minDbm: Math.min(state.minDbm, signal.rssiDbm),
    maxDbm: Math.max(state.maxDbm, signal.rssiDbm),
  };
}

export function getSignalTrend(state: TrendState, nowMs: number): SignalTrend {
  return nowMs - state.changedAt < TREND_TIMEOUT_MS ? state.trend : 'steady';
}
