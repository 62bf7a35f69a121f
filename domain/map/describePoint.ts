import type {FestivalPack} from '../festival/schemas';
import {
  getDistanceM,
  getDistanceToBoundsM,
  isInsidePolygon,
  type LatLng,
} from '../geo/coordinates';
import {formatDistance} from '../geo/walking';
import {getCompassDirection} from './compass';
import {getFacilityName} from './facilityNames';
import {findNearest} from './nearest';

const SAME_POINT_DISTANCE_M = 10;
const STAGE_CENTRE_RADIUS_M = 20;
const FACILITY_IN_STAGE_DISTANCE_M = 30;
const NEAR_STAGE_DISTANCE_M = 250;
const OUTSIDE_GROUNDS_DISTANCE_M = 200;

type Grounds = Pick<
  FestivalPack,
  'festival' | 'stages' | 'facilities' | 'areas'
>;

interface NamedPoint extends LatLng {
  name: string;
}

function describeOffset(reference: NamedPoint, point: LatLng): string {
  const distanceM = getDistanceM(reference, point);
  return distanceM < SAME_POINT_DISTANCE_M
    ? `At ${reference.name}`
    : `${formatDistance(distanceM)} ${getCompassDirection(reference, point)} of ${reference.name}`;
}

function describeStageSide(stage: NamedPoint, point: LatLng): string {
  return getDistanceM(stage, point) < STAGE_CENTRE_RADIUS_M
    ? `At ${stage.name}`
    : `At ${stage.name}, ${getCompassDirection(stage, point)} side`;
}

function listLocatedStages({
  stages,
}: Grounds): (NamedPoint & {polygon: LatLng[]})[] {
  return stages.flatMap(({name, centroid, polygon}) =>
    centroid ? [{...centroid, name, polygon}] : [],
  );
}

function findEnclosingStage(
  grounds: Grounds,
  point: LatLng,
): NamedPoint | undefined {
  const enclosingStages = listLocatedStages(grounds).filter(stage =>
    isInsidePolygon(point, stage.polygon),
  );
  return findNearest(enclosingStages, point)?.item;
}

/** "at Meridian", "in Badger Wood" or "near Foundry", never naming `excludedName`. */
export function describeSurroundings(
  grounds: Grounds,
  point: LatLng,
  excludedName: string,
): string | null {
  const enclosingStage = findEnclosingStage(grounds, point);
  if (enclosingStage && enclosingStage.name !== excludedName) {
    return `at ${enclosingStage.name}`;
  }
  const area = grounds.areas.find(
    ({kind, name, polygon}) =>
      kind !== 'boundary' &&
      name !== null &&
      name !== excludedName &&
      isInsidePolygon(point, polygon),
  );
  if (area) {
    return `${area.kind === 'lake' ? 'by' : 'in'} ${area.name}`;
  }
  const stage = findNearest(listLocatedStages(grounds), point);
  return stage &&
    stage.distanceM <= NEAR_STAGE_DISTANCE_M &&
    stage.item.name !== excludedName
    ? `near ${stage.item.name}`
    : null;
}

/** "20 m east of Water point 3, near Foundry". With no stage or facility to refer to, the coordinates. */
export function describePoint(grounds: Grounds, point: LatLng): string {
  const {bounds, name: festivalName} = grounds.festival;
  const outsideDistanceM = bounds ? getDistanceToBoundsM(point, bounds) : 0;
  if (outsideDistanceM > OUTSIDE_GROUNDS_DISTANCE_M) {
    return `${formatDistance(outsideDistanceM)} outside ${festivalName}`;
  }

  const facility = findNearest(grounds.facilities, point);
  const enclosingStage = findEnclosingStage(grounds, point);
  const references: NamedPoint[] = listLocatedStages(grounds);
  if (facility) {
    references.push({...facility.item, name: getFacilityName(facility.item)});
  }
  const reference = findNearest(references, point)?.item;
  if (!reference) {
    return `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;
  }

  const isBesideFacility =
    facility !== null &&
    facility.distanceM <= FACILITY_IN_STAGE_DISTANCE_M &&
    reference.name === getFacilityName(facility.item);
  if (enclosingStage && !isBesideFacility) {
    return describeStageSide(enclosingStage, point);
  }
  const offset = describeOffset(reference, point);
  const surroundings = describeSurroundings(grounds, point, reference.name);
  return surroundings ? `${offset}, ${surroundings}` : offset;
}
