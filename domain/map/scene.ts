import type {AreaKind, Festival, FestivalRecords} from '../festival/schemas';
import type {LatLng} from '../geo/coordinates';
import type {PathNetwork, PlanarPoint} from '../routing/pathGraph';
import {type Box, getBoundingBox} from './box';
import type {FacilityIndex} from './facilityIndex';
import {listPathLines} from './pathLines';
import {createProjection, type Projection} from './projection';

const AREA_DRAWING_ORDER: AreaKind[] = [
  'boundary',
  'campsite',
  'woodland',
  'lake',
];

export interface Shape {
  id: string;
  points: PlanarPoint[];
  box: Box;
}

export interface AreaShape extends Shape {
  kind: AreaKind;
  name: string | null;
}

export interface StageShape extends Shape {
  name: string;
  rank: number;
  centre: PlanarPoint;
}

/** The grounds in projected coordinates. It depends on the festival alone, so it is built once. */
export interface MapScene {
  projection: Projection;
  groundsBox: Box;
  /** The part to show first: the stages, or all of the grounds when under two have a location. */
  initialBox: Box;
  /** In drawing order. */
  areas: AreaShape[];
  /** The stages that have a location, largest first. */
  stages: StageShape[];
  paths: Shape[];
  facilityIndex: FacilityIndex;
}

interface Grounds extends Pick<FestivalRecords, 'stages' | 'areas'> {
  festival: Pick<Festival, 'bounds'>;
}

export function createShape(
  {projectPoint}: Projection,
  id: string,
  line: readonly LatLng[],
): Shape {
  const points = line.map(projectPoint);
  return {id, points, box: getBoundingBox(points)};
}

/** Returns null for a festival without grounds data. */
export function createMapScene(
  grounds: Grounds,
  pathNetwork: PathNetwork,
  facilityIndex: FacilityIndex,
): MapScene | null {
  if (!grounds.festival.bounds) {
    return null;
  }
  const {n, s, e, w} = grounds.festival.bounds;
  const projection = createProjection({lat: (n + s) / 2, lng: (e + w) / 2});
  const groundsBox = getBoundingBox([
    projection.projectPoint({lat: n, lng: w}),
    projection.projectPoint({lat: s, lng: e}),
  ]);
  const stages = grounds.stages.flatMap(
    ({id, name, polygon, centroid}, rank) =>
      centroid
        ? {
            ...createShape(projection, id, polygon),
            name,
            rank,
            centre: projection.projectPoint(centroid),
          }
        : [],
  );
  const areas = grounds.areas.map(({id, kind, name, polygon}) => ({
    ...createShape(projection, id, polygon),
    kind,
    name,
  }));
  return {
    projection,
    groundsBox,
    initialBox:
      stages.length >= 2
        ? getBoundingBox(stages.map(stage => stage.centre))
        : groundsBox,
    areas: AREA_DRAWING_ORDER.flatMap(kind =>
      areas.filter(area => area.kind === kind),
    ),
    stages,
    paths: listPathLines(pathNetwork).map((line, index) =>
      createShape(projection, `path-${index}`, line),
    ),
    facilityIndex,
  };
}
