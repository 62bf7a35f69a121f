import type {FestivalPack} from '../festival/schemas';
import {createBox} from './box';
import type {Projection} from './projection';
import type {AreaShape} from './scene';

const RADIUS_M = 55;
const VERTEX_COUNT = 32;

/** For grounds that give campsites only as points: a nominal disc of tents around each. */
export function listCampsiteDiscs(
  {areas, facilities}: FestivalPack,
  projection: Projection,
): AreaShape[] {
  if (areas.some(area => area.kind === 'campsite')) {
    return [];
  }
  return facilities
    .filter(facility => facility.kind === 'camping')
    .map(facility => {
      const centre = projection.projectPoint(facility);
      const points = Array.from({length: VERTEX_COUNT}, (_value, index) => {
        const angle = (2 * Math.PI * index) / VERTEX_COUNT;
        return {
          x: centre.x + RADIUS_M * Math.cos(angle),
          y: centre.y + RADIUS_M * Math.sin(angle),
        };
      });
      return {
        id: facility.id,
        kind: 'campsite',
        name: null,
        points,
        box: createBox(centre, 2 * RADIUS_M, 2 * RADIUS_M),
      };
    });
}
