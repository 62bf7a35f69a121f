import {useMemo} from 'react';

import type {LatLng} from '../../../domain/geo/coordinates';
import {describePoint} from '../../../domain/map/describePoint';
import {useFestivalPack} from '../../hooks/useFestivalPack';

/** Memoised, since it searches every facility and the composer renders on each keystroke. */
export function usePointDescription({lat, lng}: LatLng): string {
  const pack = useFestivalPack();
  return useMemo(() => describePoint(pack, {lat, lng}), [pack, lat, lng]);
}
