import type {FestivalPack} from '../festival/schemas';
import {
  getDistanceM,
  getDistanceToBoundsM,
  type LatLng,
} from '../geo/coordinates';
import {formatDistance} from '../geo/walking';
import {findNearestStage} from './stageLookup';
import type {LocationFix} from './schemas';

/** Below this, GPS error exceeds the distance. */
const MIN_DISTANCE_M = 20;
const NEAR_STAGE_DISTANCE_M = 300;

/** "At Foundry"; else "280 m away" from `origin`; without an origin, "Near Big Top". */
export function describeFixLocation(
  fix: LocationFix,
  {festival, stages}: FestivalPack,
  origin: LatLng | null,
): string {
  const stage = stages.find(({id}) => id === fix.stageId);
  if (stage) {
    return `At ${stage.name}`;
  }
  if (origin) {
    const distanceM = getDistanceM(origin, fix);
    return distanceM < MIN_DISTANCE_M
      ? 'Close to you'
      : `${formatDistance(distanceM)} away`;
  }
  const nearestStage = findNearestStage(fix, stages, NEAR_STAGE_DISTANCE_M);
  if (nearestStage) {
    return `Near ${nearestStage.name}`;
  }
  const isOnGrounds =
    festival.bounds !== null &&
    getDistanceToBoundsM(fix, festival.bounds) === 0;
  return isOnGrounds ? 'On the grounds' : 'Outside the grounds';
}
