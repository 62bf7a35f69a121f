import type {Point} from 'react-native-yamap-plus';

import type {Projection} from '../../../../domain/map/projection';
import type {PlanarPoint} from '../../../../domain/routing/pathGraph';

export function toYandexPoint(
  projection: Projection,
  point: PlanarPoint,
): Point {
  const {lat, lng} = projection.unprojectPoint(point);
  return {lat, lon: lng};
}

export function toScenePoint(
  projection: Projection,
  {lat, lon}: Point,
): PlanarPoint {
  return projection.projectPoint({lat, lng: lon});
}
