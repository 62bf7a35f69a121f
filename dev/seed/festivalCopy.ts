import {
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';

import Papa from 'papaparse';

import type {FestivalSource} from '../../admin/source/readFestivalSource';
import {
  addDaysToDate,
  getFestivalDate,
} from '../../domain/time/festivalCalendar';
import {formatClockTime} from '../../domain/time/timeFormat';
import {DAY_MS} from '../../domain/time/units';
import type {FestivalStart} from './festivalDates';

interface FestivalCopyOptions {
  source: FestivalSource;
  sourceDirectory: string;
  outputDirectory: string;
  start: FestivalStart;
}

function formatLineup(
  {config, lineup}: FestivalSource,
  dayCount: number,
): string {
  const rows = lineup.entries.map(set => ({
    artist: set.artistName,
    stage: set.stageName,
    date: addDaysToDate(getFestivalDate(config, set.start), dayCount),
    start: formatClockTime(config, set.start),
    end: formatClockTime(config, set.end),
    genres: set.genres.join(';'),
    streamingUrl: set.streamingUrl,
    cancelled: set.isCancelled ? 'yes' : '',
  }));
  return `${Papa.unparse(rows, {newline: '\n'})}\n`;
}

/** Writes the valid rows of `source` with other dates and another zone, but the same clock times. */
export function writeFestivalCopy({
  source,
  sourceDirectory,
  outputDirectory,
  start,
}: FestivalCopyOptions): void {
  const {id, name, startDate, endDate, dayStartHour, stages} = source.config;
  const dayCount =
    (Date.parse(start.startDate) - Date.parse(startDate)) / DAY_MS;
  const config = {
    id,
    name,
    ...start,
    endDate: addDaysToDate(endDate, dayCount),
    dayStartHour,
    dateConvention: 'programme',
    stages,
  };
  // Read first, because `sourceDirectory` can be the copy that is about to be replaced.
  const groundsPath = join(sourceDirectory, 'grounds.geojson');
  const grounds = existsSync(groundsPath) ? readFileSync(groundsPath) : null;

  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});
  writeFileSync(
    join(outputDirectory, 'festival.json'),
    JSON.stringify(config, null, 2),
  );
  writeFileSync(
    join(outputDirectory, 'lineup.csv'),
    formatLineup(source, dayCount),
  );
  if (grounds) {
    writeFileSync(join(outputDirectory, 'grounds.geojson'), grounds);
  }
}
