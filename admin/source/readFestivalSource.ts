import {existsSync, statSync} from 'node:fs';
import {join} from 'node:path';

import {PublisherError} from '../errors';
import type {GroundsFeature} from '../grounds/groundsFeature';
import {parseGrounds} from '../grounds/parseGrounds';
import {parseClashfinderRows} from '../lineup/clashfinderRows';
import {parseCsvRows} from '../lineup/csvRows';
import type {LineupRow} from '../lineup/lineupRow';
import {type Lineup, parseLineup} from '../lineup/parseLineup';
import {type FestivalConfig, parseFestivalConfig} from './festivalConfig';
import {readJsonFile, readTextFile} from './sourceFiles';

/** The validated content of a festival directory. */
export interface FestivalSource {
  config: FestivalConfig;
  lineup: Lineup;
  features: GroundsFeature[];
}

function readLineupRows(
  directory: string,
  config: FestivalConfig,
): LineupRow[] {
  const csvPath = join(directory, 'lineup.csv');
  const jsonPath = join(directory, 'lineup.json');
  if (!existsSync(jsonPath)) {
    return parseCsvRows(readTextFile(csvPath), csvPath, config.columnMapping);
  }
  if (existsSync(csvPath)) {
    throw new PublisherError(
      `${directory}: both lineup.csv and lineup.json exist; keep only the current one`,
    );
  }
  return parseClashfinderRows(readJsonFile(jsonPath), jsonPath);
}

export function readGrounds(filePath: string): GroundsFeature[] {
  return parseGrounds(readJsonFile(filePath), filePath);
}

export function readFestivalSource(directory: string): FestivalSource {
  if (!statSync(directory, {throwIfNoEntry: false})?.isDirectory()) {
    throw new PublisherError(
      `${directory}: not a directory; pass the directory that contains festival.json`,
    );
  }
  const configPath = join(directory, 'festival.json');
  const groundsPath = join(directory, 'grounds.geojson');
  const config = parseFestivalConfig(readJsonFile(configPath), configPath);
  const features = existsSync(groundsPath) ? readGrounds(groundsPath) : [];
  const lineup = parseLineup(readLineupRows(directory, config), config);
  return {config, lineup, features};
}
