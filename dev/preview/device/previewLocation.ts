import type {FestivalPack} from '../../../domain/festival/schemas';
import type {LatLng} from '../../../domain/geo/coordinates';
import {SECOND_MS} from '../../../domain/time/units';
import {createFakeLocation, type FakeLocation} from '../../fakes/fakeLocation';
import {listWalkPositions} from '../../fakes/fakeWalking';
import {createEmitter} from '../../fakes/observable';

const DEFAULT_ACCURACY_M = 8;

export interface PreviewLocation extends FakeLocation {
  /** The app receives `point` at once, whatever its GPS interval. Null simulates having no fix. */
  jumpToPoint(point: LatLng | null, accuracyM?: number): void;
  walkToPoint(pack: FestivalPack, point: LatLng): void;
}

export function createPreviewLocation(): PreviewLocation {
  const location = createFakeLocation();
  const jumps = createEmitter<void>();
  let remainingPositions: LatLng[] = [];

  setInterval(() => {
    const point = remainingPositions.shift();
    if (point) {
      location.coordinates.setValue({...point, accuracyM: DEFAULT_ACCURACY_M});
    }
  }, SECOND_MS);

  return {
    ...location,
    watchPosition: (options, listener) => {
      let stopWatch = location.watchPosition(options, listener);
      const unsubscribe = jumps.subscribe(() => {
        stopWatch();
        stopWatch = location.watchPosition(options, listener);
      });
      return () => {
        unsubscribe();
        stopWatch();
      };
    },
    jumpToPoint: (point, accuracyM = DEFAULT_ACCURACY_M) => {
      remainingPositions = [];
      location.coordinates.setValue(
        point && {lat: point.lat, lng: point.lng, accuracyM},
      );
      jumps.emitValue();
    },
    walkToPoint: (pack, point) => {
      const from = location.coordinates.getValue() ?? point;
      remainingPositions = listWalkPositions(pack, from, point);
    },
  };
}
