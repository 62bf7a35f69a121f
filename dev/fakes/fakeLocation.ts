import type {Position} from '../../domain/location/schemas';
import type {
  LocationService,
  LocationWatchOptions,
} from '../../src/services/deviceServices';
import {createObservableValue, type ObservableValue} from './observable';

type FakeCoordinates = Omit<Position, 'at'>;

export interface FakeLocation extends LocationService {
  /** Null simulates a receiver without a fix. */
  coordinates: ObservableValue<FakeCoordinates | null>;
  /** The options of the running watch, or null. */
  activeWatch: ObservableValue<LocationWatchOptions | null>;
}

/** Like the phone's adapter, delivers the first position without delay and then one per interval. */
export function createFakeLocation(): FakeLocation {
  const coordinates = createObservableValue<FakeCoordinates | null>(null);
  const activeWatch = createObservableValue<LocationWatchOptions | null>(null);
  return {
    coordinates,
    activeWatch,
    watchPosition: (options, listener) => {
      let timer: ReturnType<typeof setTimeout> | null = null;

      function deliverPosition(): void {
        const currentCoordinates = coordinates.getValue();
        timer = null;
        if (currentCoordinates) {
          timer = setTimeout(deliverPosition, options.intervalMs);
          listener({...currentCoordinates, at: Date.now()});
        }
      }

      activeWatch.setValue(options);
      const unsubscribe = coordinates.subscribe(() => {
        timer ??= setTimeout(deliverPosition, 0);
      });
      return () => {
        unsubscribe();
        if (timer !== null) {
          clearTimeout(timer);
        }
        activeWatch.setValue(null);
      };
    },
  };
}
