import {bearing} from '@turf/bearing';

import {type LatLng, toGeoJsonPosition} from '../geo/coordinates';

const COMPASS_DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export function getCompassDirection(from: LatLng, to: LatLng): string {
  // The bearing is from -180 to 180, and a negative index counts from the end.
  const index = Math.round(
    bearing(toGeoJsonPosition(from), toGeoJsonPosition(to)) / 45,
  );
  return COMPASS_DIRECTIONS.at(index) ?? 'north';
}
