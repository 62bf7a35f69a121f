import {getPlanarDistanceM} from '../../routing/edgeSnapping';
import type {PlanarPoint} from '../../routing/pathGraph';
import {
  type Box,
  containsPoint,
  createBox,
  getBoxCentre,
  getBoxSize,
} from '../box';
import type {MapMarker} from './marker';

export const BADGE_SIZE = 26;
export const AVATAR_SIZE = 36;
export const AVATAR_STEP = 27;
export const MAX_AVATAR_COUNT = 3;
export const OWN_DOT_SIZE = 22;
export const PIN_WIDTH = 38;
export const PIN_HEIGHT = 46;
export const LABEL_HEIGHT = 20;
export const LABEL_GAP = 2;
export const LABEL_PADDING = 7;
export const LABEL_FONT_SIZE = 11;
export const STAGE_FONT_SIZE = 12;
const MAX_TEXT_WIDTH = 150;
const NARROW_CHARACTERS = ' .·:’Iijl';
const MIN_TARGET_SIZE = 44;

/** How far a marker reaches from its point, in points. */
export interface MarkerExtent {
  width: number;
  above: number;
  below: number;
}

function getCharacterWidthEm(character: string): number {
  if (character >= '\u2e80') {
    return 1.1;
  }
  if (NARROW_CHARACTERS.includes(character)) {
    return 0.3;
  }
  return character === character.toLowerCase() ? 0.58 : 0.68;
}

// One layout measures the same name for each position that it tries.
const widthsEmByText = new Map<string, number>();

/** Estimated for the bold system font, because markers are placed before any text is measured. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const widthEm =
    widthsEmByText.get(text) ??
    Array.from(text).reduce(
      (sum, character) => sum + getCharacterWidthEm(character),
      0,
    );
  widthsEmByText.set(text, widthEm);
  return Math.min(MAX_TEXT_WIDTH, Math.ceil(widthEm * fontSize));
}

function addLabel(extent: MarkerExtent, label: string | null): MarkerExtent {
  if (label === null) {
    return extent;
  }
  const labelWidth =
    estimateTextWidth(label, LABEL_FONT_SIZE) + 2 * LABEL_PADDING;
  return {
    width: Math.max(extent.width, labelWidth),
    above: extent.above,
    below: extent.below + LABEL_GAP + LABEL_HEIGHT,
  };
}

function centreExtent(width: number, height: number): MarkerExtent {
  return {width, above: height / 2, below: height / 2};
}

export function getMarkerExtent(marker: MapMarker): MarkerExtent {
  switch (marker.kind) {
    case 'stage':
    case 'area': {
      const textWidth = estimateTextWidth(marker.label ?? '', STAGE_FONT_SIZE);
      return addLabel(
        centreExtent(textWidth + 2 * LABEL_PADDING, LABEL_HEIGHT),
        marker.kind === 'stage' ? marker.nowText : null,
      );
    }
    case 'friends': {
      const avatarCount = Math.min(MAX_AVATAR_COUNT, marker.friends.length);
      const width = AVATAR_SIZE + (avatarCount - 1) * AVATAR_STEP;
      return addLabel(centreExtent(width, AVATAR_SIZE), marker.label);
    }
    case 'pin':
    case 'localPin':
    case 'destination':
      return addLabel(
        {width: PIN_WIDTH, above: PIN_HEIGHT, below: 0},
        marker.label,
      );
    case 'ownPosition':
      return centreExtent(OWN_DOT_SIZE, OWN_DOT_SIZE);
    case 'facility':
    case 'facilityCluster':
    case 'savedLocation':
      return addLabel(centreExtent(BADGE_SIZE, BADGE_SIZE), marker.label);
  }
}

/** The part of the scene that `marker` covers at `scale`. */
export function getMarkerBox(marker: MapMarker, scale: number): Box {
  const {width, above, below} = getMarkerExtent(marker);
  return {
    minX: marker.x - width / 2 / scale,
    maxX: marker.x + width / 2 / scale,
    minY: marker.y - above / scale,
    maxY: marker.y + below / scale,
  };
}

export function isMarkerPressable({kind}: MapMarker): boolean {
  return !['area', 'ownPosition', 'localPin', 'destination'].includes(kind);
}

/** Every target is at least 44 points square; where targets overlap, the nearest centre wins. */
export function findMarkerAt(
  markers: readonly MapMarker[],
  point: PlanarPoint,
  scale: number,
): MapMarker | null {
  const minSizeM = MIN_TARGET_SIZE / scale;
  let nearestMarker: MapMarker | null = null;
  let nearestDistanceM = Infinity;
  for (const marker of markers.filter(isMarkerPressable)) {
    const box = getMarkerBox(marker, scale);
    const centre = getBoxCentre(box);
    const {width, height} = getBoxSize(box);
    const target = createBox(
      centre,
      Math.max(width, minSizeM),
      Math.max(height, minSizeM),
    );
    const distanceM = getPlanarDistanceM(centre, point);
    if (containsPoint(target, point) && distanceM < nearestDistanceM) {
      nearestMarker = marker;
      nearestDistanceM = distanceM;
    }
  }
  return nearestMarker;
}
