import {
  type Box,
  createBox,
  expandBox,
  getBoxSize,
  intersectsBox,
} from '../box';
import type {StageShape} from '../scene';
import type {StageMarker} from './marker';
import {
  estimateTextWidth,
  getMarkerBox,
  LABEL_HEIGHT,
  LABEL_PADDING,
  STAGE_FONT_SIZE,
} from './markerGeometry';

const MIN_ARTIST_SCALE = 0.6;
const MAX_UNCROWDED_STAGE_COUNT = 20;
/** The sizes below are in points. */
const MIN_LABELLED_WIDTH = 8;
const MIN_DISTINCT_WIDTH = 40;
const OUTLINE_MARGIN = 2;
const MAX_OUTLINE_GAP = 8;
const MAX_LABEL_REACH = 170;
/** Vertical offsets that clear a friend's avatar or a pin at the centre of the stage. */
const AVOIDANCE_OFFSETS = [-32, 32, 54, -60];
/** The middle of a stage, as a fraction of its size. A label there would seem to name that stage. */
const CORE_FRACTION = 0.6;

interface StageLabelOptions {
  scale: number;
  artistName: string | null;
  isSelected: boolean;
}

/** Inside the outline if the name fits there, then around it, and last on top of it. */
function listPositions(
  stage: StageShape,
  {scale, artistName, isSelected}: StageLabelOptions,
): StageMarker[] {
  const {width, height} = getBoxSize(stage.box);
  const textWidth = estimateTextWidth(stage.name, STAGE_FONT_SIZE);
  const createMarker = (
    offsetX: number,
    offsetY: number,
    isInsideOutline: boolean = false,
  ): StageMarker => ({
    kind: 'stage',
    key: `stage:${stage.id}`,
    x: stage.centre.x + offsetX / scale,
    y: stage.centre.y + offsetY / scale,
    label: stage.name,
    description: artistName
      ? `${stage.name}, now playing ${artistName}`
      : stage.name,
    stageId: stage.id,
    rank: stage.rank,
    isSelected,
    isInsideOutline,
    nowText: null,
  });

  const sideOffset = (width * scale + textWidth) / 2 + LABEL_PADDING;
  const edgeOffset = (height * scale + LABEL_HEIGHT) / 2;
  const positions = [
    createMarker(0, edgeOffset),
    createMarker(0, -edgeOffset),
    createMarker(sideOffset, 0),
    createMarker(-sideOffset, 0),
    createMarker(0, 0),
    ...AVOIDANCE_OFFSETS.filter(
      offset => isSelected || Math.abs(offset) <= edgeOffset + MAX_OUTLINE_GAP,
    ).map(offset => createMarker(0, offset)),
  ];
  return width * scale >= textWidth + OUTLINE_MARGIN
    ? [createMarker(0, 0, true), ...positions]
    : positions;
}

/** The cores of the other stages, except much smaller ones. */
function listObstacles(
  stage: StageShape,
  stages: readonly StageShape[],
  scale: number,
): Box[] {
  const ownWidthM = getBoxSize(stage.box).width;
  // Stages that overlap would block each other's names at every scale.
  const canCoverOverlapping = ownWidthM * scale >= MIN_DISTINCT_WIDTH;
  const obstacles: Box[] = [];
  for (const other of stages) {
    const {width, height} = getBoxSize(other.box);
    if (
      other !== stage &&
      width >= ownWidthM / 2 &&
      !(canCoverOverlapping && intersectsBox(other.box, stage.box))
    ) {
      obstacles.push(
        createBox(other.centre, width * CORE_FRACTION, height * CORE_FRACTION),
      );
    }
  }
  return obstacles;
}

/** The ways to label `stage` among `stages`, best first; none for a tiny stage on a crowded map. */
export function listStageCandidates(
  stage: StageShape,
  stages: readonly StageShape[],
  options: StageLabelOptions,
): StageMarker[] {
  const {scale, artistName, isSelected} = options;
  if (
    !isSelected &&
    getBoxSize(stage.box).width * scale < MIN_LABELLED_WIDTH &&
    stages.length > MAX_UNCROWDED_STAGE_COUNT
  ) {
    return [];
  }
  const reach = expandBox(stage.box, MAX_LABEL_REACH / scale);
  const obstacles = isSelected
    ? []
    : listObstacles(
        stage,
        stages.filter(other => intersectsBox(other.box, reach)),
        scale,
      );
  const isClear = (marker: StageMarker): boolean => {
    const box = getMarkerBox(marker, scale);
    return !obstacles.some(obstacle => intersectsBox(obstacle, box));
  };

  const candidates = listPositions(stage, options).filter(isClear);
  const [best] = candidates;
  if (!best || !artistName || scale < MIN_ARTIST_SCALE) {
    return candidates;
  }
  const withArtist = {...best, nowText: `Now · ${artistName}`};
  // Under a name that is above its stage, the second line would hide the stage.
  return best.y >= stage.centre.y && isClear(withArtist)
    ? [withArtist, ...candidates]
    : candidates;
}
