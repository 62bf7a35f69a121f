import {z} from 'zod';

import {boundsSchema, latLngSchema} from '../geo/coordinates';

export const MAX_FESTIVAL_COUNT = 3;

export const RECORD_COLLECTIONS = [
  'stages',
  'artists',
  'sets',
  'pathNodes',
  'pathEdges',
  'facilities',
  'areas',
] as const;
export type RecordCollection = (typeof RECORD_COLLECTIONS)[number];

const utcOffsetSchema = z.object({from: z.number(), offsetMinutes: z.number()});
export type UtcOffset = z.infer<typeof utcOffsetSchema>;

export const festivalSchema = z.object({
  id: z.string(),
  name: z.string(),
  timezone: z.string(),
  utcOffsets: z.array(utcOffsetSchema).min(1),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  dayStartHour: z.int().min(0).max(23),
  /** Null when the festival has no grounds data. */
  bounds: boundsSchema.nullable(),
  /** Time of the first publish. It changes when a removed festival is published again and its versions restart. */
  createdAt: z.number(),
  lineupVersion: z.int().positive(),
  /** The lowest installed version that changed records can update. */
  minimumDeltaVersion: z.int().positive(),
  /** Document ids in `festivalSnapshots`, in order. */
  snapshotChunkIds: z.array(z.string()),
  recordCounts: z.record(z.enum(RECORD_COLLECTIONS), z.int()),
});
export type Festival = z.infer<typeof festivalSchema>;

const stageSchema = z.object({
  id: z.string(),
  name: z.string(),
  capacity: z.int().nullable(),
  /** An open ring; empty when the stage has no location. */
  polygon: z.array(latLngSchema),
  centroid: latLngSchema.nullable(),
  isMainStage: z.boolean(),
  /** Path distance by stage id; a stage that no path reaches is absent. */
  walkingDistancesM: z.record(z.string(), z.number()),
});
export type Stage = z.infer<typeof stageSchema>;

const artistSchema = z.object({
  id: z.string(),
  name: z.string(),
  genres: z.array(z.string()),
  streamingUrl: z
    .string()
    .regex(/^https?:\/\//i)
    .nullable(),
});
export type Artist = z.infer<typeof artistSchema>;

export const setSlotSchema = z.object({
  stageId: z.string(),
  start: z.number(),
  end: z.number(),
});
export type SetSlot = z.infer<typeof setSlotSchema>;

const lineupSetSchema = setSlotSchema.extend({
  id: z.string(),
  artistId: z.string(),
  status: z.enum(['scheduled', 'changed', 'cancelled']),
  /** The slot before the latest move; absent for a set that never moved. */
  previousSlot: setSlotSchema.optional(),
  /** The lineup file's id cell, by which the publisher matches the set in the next version. */
  sourceId: z.string().optional(),
});
export type LineupSet = z.infer<typeof lineupSetSchema>;

const pathNodeSchema = latLngSchema.extend({id: z.string()});
export type PathNode = z.infer<typeof pathNodeSchema>;

const pathEdgeSchema = z.object({
  id: z.string(),
  fromNode: z.string(),
  toNode: z.string(),
  lengthM: z.number(),
});
export type PathEdge = z.infer<typeof pathEdgeSchema>;

export const facilityKindSchema = z.enum([
  'water',
  'toilet',
  'medical',
  'food',
  'bar',
  'info',
  'entrance',
  'camping',
  'charging',
  'landmark',
]);
export type FacilityKind = z.infer<typeof facilityKindSchema>;

const facilitySchema = latLngSchema.extend({
  id: z.string(),
  kind: facilityKindSchema,
  name: z.string().nullable(),
});
export type Facility = z.infer<typeof facilitySchema>;

export const areaKindSchema = z.enum([
  'boundary',
  'woodland',
  'lake',
  'campsite',
]);
export type AreaKind = z.infer<typeof areaKindSchema>;

const areaSchema = z.object({
  id: z.string(),
  kind: areaKindSchema,
  name: z.string().nullable(),
  polygon: z.array(latLngSchema),
});
export type Area = z.infer<typeof areaSchema>;

/** Record ids are unique within one festival. Firestore documents add `festivalId`, `version` and `isDeleted`. */
export const festivalRecordsSchema = z.object({
  stages: z.array(stageSchema),
  artists: z.array(artistSchema),
  sets: z.array(lineupSetSchema),
  pathNodes: z.array(pathNodeSchema),
  pathEdges: z.array(pathEdgeSchema),
  facilities: z.array(facilitySchema),
  areas: z.array(areaSchema),
});
export type FestivalRecords = z.infer<typeof festivalRecordsSchema>;

/** One complete version of a festival, with records in the order of `sortRecords`. */
export interface FestivalPack extends FestivalRecords {
  festival: Festival;
}
