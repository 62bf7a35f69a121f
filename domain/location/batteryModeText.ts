import {MINUTE_MS, SECOND_MS} from '../time/units';
import {getLocationPolicy} from './locationPolicy';
import type {BatteryMode} from './schemas';

function formatInterval(intervalMs: number): string {
  return intervalMs < MINUTE_MS
    ? `${intervalMs / SECOND_MS} s`
    : `${intervalMs / MINUTE_MS} min`;
}

/** The present effect of `batteryMode`: "25% left, so your location updates every 2 min". */
export function describeBatteryMode(
  batteryMode: BatteryMode,
  batteryPercent: number | null,
): string {
  const policy = getLocationPolicy({
    batteryMode,
    batteryPercent,
    isMapOrProximityOpen: false,
  });
  if (!policy) {
    return `${batteryPercent}% left, so your location updates only on Map and Find Nearby`;
  }
  const rateText = `updates every ${formatInterval(policy.intervalMs)}`;
  if (batteryMode === 'auto' && batteryPercent !== null) {
    return `${batteryPercent}% left, so your location ${rateText}`;
  }
  return policy.accuracy === 'reduced'
    ? `Your location ${rateText}, less precisely`
    : `Your location ${rateText}`;
}
