import type {FestivalPack} from '../../domain/festival/schemas';
import {getDistanceM, type LatLng} from '../../domain/geo/coordinates';
import {findStageAt} from '../../domain/location/stageLookup';
import {createPathGraph} from '../../domain/routing/pathGraph';
import {findRoute} from '../../domain/routing/route';

/** Just under the speed at which a step no longer counts towards the stats. */
const SPEED_M_PER_S = 2.5;

/** The path node nearest the centre that is outside every stage. Null without grounds data. */
export function getStartPoint(pack: FestivalPack): LatLng | null {
  const {bounds} = pack.festival;
  if (!bounds) {
    return null;
  }
  const centre = {
    lat: (bounds.n + bounds.s) / 2,
    lng: (bounds.e + bounds.w) / 2,
  };
  const {lat, lng} =
    pack.pathNodes
      .map(node => ({...node, distanceM: getDistanceM(node, centre)}))
      .sort((first, second) => first.distanceM - second.distanceM)
      .find(node => !findStageAt(node, pack.stages)) ?? centre;
  return {lat, lng};
}

/** The position after each second of a walk along the paths. The last one is `to`. */
export function listWalkPositions(
  pack: FestivalPack,
  from: LatLng,
  to: LatLng,
): LatLng[] {
  const graph = createPathGraph(pack.pathNodes, pack.pathEdges);
  const positions: LatLng[] = [];
  let start = from;
  let offsetM = SPEED_M_PER_S;
  for (const end of findRoute(graph, from, to).points) {
    const lengthM = getDistanceM(start, end);
    for (; offsetM < lengthM; offsetM += SPEED_M_PER_S) {
      positions.push({
        lat: start.lat + ((end.lat - start.lat) * offsetM) / lengthM,
        lng: start.lng + ((end.lng - start.lng) * offsetM) / lengthM,
      });
    }
    offsetM -= lengthM;
    start = end;
  }
  return [...positions, to];
}
