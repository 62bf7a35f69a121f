import {getElapsedFraction, SECOND_MS} from '../time/units';
import {appendToWindow, getSignalLevel, type Reading} from './readings';
import {PAIRING_TOKEN_PREFIX} from './schemas';

const PAIRING_THRESHOLD_DBM = -45;
const HOLD_DURATION_MS = 2 * SECOND_MS;
const CANDIDATE_TIMEOUT_MS = 1.5 * SECOND_MS;
const LEVEL_MIN_DBM = -75;

/** A phone in range that advertises a pairing token. */
export interface PairingCandidate {
  serviceUuid: string;
  readings: Reading[];
  medianDbm: number;
  lastReadingAt: number;
  /** Since when the median has been at the threshold or above. */
  holdStartedAt: number | null;
}

export interface PairingSignal {
  serviceUuid: string;
  /** From 0 to 1, where 1 is the threshold. */
  level: number;
  /** From 0 to 1, where 1 completes the hold. */
  holdProgress: number;
}

/** The lower median, so that more than half of the readings must reach the threshold. */
function getMedianDbm(readings: readonly Reading[]): number {
  const values = readings
    .map(({rssiDbm}) => rssiDbm)
    .sort((first, second) => first - second);
  return values[Math.floor((values.length - 1) / 2)] ?? -Infinity;
}

function listCurrentCandidates(
  candidates: readonly PairingCandidate[],
  nowMs: number,
): PairingCandidate[] {
  return candidates.filter(
    ({lastReadingAt}) => nowMs - lastReadingAt < CANDIDATE_TIMEOUT_MS,
  );
}

function getHoldStartTime(
  readings: readonly Reading[],
  earliestStartMs: number,
): number | null {
  const holdReadings = readings.filter(({at}) => at >= earliestStartMs);
  return getMedianDbm(holdReadings) >= PAIRING_THRESHOLD_DBM
    ? earliestStartMs
    : null;
}

/** Ignores a `serviceUuid` that is not a pairing token. */
export function updatePairingCandidates(
  candidates: readonly PairingCandidate[],
  serviceUuid: string,
  reading: Reading,
): readonly PairingCandidate[] {
  if (!serviceUuid.startsWith(PAIRING_TOKEN_PREFIX)) {
    return candidates;
  }
  const currentCandidates = listCurrentCandidates(candidates, reading.at);
  const previous = currentCandidates.find(
    candidate => candidate.serviceUuid === serviceUuid,
  );
  const readings = appendToWindow(
    previous?.readings ?? [],
    reading,
    HOLD_DURATION_MS,
  );
  return [
    ...currentCandidates.filter(candidate => candidate !== previous),
    {
      serviceUuid,
      readings,
      medianDbm: getMedianDbm(readings),
      lastReadingAt: reading.at,
      holdStartedAt: getHoldStartTime(
        readings,
        previous?.holdStartedAt ?? reading.at,
      ),
    },
  ];
}

/** The signal of the strongest phone in range. Only a reading advances the hold, never silence. */
export function getPairingSignal(
  candidates: readonly PairingCandidate[],
  nowMs: number,
): PairingSignal | null {
  const [strongest] = listCurrentCandidates(candidates, nowMs).sort(
    (first, second) => second.medianDbm - first.medianDbm,
  );
  if (!strongest) {
    return null;
  }
  const {serviceUuid, medianDbm, lastReadingAt, holdStartedAt} = strongest;
  return {
    serviceUuid,
    level: getSignalLevel(medianDbm, LEVEL_MIN_DBM, PAIRING_THRESHOLD_DBM),
    holdProgress:
      holdStartedAt === null
        ? 0
        : getElapsedFraction(
            {start: holdStartedAt, end: holdStartedAt + HOLD_DURATION_MS},
            lastReadingAt,
          ),
  };
}
