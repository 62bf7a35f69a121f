import {roundToMinutes, type TimeInterval} from '../time/units';

export function hasOverlap(left: TimeInterval, right: TimeInterval): boolean {
  return left.start < right.end && right.start < left.end;
}

/** Extends both ends by `paddingMs`. */
export function padInterval(
  {start, end}: TimeInterval,
  paddingMs: number,
): TimeInterval {
  return {start: start - paddingMs, end: end + paddingMs};
}

export function getDurationMinutes({start, end}: TimeInterval): number {
  return roundToMinutes(end - start);
}

/** The shortest interval that contains all of `intervals`. */
export function getEnclosingInterval(
  intervals: readonly TimeInterval[],
): TimeInterval {
  return {
    start: Math.min(...intervals.map(({start}) => start)),
    end: Math.max(...intervals.map(({end}) => end)),
  };
}

export function hasAnyOverlap(
  leftIntervals: readonly TimeInterval[],
  rightIntervals: readonly TimeInterval[],
): boolean {
  for (const left of leftIntervals) {
    for (const right of rightIntervals) {
      if (hasOverlap(left, right)) {
        return true;
      }
    }
  }
  return false;
}
