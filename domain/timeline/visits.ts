import {getWalkBetweenStages, type Walk} from '../geo/walking';
import {MINUTE_MS, roundToMinutes} from '../time/units';
import type {Transfer, Visit} from './planModel';

/** Time between two visits counts as a gap from this length. */
export const MIN_GAP_MS = 45 * MINUTE_MS;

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

function createTransfer(origin: Visit, {entry, start}: Visit): Transfer | null {
  const availableMs = start - origin.end;
  if (origin.entry.date !== entry.date && availableMs >= MIN_GAP_MS) {
    return null;
  }
  const walk = getWalkBetweenStages(origin.entry.stage, entry.stage);
  // While a clash is undecided, the time at which the user leaves `origin` is unknown.
  const slackMinutes =
    availableMs < 0 ? 0 : roundToMinutes(availableMs) - (walk?.minutes ?? 0);
  return {origin, walk, slackMinutes};
}

/** Sets the `transfer` and `arrivalTime` of `visits`, which must be in time order. */
export function addTransfers(visits: readonly Visit[]): void {
  let lastEndingVisit: Visit | undefined;
  for (const visit of visits) {
    const {start, end} = visit;
    // Visits that start together are alternatives, so they share an origin.
    const origin =
      lastEndingVisit?.start === start
        ? lastEndingVisit.transfer?.origin
        : lastEndingVisit;
    visit.transfer = origin ? createTransfer(origin, visit) : null;
    if (visit.transfer && visit.transfer.slackMinutes < 0) {
      const delayMs = -visit.transfer.slackMinutes * MINUTE_MS;
      visit.arrivalTime = Math.min(start + delayMs, end);
    }
    if (
      isReachable(visit) &&
      (!lastEndingVisit || end >= lastEndingVisit.end)
    ) {
      lastEndingVisit = visit;
    }
  }
}
