import {groupByKey} from '../../domain/collections';
import {
  addDaysToDate,
  type FestivalCalendar,
  listFestivalDays,
} from '../../domain/time/festivalCalendar';
import {formatDate} from '../../domain/time/timeFormat';
import {InvalidRowError, PublisherError} from '../errors';
import {
  DATE_ORDERS,
  type DateOrder,
  parseDatePart,
  splitDateText,
} from './dateText';

/** Converts a date cell to an ISO date. `location` is for the message about an ambiguous date. */
export type DateResolver = (dateText: string, location: string) => string;

function getWeekday(date: string): string {
  return formatDate(date, 'EEE').toLowerCase();
}

/** Includes the date after `endDate`, on which the last night ends. */
function isFestivalDate(festival: FestivalCalendar, date: string): boolean {
  return (
    festival.startDate <= date && date <= addDaysToDate(festival.endDate, 1)
  );
}

function listDatesOfWeekday(
  festival: FestivalCalendar,
  weekday: string,
): string[] {
  const dayCount = Math.max(7, listFestivalDays(festival).length);
  return Array.from({length: dayCount}, (_, dayIndex) =>
    addDaysToDate(festival.startDate, dayIndex),
  ).filter(date => getWeekday(date) === weekday);
}

/** Every ISO date that `dateText` can mean under `orders`, within the festival or not. */
function listCandidateDates(
  dateText: string,
  orders: readonly DateOrder[],
  festival: FestivalCalendar,
): string[] {
  const {weekday, datePart} = splitDateText(dateText);
  if (weekday && datePart === '') {
    return listDatesOfWeekday(festival, weekday);
  }
  const references = [festival.startDate, addDaysToDate(festival.endDate, 1)];
  const candidateDates = orders.flatMap(order =>
    references.flatMap(date => parseDatePart(datePart, order, date) ?? []),
  );
  return [...new Set(candidateDates)];
}

/**
 * The orders that put the most rows on the festival's days. Deciding per cell would read a
 * mistyped 06/07 as 7 June in a file that otherwise puts the day first.
 */
function findBestOrders(
  dateTexts: readonly string[],
  festival: FestivalCalendar,
): DateOrder[] {
  const groups = [...groupByKey(dateTexts, dateText => dateText)];
  const rowCounts = DATE_ORDERS.map(order =>
    groups
      .filter(([dateText]) =>
        listCandidateDates(dateText, [order], festival).some(date =>
          isFestivalDate(festival, date),
        ),
      )
      .reduce((rowCount, [, group]) => rowCount + group.length, 0),
  );
  const maxRowCount = Math.max(...rowCounts);
  return DATE_ORDERS.filter((_, index) => rowCounts[index] === maxRowCount);
}

function resolveDate(
  dateText: string,
  orders: readonly DateOrder[],
  festival: FestivalCalendar,
  location: string,
): string {
  if (dateText === '') {
    throw new InvalidRowError('date is missing');
  }
  const candidateDates = listCandidateDates(dateText, orders, festival);
  if (candidateDates.length === 0) {
    throw new InvalidRowError(
      `date "${dateText}" is not recognised; write it like ${festival.startDate}`,
    );
  }
  const [date, otherDate] = candidateDates.filter(candidateDate =>
    isFestivalDate(festival, candidateDate),
  );
  if (!date) {
    throw new InvalidRowError(
      `date "${dateText}" is outside the festival's days, ${festival.startDate} to ${festival.endDate}`,
    );
  }
  if (otherDate) {
    throw new PublisherError(
      `${location}: date "${dateText}" is ambiguous; write ${date} or ${otherDate}`,
    );
  }
  const {weekday} = splitDateText(dateText);
  if (weekday && weekday !== getWeekday(date)) {
    throw new InvalidRowError(
      `date "${dateText}" has the wrong weekday; ${date} is a ${formatDate(date, 'EEEE')}`,
    );
  }
  return date;
}

/** `dateTexts` holds the date of every row, from which the file's day and month order is decided. */
export function createDateResolver(
  dateTexts: readonly string[],
  festival: FestivalCalendar,
): DateResolver {
  const orders = findBestOrders(dateTexts, festival);
  const datesByText = new Map<string, string>();
  return (dateText, location) => {
    const date =
      datesByText.get(dateText) ??
      resolveDate(dateText, orders, festival, location);
    datesByText.set(dateText, date);
    return date;
  };
}
