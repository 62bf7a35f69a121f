import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';

import type {MeetPin} from './schemas';

const HASH_BYTE_COUNT = 8;

/**
 * Identifies a pin's point, note and meeting time. Comparing times would not show what a friend
 * has seen, since one without signal can reply to an old copy after the pin has changed.
 */
export function hashPin({
  id,
  lat,
  lng,
  note,
  meetAt,
  createdAt,
}: MeetPin): string {
  // Friends of the replier can read the hash but not the pin. `createdAt` makes it harder to guess.
  const bytes = utf8ToBytes(
    JSON.stringify([id, lat, lng, note, meetAt, createdAt]),
  );
  return bytesToHex(sha256(bytes).slice(0, HASH_BYTE_COUNT));
}
