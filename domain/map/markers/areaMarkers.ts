import {createShapeTest} from '../areaSymbols';
import {getBoxCentre, getBoxSize, intersectsBox} from '../box';
import type {AreaShape, MapScene} from '../scene';
import type {AreaMarker} from './marker';
import {getMarkerBox} from './markerGeometry';

/** Fractions of the area's height, from its centre. */
const VERTICAL_OFFSETS = [0, 0.2, -0.2, 0.35, -0.35];

/** The positions at which the name of `area` lies inside it and clear of stages and lakes, best first. */
export function listAreaCandidates(
  {stages, areas}: MapScene,
  area: AreaShape,
  scale: number,
): AreaMarker[] {
  const {id, kind, name} = area;
  if (name === null || kind === 'boundary') {
    return [];
  }
  const centre = getBoxCentre(area.box);
  const {height} = getBoxSize(area.box);
  const candidates = VERTICAL_OFFSETS.map((offset): AreaMarker => ({
    kind: 'area',
    key: `area:${id}`,
    x: centre.x,
    y: centre.y + offset * height,
    label: name,
    description: name,
    areaKind: kind,
  }));
  const lakes = areas.filter(other => other.kind === 'lake' && other !== area);
  const obstacles = [...stages, ...lakes];
  const isInside = createShapeTest(area);
  return candidates.filter(candidate => {
    const box = getMarkerBox(candidate, scale);
    return (
      isInside({x: box.minX, y: candidate.y}) &&
      isInside({x: box.maxX, y: candidate.y}) &&
      !obstacles.some(obstacle => intersectsBox(obstacle.box, box))
    );
  });
}
