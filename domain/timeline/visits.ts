import type {LineupEntry} from '../festival/lineupEntry';
import {getWalkBetweenStages, type Walk} from '../geo/walking';
import {MINUTE_MS, roundToMinutes, type TimeInterval} from '../time/units';

/** Time between two visits counts as a gap from this length. */
export const MIN_GAP_MS = 45 * MINUTE_MS;

export interface PlanEntry extends LineupEntry {
  /** The programme date on which the set starts. */
  date: string;
}

export interface Transfer {
  origin: Visit;
  /** Null when either stage has no location. */
  walk: Walk | null;
  /** Negative when the user arrives late. */
  spareMinutes: number;
}

/** One continuous stay at a set. A set that the user leaves and returns to has several. */
export interface Visit extends TimeInterval {
  entry: PlanEntry;
  /** Later than `start` after a walk that does not fit; `end` when the set is over by then. */
  arrivalTime: number;
  /** Null for the first visit of a day. */
  transfer: Transfer | null;
}

type AttendedInterval = Pick<Visit, 'entry' | 'start' | 'end'>;

export function isReachable(visit: Visit): boolean {
  return visit.arrivalTime < visit.end;
}

export function countAttendedMinutes(visits: readonly Visit[]): number {
  return roundToMinutes(
    visits.reduce(
      (totalMs, visit) => totalMs + visit.end - visit.arrivalTime,
      0,
    ),
  );
}

/** The latest time to set off and still arrive for the start of `visit`. */
export function getDepartureTime(visit: Visit, walk: Walk | null): number {
  return visit.start - (walk?.minutes ?? 0) * MINUTE_MS;
}

function createTransfer(
  origin: Visit,
  {entry, start}: AttendedInterval,
): Transfer | null {
  const availableMs = start - origin.end;
  if (origin.entry.date !== entry.date && availableMs >= MIN_GAP_MS) {
    return null;
  }
  const walk = getWalkBetweenStages(origin.entry.stage, entry.stage);
  // While a clash is undecided, the time at which the user leaves `origin` is unknown.
  const spareMinutes =
    availableMs < 0 ? 0 : roundToMinutes(availableMs) - (walk?.minutes ?? 0);
  return {origin, walk, spareMinutes};
}

/** Sorts `intervals` by time and connects each to the visit that the user comes from. */
export function buildVisits(intervals: AttendedInterval[]): Visit[] {
  const visits: Visit[] = [];
  let lastEndingVisit: Visit | undefined;
  for (const interval of intervals.sort(
    (left, right) => left.start - right.start,
  )) {
    const {entry, start, end} = interval;
    // Visits that start together are alternatives, so they share an origin.
    const origin =
      lastEndingVisit?.start === start
        ? lastEndingVisit.transfer?.origin
        : lastEndingVisit;
    const transfer = origin ? createTransfer(origin, interval) : null;
    const delayMs = Math.max(0, -(transfer?.spareMinutes ?? 0)) * MINUTE_MS;
    const arrivalTime = Math.min(start + delayMs, end);
    const visit: Visit = {entry, start, end, arrivalTime, transfer};
    visits.push(visit);
    if (isReachable(visit) && end >= (lastEndingVisit?.end ?? end)) {
      lastEndingVisit = visit;
    }
  }
  return visits;
}
