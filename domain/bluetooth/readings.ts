export interface Reading {
  at: number;
  rssiDbm: number;
}

/** Appends `reading` and drops the readings that are `windowMs` or more older. */
export function appendToWindow(
  readings: readonly Reading[],
  reading: Reading,
  windowMs: number,
): Reading[] {
  return [...readings.filter(({at}) => reading.at - at < windowMs), reading];
}

/** The position of `rssiDbm` between the two bounds, from 0 to 1 in steps of 0.01. */
export function getSignalLevel(
  rssiDbm: number,
  minDbm: number,
  maxDbm: number,
): number {
  const level = (rssiDbm - minDbm) / (maxDbm - minDbm);
  return Math.round(Math.min(1, Math.max(0, level)) * 100) / 100;
}
