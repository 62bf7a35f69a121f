import type {Facility, FacilityKind} from '../../festival/schemas';
import {expandBox, intersectsBox, type Size} from '../box';
import {type Camera, getRenderBox} from '../camera';
import type {MapScene} from '../scene';
import {listAreaCandidates} from './areaMarkers';
import {createCollisionIndex} from './collisionIndex';
import {
  createFacilityMarker,
  FACILITY_RULES,
  type FacilityRule,
  listFacilityMarkers,
} from './facilityMarkers';
import type {MapMarker} from './marker';
import {getMarkerBox} from './markerGeometry';
import {listStageCandidates} from './stageMarkers';

/** The least distances to any other marker, in points. */
const STAGE_SPACING = 3;
const FACILITY_SPACING = 8;
const COLLISION_ROW_HEIGHT = 48;

export interface MarkerLayoutInput {
  scene: MapScene;
  camera: Camera;
  size: Size;
  /** People, pins and saved locations. They are always shown, and the rest avoid them. */
  fixedMarkers: readonly MapMarker[];
  artistNamesByStageId: ReadonlyMap<string, string>;
  selectedStageId: string | null;
  selectedFacility: Facility | null;
  /** When set, facilities of this kind are shown at every scale, and the others not at all. */
  highlightedKind: FacilityKind | null;
}

/** Adds the first of `candidates` that is `spacing` clear of every earlier marker. */
type PlaceMarker = (candidates: readonly MapMarker[], spacing: number) => void;

function layOutStages(
  {
    scene,
    camera,
    size,
    artistNamesByStageId,
    selectedStageId,
  }: MarkerLayoutInput,
  placeMarker: PlaceMarker,
): void {
  const renderBox = getRenderBox(camera, size);
  const stages = scene.stages.filter(({box}) => intersectsBox(box, renderBox));
  for (const stage of [
    ...stages.filter(({id}) => id === selectedStageId),
    ...stages.filter(({id}) => id !== selectedStageId),
  ]) {
    const artistName = artistNamesByStageId.get(stage.id) ?? null;
    const isSelected = stage.id === selectedStageId;
    placeMarker(
      listStageCandidates(stage, stages, {
        scale: camera.scale,
        artistName,
        isSelected,
      }),
      STAGE_SPACING,
    );
  }
}

function layOutFacilities(
  {scene, camera, size, highlightedKind}: MarkerLayoutInput,
  placeMarker: PlaceMarker,
): void {
  const {scale} = camera;
  const renderBox = getRenderBox(camera, size);
  const isShown = ({kind, minScale}: FacilityRule): boolean =>
    highlightedKind ? kind === highlightedKind : scale >= minScale;
  for (const {kind, minLabelScale} of FACILITY_RULES.filter(isShown)) {
    const markers = listFacilityMarkers(scene, kind, renderBox, scale, {
      isHighlighted: kind === highlightedKind,
      hasLabel: scale >= minLabelScale,
    });
    for (const marker of markers) {
      placeMarker(
        marker.label === null ? [marker] : [marker, {...marker, label: null}],
        FACILITY_SPACING,
      );
    }
  }
}

/** The markers around the camera, in order of priority. Only `fixedMarkers` can overlap each other. */
export function layOutMarkers(input: MarkerLayoutInput): MapMarker[] {
  const {scene, camera, size, fixedMarkers, selectedFacility} = input;
  const {scale} = camera;
  const markers = [...fixedMarkers];
  if (selectedFacility) {
    markers.push(
      createFacilityMarker(scene, selectedFacility, {
        isHighlighted: true,
        hasLabel: true,
      }),
    );
  }
  const collisionIndex = createCollisionIndex(COLLISION_ROW_HEIGHT / scale);
  markers.forEach(marker => collisionIndex.addBox(getMarkerBox(marker, scale)));

  const placeMarker: PlaceMarker = (candidates, spacing) => {
    for (const candidate of candidates) {
      const box = getMarkerBox(candidate, scale);
      if (!collisionIndex.hasCollision(expandBox(box, spacing / scale))) {
        markers.push(candidate);
        collisionIndex.addBox(box);
        return;
      }
    }
  };

  layOutStages(input, placeMarker);
  layOutFacilities(input, placeMarker);
  const renderBox = getRenderBox(camera, size);
  for (const area of scene.areas) {
    // A campsite is often both an area and a facility of the same name.
    const isLabelled = markers.some(marker => marker.label === area.name);
    if (!isLabelled && intersectsBox(area.box, renderBox)) {
      placeMarker(listAreaCandidates(scene, area, scale), STAGE_SPACING);
    }
  }
  return markers;
}
