import Papa from 'papaparse';

import {PublisherError} from '../errors';
import {cleanText} from '../names';
import {type ColumnIndexes, findColumns, requireColumns} from './columns';
import {assertRowCount, type ColumnMapping, type LineupRow} from './lineupRow';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;

interface Header {
  delimiter: string;
  line: number;
  values: string[];
}

/** A quoted cell can contain line breaks, so one row can span several lines. */
function countLines(values: readonly string[]): number {
  return values.join('').split('\n').length;
}

/** The header is the row, under any delimiter, that names the most fields. Rows above it are titles. */
function findHeader(text: string, columnMapping: ColumnMapping): Header | null {
  let header: Header | null = null;
  let maxFieldCount = -1;
  for (const delimiter of DELIMITERS) {
    const {data} = Papa.parse<string[]>(text, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    let line = 1;
    for (const rawValues of data) {
      const values = rawValues.map(cleanText);
      const fieldCount = findColumns(values, columnMapping).size;
      if (fieldCount > maxFieldCount && values.some(Boolean)) {
        header = {delimiter, line, values};
        maxFieldCount = fieldCount;
      }
      line += countLines(rawValues);
    }
  }
  return header;
}

function isDataRow(values: readonly string[], header: Header): boolean {
  const isRepeatedHeader = header.values.every(
    (value, index) => value === values[index],
  );
  return values.some(Boolean) && !isRepeatedHeader;
}

function createRow(
  values: readonly string[],
  header: Header,
  columns: ColumnIndexes,
  location: string,
): LineupRow {
  const row: LineupRow = {location, cells: {}};
  for (const [field, index] of columns) {
    row.cells[field] = values[index];
  }
  if (values.slice(header.values.length).some(Boolean)) {
    row.structureError = `the row has ${values.length} cells and the header has ${header.values.length}; put quotes around a cell that contains ${JSON.stringify(header.delimiter)}`;
  }
  return row;
}

export function parseCsvRows(
  fileText: string,
  filePath: string,
  columnMapping: ColumnMapping,
): LineupRow[] {
  // Papa Parse supports one line ending per file, and edited files mix them.
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text, columnMapping);
  if (!header) {
    throw new PublisherError(`${filePath}: the file has no header row`);
  }
  const columns = requireColumns(
    header.values,
    columnMapping,
    `${filePath} line ${header.line}`,
  );

  const rows: LineupRow[] = [];
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    step: ({data, errors: [error]}) => {
      const location = `${filePath} line ${line}`;
      // An unbalanced quote consumes the following rows, so the row cannot be skipped alone.
      if (error) {
        throw new PublisherError(
          `${location}: unbalanced quotes (${error.message})`,
        );
      }
      const values = data.map(cleanText);
      if (line > header.line && isDataRow(values, header)) {
        rows.push(createRow(values, header, columns, location));
        assertRowCount(rows.length, filePath);
      }
      line += countLines(data);
    },
  });
  if (rows.length === 0) {
    throw new PublisherError(`${filePath}: there are no rows below the header`);
  }
  return rows;
}
