import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import {parseISO} from 'date-fns/parseISO';

import {addDaysToDate} from '../../domain/time/festivalCalendar';
import {splitIntoWords} from '../names';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** "yy" precedes "yyyy", which would read 27 as the year 27. */
const NUMERIC_PATTERNS: Record<DateOrder, string[]> = {
  dayFirst: ['d M yy', 'd M yyyy', 'd M'],
  monthFirst: ['M d yy', 'M d yyyy', 'M d'],
  yearFirst: ['yy M d'],
};
const NAMED_MONTH_PATTERNS = [
  'd MMMM yy',
  'd MMMM yyyy',
  'd MMMM',
  'MMMM d yy',
  'MMMM d yyyy',
  'MMMM d',
];
const LEADING_YEAR_PATTERNS = ['yyyy M d', 'yyyy MMMM d', 'yyyyMMdd'];
/** A spreadsheet exports an unformatted date as the number of days since this date. */
const SERIAL_DATE_EPOCH = '1899-12-30';

const WEEKDAY_PATTERN =
  /^(mon|tues?|wed(s|nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?$/;
const IGNORED_WORDS = ['st', 'nd', 'rd', 'th', 'the', 'of'];

export interface DateText {
  /** Three lower-case letters. */
  weekday?: string;
  /** The day, month and year in their written order, separated by spaces; empty for a weekday alone. */
  datePart: string;
}

export function splitDateText(text: string): DateText {
  const words = splitIntoWords(text.replace(/\d+/g, ' $& ')).filter(
    word => !IGNORED_WORDS.includes(word),
  );
  const weekdayWord = words.find(word => WEEKDAY_PATTERN.test(word));
  return {
    weekday: weekdayWord?.slice(0, 3),
    datePart: words
      .filter(word => word !== weekdayWord)
      .map(word => (word === 'sept' ? 'sep' : word))
      .join(' '),
  };
}

/** Returns an ISO date, with a missing year or month taken from `referenceDate`. */
export function parseDatePart(
  datePart: string,
  order: DateOrder,
  referenceDate: string,
): string | null {
  if (/^\d{5}$/.test(datePart)) {
    return addDaysToDate(SERIAL_DATE_EPOCH, Number(datePart));
  }
  const patterns = /^\d{4}/.test(datePart)
    ? LEADING_YEAR_PATTERNS
    : [...NUMERIC_PATTERNS[order], ...NAMED_MONTH_PATTERNS, 'd'];
  for (const pattern of patterns) {
    const date = parse(datePart, pattern, parseISO(referenceDate));
    if (isValid(date)) {
      return format(date, 'yyyy-MM-dd');
    }
  }
  return null;
}
