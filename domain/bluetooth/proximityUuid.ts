import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes, utf8ToBytes} from '@noble/hashes/utils.js';

import {MINUTE_MS} from '../time/units';
import {formatServiceUuid} from './serviceUuid';

const PROXIMITY_PERIOD_MS = 15 * MINUTE_MS;
const UUID_BYTE_COUNT = 16;

export function getPeriodIndex(timeMs: number): number {
  return Math.floor(timeMs / PROXIMITY_PERIOD_MS);
}

/** The id that a phone advertises at `timeMs`. Only holders of `keyHex` can link two periods' ids. */
export function getProximityUuid(keyHex: string, timeMs: number): string {
  const digest = hmac(
    sha256,
    hexToBytes(keyHex),
    utf8ToBytes(String(getPeriodIndex(timeMs))),
  );
  return formatServiceUuid(bytesToHex(digest.slice(0, UUID_BYTE_COUNT)));
}

/** The ids of the previous, current and next period, since the clocks of two phones can differ. */
export function listProximityUuids(keyHex: string, nowMs: number): string[] {
  return [-1, 0, 1].map(periodOffset =>
    getProximityUuid(keyHex, nowMs + periodOffset * PROXIMITY_PERIOD_MS),
  );
}
