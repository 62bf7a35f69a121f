import {SECOND_MS} from '../time/units';
import type {BatteryMode} from './schemas';

export const SAVER_BATTERY_PERCENT = 30;
const PAUSE_BATTERY_PERCENT = 10;

export interface LocationPolicy {
  intervalMs: number;
  accuracy: 'high' | 'reduced';
}

interface LocationConditions {
  batteryMode: BatteryMode;
  /** Null when unknown. */
  batteryPercent: number | null;
  isMapOrProximityOpen: boolean;
}

const NORMAL_POLICY: LocationPolicy = {
  intervalMs: 15 * SECOND_MS,
  accuracy: 'high',
};
const SAVER_POLICY: LocationPolicy = {
  intervalMs: 120 * SECOND_MS,
  accuracy: 'reduced',
};

/** The GPS rate, or null while GPS is paused. */
export function getLocationPolicy({
  batteryMode,
  batteryPercent,
  isMapOrProximityOpen,
}: LocationConditions): LocationPolicy | null {
  if (batteryMode !== 'auto') {
    return batteryMode === 'saver' ? SAVER_POLICY : NORMAL_POLICY;
  }
  if (batteryPercent === null || batteryPercent > SAVER_BATTERY_PERCENT) {
    return NORMAL_POLICY;
  }
  const isPaused =
    batteryPercent <= PAUSE_BATTERY_PERCENT && !isMapOrProximityOpen;
  return isPaused ? null : SAVER_POLICY;
}
