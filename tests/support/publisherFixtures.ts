import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {parseGrounds} from '../../admin/grounds/parseGrounds';
import {parseCsvRows} from '../../admin/lineup/csvRows';
import {parseLineup} from '../../admin/lineup/parseLineup';
import {
  type FestivalConfig,
  parseFestivalConfig,
} from '../../admin/source/festivalConfig';
import type {FestivalSource} from '../../admin/source/readFestivalSource';
import {toGeoJsonPosition} from '../../domain/geo/coordinates';
import {buildPoint} from './festivalBuilders';

/** Metres east and north of the centre of the grounds. */
type Offset = [number, number];

interface SourceOptions {
  header?: string;
  config?: Partial<FestivalConfig>;
  features?: unknown[];
}

const LINEUP_HEADER = 'artist,stage,date,start,end';

/** Friday to Sunday, on the dates of `parseTime`. */
export const FESTIVAL_JSON = {
  id: 'testfield',
  name: 'Testfield',
  timezone: 'Europe/London',
  startDate: '2027-06-25',
  endDate: '2027-06-27',
  dateConvention: 'programme',
};

const FESTIVAL_CONFIG = parseFestivalConfig(FESTIVAL_JSON, 'festival.json');
const temporaryDirectories: string[] = [];

function buildPositions(offsets: Offset[]) {
  return offsets.map(offset => toGeoJsonPosition(buildPoint(...offset)));
}

export function buildFeature(kind: string, name: string, geometry: unknown) {
  return {type: 'Feature', properties: {kind, name}, geometry};
}

export function buildPointFeature(kind: string, name: string, offset: Offset) {
  const [coordinates] = buildPositions([offset]);
  return buildFeature(kind, name, {type: 'Point', coordinates});
}

export function buildPathFeature(name: string, ...offsets: Offset[]) {
  const coordinates = buildPositions(offsets);
  return buildFeature('path', name, {type: 'LineString', coordinates});
}

export function buildPolygonFeature(
  kind: string,
  name: string,
  ...offsets: Offset[]
) {
  const coordinates = [buildPositions([...offsets, ...offsets.slice(0, 1)])];
  return buildFeature(kind, name, {type: 'Polygon', coordinates});
}

/** Parses CSV `rows` as `readFestivalSource` would, without files. */
export function buildFestivalSource(
  rows: string[],
  {
    header = LINEUP_HEADER,
    config: overrides,
    features = [],
  }: SourceOptions = {},
): FestivalSource {
  const config = {...FESTIVAL_CONFIG, ...overrides};
  const csvText = [header, ...rows].join('\n');
  return {
    config,
    lineup: parseLineup(
      parseCsvRows(csvText, 'lineup.csv', config.columnMapping),
      config,
    ),
    features: parseGrounds(
      {type: 'FeatureCollection', features},
      'grounds.geojson',
    ),
  };
}

export function writeTemporaryDirectory(
  files: Record<string, string | Buffer>,
) {
  const directory = mkdtempSync(join(tmpdir(), 'pennant-festival-'));
  temporaryDirectories.push(directory);
  for (const [fileName, content] of Object.entries(files)) {
    writeFileSync(join(directory, fileName), content);
  }
  return directory;
}

export function writeFestivalDirectory(
  rows: string[],
  config: Partial<FestivalConfig> = {},
) {
  return writeTemporaryDirectory({
    'festival.json': JSON.stringify({...FESTIVAL_JSON, ...config}),
    'lineup.csv': [LINEUP_HEADER, ...rows].join('\n'),
  });
}

export function removeTemporaryDirectories() {
  for (const directory of temporaryDirectories.splice(0)) {
    rmSync(directory, {recursive: true});
  }
}

/** Saturday sets by "Artist 0" to "Artist N" on one stage. */
export function buildLineupRows(rowCount: number, timeCells = '20:00,21:00') {
  return Array.from(
    {length: rowCount},
    (_, index) => `Artist ${index},Meridian,Sat,${timeCells}`,
  );
}
