import {getDistanceM, type LatLng} from '../geo/coordinates';
import {formatDistance, type Walk} from '../geo/walking';
import {formatDuration} from '../time/timeFormat';
import {getCompassDirection} from './compass';

interface DirectionsInput {
  hasPermission: boolean;
  position: LatLng | null;
  destination: LatLng;
  /** Null without a position, or when the destination is too far away. */
  walk: Walk | null;
}

/** "430 m · 6 min", or "430 m · about 6 min" for a straight line. */
export function formatWalkSummary({
  distanceM,
  minutes,
  isEstimate,
}: Walk): string {
  return `${formatDistance(distanceM)} · ${isEstimate ? 'about ' : ''}${formatDuration(minutes)}`;
}

export function describeDirections({
  hasPermission,
  position,
  destination,
  walk,
}: DirectionsInput): {title: string; detail: string | null} {
  if (!hasPermission) {
    return {title: 'Location is off', detail: null};
  }
  if (!position) {
    return {
      title: 'Waiting for location',
      detail: 'GPS works best under open sky.',
    };
  }
  if (!walk) {
    const distance = formatDistance(getDistanceM(position, destination));
    return {title: 'Too far to walk', detail: `You’re ${distance} away.`};
  }
  return {
    title: formatWalkSummary(walk),
    detail: walk.isEstimate
      ? `Head ${getCompassDirection(position, destination)} · straight line`
      : null,
  };
}
