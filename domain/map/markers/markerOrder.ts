import {compareTexts} from '../../text/textFormat';
import type {MapMarker} from './marker';

/** The layout keeps the markers of z-index 1 from overlapping each other. */
export const MARKER_Z_INDEXES: Record<MapMarker['kind'], number> = {
  area: 1,
  facility: 1,
  facilityCluster: 1,
  stage: 1,
  friends: 2,
  savedLocation: 3,
  ownPosition: 4,
  pin: 5,
  destination: 6,
  localPin: 7,
};

/** In drawing order. It does not depend on the camera, because a reordered view is removed and inserted again. */
export function sortMarkers(markers: readonly MapMarker[]): MapMarker[] {
  return [...markers].sort(
    (first, second) =>
      MARKER_Z_INDEXES[first.kind] - MARKER_Z_INDEXES[second.kind] ||
      compareTexts(first.key, second.key),
  );
}
