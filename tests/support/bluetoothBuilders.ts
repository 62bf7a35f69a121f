import type {Reading} from '../../domain/bluetooth/readings';
import type {Friend} from '../../domain/friends/friendLinks';
import {parseTime} from './festivalBuilders';
import {buildFriendLink} from './userBuilders';

export const OWN_TOKEN = '70656e6e-0000-0000-0000-00000000000a';
export const MINA_TOKEN = '70656e6e-0000-0000-0000-00000000000b';
export const JONAS_TOKEN = '70656e6e-0000-0000-0000-00000000000c';
export const OWN_KEY = '0a'.repeat(32);
export const MINA_KEY = 'ab'.repeat(32);
export const READING_INTERVAL_MS = 100;

/** One reading every 100 ms from time 0. Each segment is `[rssiDbm, readingCount]`. */
export function buildReadings(...segments: [number, number][]): Reading[] {
  return segments
    .flatMap(([rssiDbm, count]) => Array(count).fill(rssiDbm))
    .map((rssiDbm, index) => ({at: index * READING_INTERVAL_MS, rssiDbm}));
}

/** A pairing with `peer` that was opened at 19:00. */
export function buildPairingLink(peer: Friend, confirmedUids: string[] = []) {
  return buildFriendLink(peer, {
    status: 'pending',
    source: 'pairing',
    pairing: {confirmedUids, expiresAt: parseTime('19:02')},
  });
}
