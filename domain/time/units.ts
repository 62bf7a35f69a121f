export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A half-open interval [start, end) in epoch milliseconds. */
export interface TimeInterval {
  start: number;
  end: number;
}

export function roundToMinutes(durationMs: number): number {
  return Math.round(durationMs / MINUTE_MS);
}

/** Rounds up, so that a countdown shows 1 until `timeMs` is reached. */
export function getMinutesUntil(timeMs: number, nowMs: number): number {
  return Math.max(0, Math.ceil((timeMs - nowMs) / MINUTE_MS));
}

export function containsTime(interval: TimeInterval, timeMs: number): boolean {
  return interval.start <= timeMs && timeMs < interval.end;
}

/** The elapsed fraction of `interval`, clamped to 0..1. */
export function getElapsedFraction(
  interval: TimeInterval,
  nowMs: number,
): number {
  const fraction = (nowMs - interval.start) / (interval.end - interval.start);
  return Math.min(1, Math.max(0, fraction));
}
