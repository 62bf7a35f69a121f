import type {LatLng} from '../geo/coordinates';
import {createProjection} from './projection';

export interface NearestItem<Item> {
  item: Item;
  distanceM: number;
}

/** By straight-line distance; null when `items` is empty. */
export function findNearest<Item extends LatLng>(
  items: readonly Item[],
  point: LatLng,
): NearestItem<Item> | null {
  const {projectPoint} = createProjection(point);
  let nearest: NearestItem<Item> | null = null;
  for (const item of items) {
    const {x, y} = projectPoint(item);
    const distanceM = Math.hypot(x, y);
    if (!nearest || distanceM < nearest.distanceM) {
      nearest = {item, distanceM};
    }
  }
  return nearest;
}
