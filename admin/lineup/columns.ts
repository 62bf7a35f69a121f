import {PublisherError} from '../errors';
import {splitIntoWords} from '../names';
import {type ColumnMapping, LINEUP_FIELDS, type LineupField} from './lineupRow';

export type ColumnIndexes = Map<LineupField, number>;

/** In order of preference: "Date" is used when a file also has "Day". */
const HEADER_NAMES: Record<LineupField, string> = {
  artist:
    'artist, artist name, artists, act, act name, band, band name, performer, dj, name, title, event, event name, subject, who',
  stage:
    'stage, stage name, venue, venue name, location, room, tent, area, where',
  date: 'date, start date, set date, day, festival day, weekday',
  start:
    'start, start time, starts, starts at, start datetime, set start, time start, begin, begins, from',
  end: 'end, end time, ends, ends at, end datetime, set end, time end, finish, finish time, until, to',
  time: 'time, times, set time, set times, time slot, slot, hour, hours, when',
  genres: 'genres, genre, styles, style, tags',
  streamingUrl:
    'streaming url, streaming link, streaming, spotify, spotify link, spotify url, listen, link, url',
  cancelled: 'cancelled, canceled, is cancelled, is canceled',
  status: 'status',
  id: 'id, set id, uid',
};

function getHeaderKey(header: string): string {
  return splitIntoWords(header).join('') || header;
}

export function findColumns(
  headers: readonly string[],
  columnMapping: ColumnMapping,
): ColumnIndexes {
  const headerKeys = headers.map(getHeaderKey);
  const mappedKeys = Object.values(columnMapping).map(getHeaderKey);
  const columns: ColumnIndexes = new Map();
  for (const field of LINEUP_FIELDS) {
    const mappedHeader = columnMapping[field];
    const acceptedKeys = mappedHeader
      ? [getHeaderKey(mappedHeader)]
      : HEADER_NAMES[field]
          .split(',')
          .map(getHeaderKey)
          .filter(key => !mappedKeys.includes(key));
    const matchedKey = acceptedKeys.find(key => headerKeys.includes(key));
    if (matchedKey !== undefined) {
      columns.set(field, headerKeys.indexOf(matchedKey));
    }
  }
  return columns;
}

function listMissingFields(columns: ColumnIndexes): LineupField[] {
  const requiredFields: LineupField[] = columns.has('time')
    ? ['artist', 'stage']
    : ['artist', 'stage', 'start', 'end'];
  return requiredFields.filter(field => !columns.has(field));
}

/** Like `findColumns`, but throws unless each required or mapped field has exactly one column. */
export function requireColumns(
  headers: readonly string[],
  columnMapping: ColumnMapping,
  location: string,
): ColumnIndexes {
  const columns = findColumns(headers, columnMapping);
  const headerList = headers.map(header => `"${header}"`).join(', ');
  for (const field of LINEUP_FIELDS) {
    if (columnMapping[field] && !columns.has(field)) {
      throw new PublisherError(
        `${location}: columnMapping.${field} is "${columnMapping[field]}", but the headers are ${headerList}`,
      );
    }
  }
  const missingFields = listMissingFields(columns);
  if (missingFields.length > 0) {
    throw new PublisherError(
      `${location}: no column for ${missingFields.join(', ')} among the headers ${headerList}; rename the header or set columnMapping in festival.json`,
    );
  }
  const headerKeys = headers.map(getHeaderKey);
  for (const [field, index] of columns) {
    if (headerKeys.filter(key => key === headerKeys[index]).length > 1) {
      throw new PublisherError(
        `${location}: several columns are named "${headers[index]}"; rename those that do not hold the ${field}`,
      );
    }
  }
  return columns;
}
