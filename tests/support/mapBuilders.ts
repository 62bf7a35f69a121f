import type {Area, Facility, FestivalPack} from '../../domain/festival/schemas';
import {getDistanceM, type LatLng} from '../../domain/geo/coordinates';
import {createFacilityIndex} from '../../domain/map/facilityIndex';
import {createMapScene} from '../../domain/map/scene';
import {createPathNetwork} from '../../domain/routing/pathGraph';
import {buildFestivalPack, buildPoint, buildSquare} from './festivalBuilders';

export const VIEWPORT = {width: 400, height: 800, topInset: 0, bottomInset: 0};

export function buildFacility(overrides: Partial<Facility> = {}): Facility {
  const fields = {
    kind: 'water' as const,
    name: 'Water point 3',
    ...buildPoint(200, -100),
    ...overrides,
  };
  return {id: `${fields.kind}-${fields.lat}-${fields.lng}`, ...fields};
}

export function buildArea(overrides: Partial<Area> = {}): Area {
  return {
    id: 'badger-wood',
    kind: 'woodland',
    name: 'Badger Wood',
    polygon: buildSquare(0, -250, 200),
    ...overrides,
  };
}

/** Lines that share a point are connected there. */
export function buildPathRecords(...lines: LatLng[][]) {
  const getNodeId = ({lat, lng}: LatLng) => `${lat},${lng}`;
  const nodesById = new Map(
    lines
      .flat()
      .map(point => [getNodeId(point), {id: getNodeId(point), ...point}]),
  );
  const pathEdges = lines.flatMap(line =>
    line.slice(1).map((to, index) => ({
      id: `${getNodeId(line[index])}-${getNodeId(to)}`,
      fromNode: getNodeId(line[index]),
      toNode: getNodeId(to),
      lengthM: getDistanceM(line[index], to),
    })),
  );
  return {pathNodes: [...nodesById.values()], pathEdges};
}

/** Scene point (x, y) is `buildPoint(x, -y)`. */
export function buildScene(overrides: Partial<FestivalPack> = {}) {
  const pack = buildFestivalPack(overrides);
  return createMapScene(
    pack,
    createPathNetwork(pack.pathNodes, pack.pathEdges),
    createFacilityIndex(pack.facilities),
  );
}
