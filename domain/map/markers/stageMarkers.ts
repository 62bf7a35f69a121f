import {getBoxSize} from '../box';
import type {StageShape} from '../scene';
import type {StageMarker} from './marker';
import {
  estimateTextWidth,
  LABEL_HEIGHT,
  STAGE_FONT_SIZE,
} from './markerGeometry';

const MIN_ARTIST_SCALE = 0.6;
const OUTLINE_MARGIN = 4;
/** In points. They clear a friend's avatar or a pin at the centre of the stage. */
const FALLBACK_OFFSETS = [-32, 32, 54, -60];

/** The ways to label `stage`, best first. */
export function listStageCandidates(
  stage: StageShape,
  scale: number,
  artistName: string | null,
  isSelected: boolean,
): [StageMarker, ...StageMarker[]] {
  const {width, height} = getBoxSize(stage.box);
  const textWidth = estimateTextWidth(stage.name, STAGE_FONT_SIZE);
  const nameMarker: StageMarker = {
    kind: 'stage',
    key: `stage:${stage.id}`,
    x: stage.centre.x,
    y: stage.centre.y,
    label: stage.name,
    description: artistName
      ? `${stage.name}, now playing ${artistName}`
      : stage.name,
    stageId: stage.id,
    rank: stage.rank,
    isSelected,
    isInsideOutline: width * scale >= textWidth + OUTLINE_MARGIN,
    artistName: null,
  };
  const shiftMarker = (offset: number): StageMarker => ({
    ...nameMarker,
    y: nameMarker.y + offset / scale,
    isInsideOutline: false,
  });

  // A label that would hide its stage hangs below the outline.
  const edgeOffset = (height * scale + LABEL_HEIGHT) / 2;
  const preferredMarker = nameMarker.isInsideOutline
    ? nameMarker
    : shiftMarker(edgeOffset);
  const fallbacks = [-edgeOffset, 0, ...FALLBACK_OFFSETS].map(shiftMarker);
  return artistName && scale >= MIN_ARTIST_SCALE
    ? [{...preferredMarker, artistName}, preferredMarker, ...fallbacks]
    : [preferredMarker, ...fallbacks];
}
