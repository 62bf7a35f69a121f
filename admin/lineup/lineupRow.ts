import {z} from 'zod';

import {formatInteger} from '../../domain/text/textFormat';
import {PublisherError} from '../errors';

export const MAX_ROW_COUNT = 50_000;

export const LINEUP_FIELDS = [
  'artist',
  'stage',
  'date',
  'start',
  'end',
  'time',
  'genres',
  'streamingUrl',
  'cancelled',
  'status',
  'id',
] as const;
export type LineupField = (typeof LINEUP_FIELDS)[number];

export const columnMappingSchema = z.partialRecord(
  z.enum(LINEUP_FIELDS),
  z.string().min(1),
);
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

/** Cleaned text by field. */
export type LineupCells = Partial<Record<LineupField, string>>;

/** One set as the file spells it, in either file format. */
export interface LineupRow {
  /** The file and line, for messages. */
  location: string;
  cells: LineupCells;
  /** Set when the file's structure already makes the row invalid. */
  structureError?: string;
}

export function assertRowCount(rowCount: number, filePath: string): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new PublisherError(
      `${filePath}: the row count exceeds the limit of ${formatInteger(MAX_ROW_COUNT)} rows`,
    );
  }
}
