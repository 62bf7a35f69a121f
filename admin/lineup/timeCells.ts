import type {LineupCells} from './lineupRow';

const RANGE_SEPARATOR = /\s+(?:[-‐-―−]|to|until|till?)\s+/i;
const UNSPACED_RANGE_SEPARATOR = /\s*[-‐-―−]\s*/;
const DATE_TIME_PATTERN =
  /^(?:(.+?)(?:(?<=\d)T|,? at |,? ))?(\d{1,2}[:h]\d{2}(?::\d{2}(?:\.\d+)?)?(?: ?[ap]\.?m\.?)?|\d{1,2}(?:\.\d{2})? ?[ap]\.?m\.?) ?(Z|UTC|[+-]\d{2}(?::?\d{2})?)?$/i;

interface DateTimeText {
  dateText?: string;
  clockText: string;
  offsetText?: string;
}

/** A row's date and time cells, split into their parts but not yet interpreted. */
export interface TimeCells {
  /** From the start cell when that has a date, otherwise from the date cell. */
  dateText: string;
  start: DateTimeText;
  end: DateTimeText;
}

function splitDateTime(text: string): DateTimeText {
  const [, dateText, clockText, offsetText] =
    DATE_TIME_PATTERN.exec(text) ?? [];
  return dateText && clockText
    ? {dateText, clockText, offsetText}
    : {clockText: text};
}

function splitRange(text: string): string[] {
  const separator = RANGE_SEPARATOR.test(text)
    ? RANGE_SEPARATOR
    : UNSPACED_RANGE_SEPARATOR;
  const parts = text.split(separator);
  return parts.length === 2 ? parts : [text];
}

export function splitTimeCells(cells: LineupCells): TimeCells {
  const {date = '', time = ''} = cells;
  const [rangeStart = '', rangeEnd = ''] = splitRange(time);
  const start = splitDateTime(cells.start || rangeStart);
  const end = splitDateTime(cells.end || rangeEnd);
  // Spreadsheets append "00:00:00" to a date cell.
  const dateText = start.dateText ?? splitDateTime(date).dateText ?? date;
  return {dateText, start, end};
}
