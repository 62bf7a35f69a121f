import {z} from 'zod';

import {areaKindSchema} from '../../domain/festival/schemas';
import {getDistanceM, latLngSchema} from '../../domain/geo/coordinates';
import {formatDistance} from '../../domain/geo/walking';
import {PublisherError} from '../errors';
import {parseWithSchema} from '../source/sourceFiles';
import {listVertices} from './geometry';
import {
  featureNameSchema,
  type GroundsFeature,
  groundsFeatureSchema,
  type GroundsGeometry,
} from './groundsFeature';

const WGS_84_NAME_PATTERN = /(CRS:?84|\b4326|WGS ?84)$/i;
const MAX_DISTANCE_FROM_CENTRE_M = 50_000;

const collectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  crs: z.object({properties: z.object({name: z.string()})}).nullish(),
  features: z.array(
    z.looseObject({
      properties: z.looseObject({name: featureNameSchema}).nullish(),
    }),
  ),
});

function formatLocation(
  filePath: string,
  index: number,
  name: string | null | undefined,
): string {
  return `${filePath} features[${index}]${name ? ` "${name}"` : ''}`;
}

function listGeometryTypes(
  kind: GroundsFeature['kind'],
): GroundsGeometry['type'][] {
  if (kind === 'path') {
    return ['LineString', 'MultiLineString'];
  }
  return areaKindSchema.safeParse(kind).success
    ? ['Polygon', 'MultiPolygon']
    : ['Point', 'MultiPoint', 'Polygon', 'MultiPolygon'];
}

function parseFeature(json: unknown, location: string): GroundsFeature {
  const feature = parseWithSchema(groundsFeatureSchema, json, location);
  const geometryTypes = listGeometryTypes(feature.kind);
  if (!geometryTypes.includes(feature.geometry.type)) {
    throw new PublisherError(
      `${location}: kind "${feature.kind}" cannot be a ${feature.geometry.type}; use ${geometryTypes.join(' or ')}`,
    );
  }
  const invalidVertex = listVertices(feature.geometry).find(
    vertex => !latLngSchema.safeParse(vertex).success,
  );
  if (invalidVertex) {
    throw new PublisherError(
      `${location}: coordinates [${invalidVertex.lng}, ${invalidVertex.lat}] are not WGS 84 [longitude, latitude]; export the file as EPSG:4326`,
    );
  }
  return feature;
}

/** One misplaced feature would stretch the map's bounds, and with them the area in which positions are shared. */
function assertNoOutlier(
  features: readonly GroundsFeature[],
  filePath: string,
): void {
  const vertices = features.flatMap(({geometry, name}, index) =>
    listVertices(geometry).map(point => ({point, index, name})),
  );
  const medianVertex = vertices
    .toSorted((first, second) => first.point.lng - second.point.lng)
    .at(Math.floor(vertices.length / 2));
  if (!medianVertex) {
    return;
  }
  for (const {point, index, name} of vertices) {
    const distanceM = getDistanceM(point, medianVertex.point);
    if (distanceM > MAX_DISTANCE_FROM_CENTRE_M) {
      throw new PublisherError(
        `${formatLocation(filePath, index, name)}: coordinates [${point.lng}, ${point.lat}] are ${formatDistance(distanceM)} from the rest of the grounds; the WGS 84 order is [longitude, latitude]`,
      );
    }
  }
}

export function parseGrounds(
  json: unknown,
  filePath: string,
): GroundsFeature[] {
  const collection = parseWithSchema(collectionSchema, json, filePath);
  const crsName = collection.crs?.properties.name;
  if (crsName && !WGS_84_NAME_PATTERN.test(crsName)) {
    throw new PublisherError(
      `${filePath}: coordinate system "${crsName}" is not WGS 84; export the file as EPSG:4326`,
    );
  }
  const features = collection.features.map((feature, index) =>
    parseFeature(
      feature,
      formatLocation(filePath, index, feature.properties?.name),
    ),
  );
  assertNoOutlier(features, filePath);
  return features;
}
