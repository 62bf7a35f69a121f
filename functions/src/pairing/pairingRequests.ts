import {randomBytes} from 'node:crypto';

import type {DocumentReference} from 'firebase-admin/firestore';
import {z} from 'zod';

import type {User} from '../../../domain/account/schemas';
import {
  PAIRING_TOKEN_LIFETIME_MS,
  PAIRING_TOKEN_PREFIX,
  type PairingRequestResult,
  type PairingToken,
} from '../../../domain/bluetooth/schemas';
import {formatServiceUuid} from '../../../domain/bluetooth/serviceUuid';
import {MINUTE_MS} from '../../../domain/time/units';
import {readActiveUser, requireCaller} from '../account/users';
import {
  type CallContext,
  runTransaction,
  type ServerContext,
  type TransactionContext,
} from '../context';
import {readDocument} from '../documents';
import {findLimitOutcome} from '../friends/friendships';
import {
  buildPendingLink,
  getOpenPairing,
  isCurrentCodeRequest,
  readLink,
  writeLink,
} from '../friends/links';

const TOKEN_RANDOM_BYTE_COUNT = 12;
const CONFIRMATION_TIMEOUT_MS = 2 * MINUTE_MS;

const storedTokenSchema = z.object({uid: z.string(), expiresAt: z.number()});

function getTokenRef(
  {firestore}: ServerContext,
  serviceUuid: string,
): DocumentReference {
  return firestore.collection('pairingTokens').doc(serviceUuid);
}

export function createPairingToken(call: CallContext): Promise<PairingToken> {
  return runTransaction(call, async context => {
    const {uid} = await requireCaller(context, call.uid);
    const serviceUuid = formatServiceUuid(
      PAIRING_TOKEN_PREFIX +
        randomBytes(TOKEN_RANDOM_BYTE_COUNT).toString('hex'),
    );
    const expiresAt = call.nowMs + PAIRING_TOKEN_LIFETIME_MS;
    context.transaction.create(getTokenRef(context, serviceUuid), {
      uid,
      expiresAt,
    });
    return {serviceUuid, expiresAt};
  });
}

async function openPairing(
  context: TransactionContext,
  user: User,
  peer: User,
): Promise<PairingRequestResult> {
  const {nowMs} = context;
  const existingLink = await readLink(context, user.uid, peer.uid);
  if (existingLink?.status === 'accepted') {
    return {outcome: 'alreadyFriends', link: existingLink};
  }
  const limitOutcome = findLimitOutcome(user, peer);
  if (limitOutcome) {
    return {outcome: limitOutcome};
  }
  // Both phones usually send a request; the second must not reset a confirmation.
  if (existingLink && getOpenPairing(existingLink, nowMs)) {
    return {outcome: 'requested', link: existingLink};
  }

  const baseLink =
    existingLink && isCurrentCodeRequest(existingLink, nowMs)
      ? existingLink
      : buildPendingLink(user, peer, 'pairing', nowMs);
  const link = {
    ...baseLink,
    pairing: {confirmedUids: [], expiresAt: nowMs + CONFIRMATION_TIMEOUT_MS},
  };
  writeLink(context, link);
  return {outcome: 'requested', link};
}

export function requestPairing(
  call: CallContext,
  {serviceUuid}: Pick<PairingToken, 'serviceUuid'>,
): Promise<PairingRequestResult> {
  return runTransaction(call, async context => {
    const user = await requireCaller(context, call.uid);
    const tokenRef = getTokenRef(context, serviceUuid);
    const token = await readDocument(context, tokenRef, storedTokenSchema);
    if (!token || call.nowMs >= token.expiresAt) {
      return {outcome: 'invalidToken'};
    }
    if (token.uid === user.uid) {
      return {outcome: 'ownToken'};
    }
    const peer = await readActiveUser(context, token.uid);
    if (!peer) {
      return {outcome: 'invalidToken'};
    }

    const result = await openPairing(context, user, peer);
    // The owner of the token learns of no other outcome and keeps advertising it.
    if (result.outcome === 'requested') {
      context.transaction.delete(tokenRef);
    }
    return result;
  });
}
