import {z} from 'zod';

import type {FriendLimitOutcome, FriendLink} from '../friends/schemas';
import {MINUTE_MS} from '../time/units';

/** The first 32 bits of every pairing token; the other 96 are random. */
export const PAIRING_TOKEN_PREFIX = '70656e6e';
export const PAIRING_TOKEN_LIFETIME_MS = 2 * MINUTE_MS;

export interface PairingToken {
  /** A lower-case 128-bit UUID. */
  serviceUuid: string;
  expiresAt: number;
}

export type PairingRequestResult =
  | {outcome: 'requested' | 'alreadyFriends'; link: FriendLink}
  | {outcome: 'invalidToken' | 'ownToken' | FriendLimitOutcome};

export type PairingConfirmationResult = {
  outcome: 'pending' | 'accepted' | 'expired' | FriendLimitOutcome;
};

export const proximityKeySchema = z.object({
  uid: z.string(),
  keyHex: z.string().regex(/^[0-9a-f]{64}$/),
});
export type ProximityKey = z.infer<typeof proximityKeySchema>;
