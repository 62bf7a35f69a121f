import type {Stage} from '../../domain/festival/schemas';
import {createPathGraph} from '../../domain/routing/pathGraph';
import {findRoute} from '../../domain/routing/route';
import type {PathNetwork} from '../grounds/pathNetwork';

/** Uses the app's own routing, so that the timeline and the map agree on every walk. */
export function addWalkingDistances(
  stages: readonly Stage[],
  {pathNodes, pathEdges}: PathNetwork,
): Stage[] {
  const graph = createPathGraph(pathNodes, pathEdges);
  const destinations = stages.flatMap(({id, centroid}) =>
    centroid ? [{id, centroid}] : [],
  );
  return stages.map(from => {
    if (!from.centroid || pathEdges.length === 0) {
      return from;
    }
    const walkingDistancesM: Stage['walkingDistancesM'] = {};
    for (const to of destinations.filter(({id}) => id !== from.id)) {
      const route = findRoute(graph, from.centroid, to.centroid);
      if (!route.isEstimate) {
        walkingDistancesM[to.id] = Math.round(route.distanceM);
      }
    }
    return {...from, walkingDistancesM};
  });
}
