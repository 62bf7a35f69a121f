import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes, utf8ToBytes} from '@noble/hashes/utils.js';

import {MINUTE_MS} from '../time/units';
import {formatServiceUuid} from './serviceUuid';

export const PROXIMITY_PERIOD_MS = 15 * MINUTE_MS;
const UUID_BYTE_COUNT = 16;

/** The id that a phone advertises at `timeMs`. Only holders of `keyHex` can link two periods' ids. */
export function getProximityUuid(keyHex: string, timeMs: number): string {
  const periodIndex = Math.floor(timeMs / PROXIMITY_PERIOD_MS);
  const digest = hmac(
    sha256,
    hexToBytes(keyHex),
    utf8ToBytes(String(periodIndex)),
  );
  return formatServiceUuid(bytesToHex(digest.slice(0, UUID_BYTE_COUNT)));
}
