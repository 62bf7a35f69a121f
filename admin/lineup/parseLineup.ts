import type {SetSlot} from '../../domain/festival/schemas';
import {InvalidRowError} from '../errors';
import {createStageId} from '../recordIds';
import type {FestivalConfig} from '../source/festivalConfig';
import {
  parseGenres,
  parseIsCancelled,
  parseName,
  parseSourceId,
  parseStreamingUrl,
} from './cellValues';
import {createDateResolver} from './dateResolver';
import {assertUniqueSourceIds, mergeDuplicates} from './duplicates';
import type {LineupCells, LineupRow} from './lineupRow';
import {parseEndTime, parseStartTime, type TimeContext} from './setTimes';
import {splitTimeCells} from './timeCells';

/** A valid row. */
export interface SourceEntry extends SetSlot {
  location: string;
  sourceId?: string;
  artistName: string;
  stageName: string;
  genres: string[];
  streamingUrl: string | null;
  isCancelled: boolean;
}

export interface InvalidRow {
  location: string;
  cause: string;
  cells: LineupCells;
  /** Present when the start time is valid; it helps to identify the row's published set. */
  start?: number;
}

export interface Lineup {
  entries: SourceEntry[];
  invalidRows: InvalidRow[];
  duplicateRowCount: number;
}

function parseRow(
  {location, cells, structureError}: LineupRow,
  context: TimeContext,
): SourceEntry | InvalidRow {
  if (structureError) {
    return {location, cause: structureError, cells};
  }
  const timeCells = splitTimeCells(cells);
  let start: number | undefined;
  try {
    start = parseStartTime(timeCells, context);
    const stageName = parseName('stage', cells.stage);
    return {
      location,
      sourceId: parseSourceId(cells.id),
      artistName: parseName('artist', cells.artist),
      stageName,
      stageId: createStageId(stageName),
      start,
      end: parseEndTime(timeCells, start, context),
      genres: parseGenres(cells.genres),
      streamingUrl: parseStreamingUrl(cells.streamingUrl),
      isCancelled: parseIsCancelled(cells),
    };
  } catch (error) {
    if (error instanceof InvalidRowError) {
      return {location, cause: error.message, cells, start};
    }
    throw error;
  }
}

export function parseLineup(
  rows: readonly LineupRow[],
  config: FestivalConfig,
): Lineup {
  const resolveDate = createDateResolver(
    rows.map(row => splitTimeCells(row.cells).dateText),
    config,
  );
  const validRows: SourceEntry[] = [];
  const invalidRows: InvalidRow[] = [];
  for (const row of rows) {
    const result = parseRow(row, {config, resolveDate, location: row.location});
    if ('cause' in result) {
      invalidRows.push(result);
    } else {
      validRows.push(result);
    }
  }
  const entries = mergeDuplicates(validRows);
  assertUniqueSourceIds(entries);
  return {
    entries,
    invalidRows,
    duplicateRowCount: validRows.length - entries.length,
  };
}
