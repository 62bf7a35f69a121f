import {z} from 'zod';

import {
  areaKindSchema,
  facilityKindSchema,
} from '../../domain/festival/schemas';
import {cleanText} from '../names';

/** Drops the altitude. `parseGrounds` checks the range, to report it once per file. */
const positionSchema = z
  .tuple([z.number(), z.number()], z.number().nullable())
  .transform(([lng, lat]): [number, number] => [lng, lat]);

const lineSchema = z.array(positionSchema).min(2, 'a line needs 2 positions');
const ringSchema = z.array(positionSchema).min(4, 'a ring needs 4 positions');
const polygonSchema = z.tuple([ringSchema], ringSchema);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('Point'), coordinates: positionSchema}),
  z.object({
    type: z.literal('MultiPoint'),
    coordinates: z.array(positionSchema).min(1),
  }),
  z.object({type: z.literal('LineString'), coordinates: lineSchema}),
  z.object({
    type: z.literal('MultiLineString'),
    coordinates: z.array(lineSchema).min(1),
  }),
  z.object({type: z.literal('Polygon'), coordinates: polygonSchema}),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(polygonSchema).min(1),
  }),
]);
export type GroundsGeometry = z.infer<typeof geometrySchema>;

const kindSchema = z.enum([
  'stage',
  'path',
  ...areaKindSchema.options,
  ...facilityKindSchema.options,
]);

export const featureNameSchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform(name => cleanText(String(name ?? '')) || null);

export const groundsFeatureSchema = z
  .object({
    properties: z.object({
      kind: z.string().trim().toLowerCase().pipe(kindSchema),
      name: featureNameSchema,
    }),
    geometry: geometrySchema,
  })
  .transform(({properties, geometry}) => ({...properties, geometry}));
export type GroundsFeature = z.infer<typeof groundsFeatureSchema>;
