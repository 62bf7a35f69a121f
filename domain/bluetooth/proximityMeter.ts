import {SECOND_MS} from '../time/units';
import {isEstimateCurrent, type ProximityEstimate} from './proximityEstimate';
import {getSignalLevel} from './readings';
import {getSignalTrend, type SignalTrend} from './signalTrend';

const SIGNAL_TIMEOUT_MS = 10 * SECOND_MS;
const METER_MIN_DBM = -92;
const METER_MAX_DBM = -48;
const MAX_PULSE_INTERVAL_MS = 2000;
const MIN_PULSE_INTERVAL_MS = 250;

export type ProximityStatus =
  SignalTrend | 'searching' | 'veryClose' | 'outOfRange';

export interface ProximityMeter {
  status: ProximityStatus;
  /** From 0 to 1; null without a current signal. */
  level: number | null;
}

export function getProximityMeter(
  estimate: ProximityEstimate | null,
  scanStartedAt: number,
  nowMs: number,
): ProximityMeter {
  if (nowMs - (estimate?.signal.at ?? scanStartedAt) >= SIGNAL_TIMEOUT_MS) {
    return {status: 'outOfRange', level: null};
  }
  if (!estimate || !isEstimateCurrent(estimate, nowMs)) {
    return {status: 'searching', level: null};
  }
  const {signal, trendState, isVeryClose} = estimate;
  return {
    status: isVeryClose ? 'veryClose' : getSignalTrend(trendState, nowMs),
    level: getSignalLevel(signal.rssiDbm, METER_MIN_DBM, METER_MAX_DBM),
  };
}

/** Geometric, so that equal steps of `level` feel like equal changes of tempo. */
export function getPulseIntervalMs(level: number): number {
  const ratio = MIN_PULSE_INTERVAL_MS / MAX_PULSE_INTERVAL_MS;
  return Math.round(MAX_PULSE_INTERVAL_MS * ratio ** level);
}
