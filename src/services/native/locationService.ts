import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';

import type {LocationService} from '../deviceServices';

/** Android delivers a position slightly early at times; dropping it would double the interval. */
const INTERVAL_TOLERANCE_FRACTION = 0.1;

/** iOS ignores the `interval` option and reports about once a second. */
function createThrottle(intervalMs: number): (timeMs: number) => boolean {
  let dueTimeMs = -Infinity;
  return timeMs => {
    const remainingMs = dueTimeMs - timeMs;
    const wasClockSetBack = remainingMs > 2 * intervalMs;
    if (wasClockSetBack) {
      dueTimeMs = timeMs;
    } else if (remainingMs > intervalMs * INTERVAL_TOLERANCE_FRACTION) {
      return false;
    }
    dueTimeMs = Math.max(dueTimeMs, timeMs) + intervalMs;
    return true;
  };
}

// The watch continues after a lost signal, and `PermissionsService` reports a denied permission.
function ignoreWatchError(): void {}

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: true,
    // Android's default provider requests a position every second, whatever the interval.
    locationProvider: 'playServices',
  });
  return {
    watchPosition: ({intervalMs, accuracy}, listener) => {
      const passesThrottle = createThrottle(intervalMs);

      function handlePosition({coords, timestamp}: GeolocationResponse): void {
        // iOS marks invalid coordinates with a negative accuracy.
        if (coords.accuracy >= 0 && passesThrottle(timestamp)) {
          listener({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
            at: Math.round(timestamp),
          });
        }
      }

      const watchId = Geolocation.watchPosition(
        handlePosition,
        ignoreWatchError,
        {
          enableHighAccuracy: accuracy === 'high',
          interval: intervalMs,
          fastestInterval: intervalMs,
          maximumAge: intervalMs,
          distanceFilter: 0,
        },
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
