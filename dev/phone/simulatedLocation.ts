import type {LatLng} from '../../domain/geo/coordinates';
import type {LocationService} from '../../src/services/deviceServices';
import type {Unsubscribe} from '../../src/services/subscription';
import {createFakeLocation} from '../fakes/fakeLocation';

const SIMULATED_ACCURACY_M = 8;

export interface SimulatedLocation extends LocationService {
  /** Null switches back to the phone's own position. */
  setSimulatedPoint(point: LatLng | null): void;
}

export function createSimulatedLocation(
  nativeLocation: LocationService,
): SimulatedLocation {
  const fakeLocation = createFakeLocation();
  return {
    setSimulatedPoint: point =>
      fakeLocation.coordinates.setValue(
        point && {...point, accuracyM: SIMULATED_ACCURACY_M},
      ),
    watchPosition: (options, listener) => {
      let stopWatch: Unsubscribe | null = null;
      const unsubscribe = fakeLocation.coordinates.subscribe(coordinates => {
        stopWatch?.();
        const source = coordinates ? fakeLocation : nativeLocation;
        stopWatch = source.watchPosition(options, listener);
      });
      return () => {
        unsubscribe();
        stopWatch?.();
      };
    },
  };
}
