import type {FestivalPack, Stage} from '../festival/schemas';
import {
  getDistanceM,
  getDistanceToBoundsM,
  isInsidePolygon,
  type LatLng,
} from '../geo/coordinates';
import {formatDistance} from '../geo/walking';
import {findNearestStage, findStageAt} from '../location/stageLookup';
import {getCompassDirection} from './compass';
import {getFacilityName} from './facilityNames';
import {findClosestFacility} from './nearestFacility';

const SAME_POINT_DISTANCE_M = 10;
const STAGE_CENTRE_RADIUS_M = 20;
/** Inside a stage, a facility is the better reference only when it is this close. */
const FACILITY_IN_STAGE_DISTANCE_M = 30;
const NEAR_STAGE_DISTANCE_M = 300;
const OUTSIDE_GROUNDS_DISTANCE_M = 200;

type Grounds = Pick<
  FestivalPack,
  'festival' | 'stages' | 'facilities' | 'areas'
>;

/** Where a point lies as seen from a named stage or facility. */
interface Offset {
  name: string;
  distanceM: number;
  direction: string;
}

function getOffset(name: string, origin: LatLng, point: LatLng): Offset {
  return {
    name,
    distanceM: getDistanceM(origin, point),
    direction: getCompassDirection(origin, point),
  };
}

function getStageOffset(stage: Stage | null, point: LatLng): Offset | null {
  return stage?.centroid ? getOffset(stage.name, stage.centroid, point) : null;
}

function getFacilityOffset(
  {facilities}: Grounds,
  point: LatLng,
  maxDistanceM: number,
): Offset | null {
  const facility = findClosestFacility(facilities, point, maxDistanceM);
  return facility && getOffset(getFacilityName(facility), facility, point);
}

function formatOffset({name, distanceM, direction}: Offset): string {
  return distanceM < SAME_POINT_DISTANCE_M
    ? `At ${name}`
    : `${formatDistance(distanceM)} ${direction} of ${name}`;
}

function describePointInStage(
  grounds: Grounds,
  point: LatLng,
  stageOffset: Offset,
): string {
  const {name, distanceM, direction} = stageOffset;
  const facilityOffset = getFacilityOffset(
    grounds,
    point,
    Math.min(distanceM, FACILITY_IN_STAGE_DISTANCE_M),
  );
  if (facilityOffset) {
    return `${formatOffset(facilityOffset)}, at ${name}`;
  }
  return distanceM < STAGE_CENTRE_RADIUS_M
    ? `At ${name}`
    : `At ${name}, ${direction} side`;
}

/** "at Meridian", "in Badger Wood" or "near Foundry", never naming `excludedName`. */
export function describeSurroundings(
  {stages, areas}: Grounds,
  point: LatLng,
  excludedName: string,
): string | null {
  const enclosingStage = findStageAt(point, stages);
  if (enclosingStage && enclosingStage.name !== excludedName) {
    return `at ${enclosingStage.name}`;
  }
  const area = areas.find(
    ({kind, name, polygon}) =>
      kind !== 'boundary' &&
      name !== null &&
      name !== excludedName &&
      isInsidePolygon(point, polygon),
  );
  if (area) {
    return `${area.kind === 'lake' ? 'by' : 'in'} ${area.name}`;
  }
  const stage = findNearestStage(point, stages, NEAR_STAGE_DISTANCE_M);
  return stage && stage.name !== excludedName ? `near ${stage.name}` : null;
}

/** "20 m east of Water point 3, near Foundry". With no stage or facility to refer to, the coordinates. */
export function describePoint(grounds: Grounds, point: LatLng): string {
  const {festival, stages} = grounds;
  const outsideDistanceM = festival.bounds
    ? getDistanceToBoundsM(point, festival.bounds)
    : 0;
  if (outsideDistanceM > OUTSIDE_GROUNDS_DISTANCE_M) {
    return `${formatDistance(outsideDistanceM)} outside ${festival.name}`;
  }

  const enclosingStageOffset = getStageOffset(
    findStageAt(point, stages),
    point,
  );
  if (enclosingStageOffset) {
    return describePointInStage(grounds, point, enclosingStageOffset);
  }

  const stageOffset = getStageOffset(findNearestStage(point, stages), point);
  const offset =
    getFacilityOffset(grounds, point, stageOffset?.distanceM ?? Infinity) ??
    stageOffset;
  if (!offset) {
    return `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;
  }
  const surroundings = describeSurroundings(grounds, point, offset.name);
  return surroundings
    ? `${formatOffset(offset)}, ${surroundings}`
    : formatOffset(offset);
}
