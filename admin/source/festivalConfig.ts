import {getTimezoneOffset} from 'date-fns-tz';
import {z} from 'zod';

import type {FestivalZone} from '../../domain/time/festivalCalendar';
import {DAY_MS} from '../../domain/time/units';
import {listUtcOffsets} from '../../domain/time/utcOffsets';
import {columnMappingSchema} from '../lineup/lineupRow';
import {cleanText, getNameKey} from '../names';
import {parseWithSchema} from './sourceFiles';

const MAX_DAY_COUNT = 62;

/** Document ids join their parts with "_", so a festival id must not contain one. */
export const festivalIdSchema = z
  .string()
  .regex(
    /^[a-z0-9][a-z0-9-]{0,39}$/,
    'must be 1 to 40 lower-case letters, digits and hyphens',
  );

const nameSchema = z.string().overwrite(cleanText).min(1, 'must not be empty');
const dateSchema = z.iso.date({
  error: 'must be a date in the form YYYY-MM-DD',
  abort: true,
});

/** Abbreviations are excluded because they mislead: Intl reads "BST" as Bangladesh. */
function isIanaTimezone(timezone: string): boolean {
  const isRegion = timezone.includes('/') || timezone === 'UTC';
  return isRegion && !Number.isNaN(getTimezoneOffset(timezone));
}

const stageConfigSchema = z.strictObject({
  name: nameSchema,
  capacity: z.int().positive().nullish(),
  isMainStage: z.boolean().optional(),
  groundsFeatureName: nameSchema.optional(),
});
export type StageConfig = z.infer<typeof stageConfigSchema>;

const stageConfigsSchema = z
  .array(stageConfigSchema)
  .refine(
    stages => stages.filter(stage => stage.isMainStage).length <= 1,
    'only one stage can have isMainStage',
  )
  .superRefine((stages, context) => {
    const nameKeys = stages.map(stage => getNameKey(stage.name));
    stages.forEach(({name}, index) => {
      if (nameKeys.indexOf(getNameKey(name)) !== index) {
        context.addIssue(`stage "${name}" is listed twice`);
      }
    });
  });

const festivalConfigSchema = z
  .strictObject({
    id: festivalIdSchema,
    name: nameSchema,
    timezone: z.string().refine(isIanaTimezone, {
      error: ({input}) =>
        `"${input}" is not an IANA time zone such as "Europe/London"`,
    }),
    startDate: dateSchema,
    endDate: dateSchema,
    dayStartHour: z.int().min(0).max(23).default(6),
    dateConvention: z.enum(['programme', 'calendar']).optional(),
    columnMapping: columnMappingSchema.default({}),
    stages: stageConfigsSchema.default([]),
  })
  .refine(({startDate, endDate}) => startDate <= endDate, {
    path: ['endDate'],
    error: 'must not be before startDate',
  })
  .refine(
    ({startDate, endDate}) =>
      Date.parse(endDate) - Date.parse(startDate) < MAX_DAY_COUNT * DAY_MS,
    {
      path: ['endDate'],
      error: `a festival lasts at most ${MAX_DAY_COUNT} days`,
    },
  );

export type FestivalConfig = z.infer<typeof festivalConfigSchema> &
  FestivalZone;

export function parseFestivalConfig(
  json: unknown,
  filePath: string,
): FestivalConfig {
  const config = parseWithSchema(festivalConfigSchema, json, filePath);
  return {
    ...config,
    utcOffsets: listUtcOffsets(config.timezone, config.startDate),
  };
}
