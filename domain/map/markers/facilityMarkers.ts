import type {Facility, FacilityKind} from '../../festival/schemas';
import type {Box} from '../box';
import {FACILITY_KIND_NAMES, getFacilityName} from '../facilityNames';
import type {MapScene} from '../scene';
import type {FacilityClusterMarker, FacilityMarker} from './marker';

export interface FacilityRule {
  kind: FacilityKind;
  /** The least camera scales at which the icon, and its name, are shown. */
  minScale: number;
  minLabelScale: number;
}

interface FacilityStyle {
  isHighlighted: boolean;
  hasLabel: boolean;
}

/** In order of priority, for when markers would overlap. */
export const FACILITY_RULES: FacilityRule[] = [
  {kind: 'medical', minScale: 0, minLabelScale: 1.5},
  {kind: 'entrance', minScale: 0.15, minLabelScale: 0.7},
  {kind: 'landmark', minScale: 0.5, minLabelScale: 0.7},
  {kind: 'water', minScale: 0.3, minLabelScale: 3},
  {kind: 'toilet', minScale: 0.3, minLabelScale: 3},
  {kind: 'camping', minScale: 0.3, minLabelScale: 0.3},
  {kind: 'info', minScale: 0.6, minLabelScale: 1.5},
  {kind: 'charging', minScale: 0.6, minLabelScale: 3},
  {kind: 'bar', minScale: 0.6, minLabelScale: 1.5},
  {kind: 'food', minScale: 0.6, minLabelScale: 1.5},
];

export function createFacilityMarker(
  {projection}: MapScene,
  facility: Facility,
  {isHighlighted, hasLabel}: FacilityStyle,
): FacilityMarker {
  const {x, y} = projection.projectPoint(facility);
  const kindName = FACILITY_KIND_NAMES[facility.kind];
  return {
    kind: 'facility',
    key: `facility:${facility.id}`,
    x,
    y,
    label: hasLabel ? getFacilityName(facility) : null,
    description: facility.name ? `${kindName}: ${facility.name}` : kindName,
    facilityId: facility.id,
    facilityKind: facility.kind,
    isHighlighted,
  };
}

/** The facilities of one kind inside `box`, clustered for `scale`. */
export function listFacilityMarkers(
  scene: MapScene,
  facilityKind: FacilityKind,
  box: Box,
  scale: number,
  style: FacilityStyle,
): (FacilityMarker | FacilityClusterMarker)[] {
  const clusters = scene.facilityIndex.get(facilityKind);
  if (!clusters) {
    return [];
  }
  const {projection} = scene;
  const southWest = projection.unprojectPoint({x: box.minX, y: box.maxY});
  const northEast = projection.unprojectPoint({x: box.maxX, y: box.minY});
  const features = clusters.getClusters(
    [southWest.lng, southWest.lat, northEast.lng, northEast.lat],
    Math.round(projection.toZoom(scale)),
  );
  return features.map(({properties, geometry}) => {
    if (!('cluster' in properties)) {
      return createFacilityMarker(scene, properties, style);
    }
    const [lng = 0, lat = 0] = geometry.coordinates;
    const {x, y} = projection.projectPoint({lat, lng});
    return {
      kind: 'facilityCluster',
      key: `cluster:${facilityKind}:${properties.cluster_id}`,
      x,
      y,
      label: null,
      description: `${FACILITY_KIND_NAMES[facilityKind]}, group of ${properties.point_count}`,
      facilityKind,
      isHighlighted: style.isHighlighted,
      facilityCount: properties.point_count,
      expansionScale: projection.toScale(
        clusters.getClusterExpansionZoom(properties.cluster_id),
      ),
    };
  });
}
