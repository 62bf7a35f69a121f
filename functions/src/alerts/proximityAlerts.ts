import {HttpsError} from 'firebase-functions/v2/https';

import type {PeerRequest} from '../../../domain/backend/callables';
import {MINUTE_MS} from '../../../domain/time/units';
import {requireCaller} from '../account/users';
import {type CallContext, runTransaction} from '../context';
import {readRateLimit} from '../rateLimits';
import {sendPushMessage} from './pushMessages';

const SEARCH_COOLDOWN_MS = 5 * MINUTE_MS;

export function notifyProximitySearch(
  call: CallContext,
  {peerUid}: PeerRequest,
): Promise<void> {
  return runTransaction(call, async context => {
    const user = await requireCaller(context, call.uid);
    if (!user.friendUids.includes(peerUid)) {
      throw new HttpsError(
        'permission-denied',
        'peerUid is not a friend of the caller',
      );
    }
    const cooldown = await readRateLimit(context, {
      documentPath: `rateLimits/proximitySearch_${user.uid}_${peerUid}`,
      uids: [user.uid, peerUid],
      maxCount: 1,
      windowMs: SEARCH_COOLDOWN_MS,
    });
    if (cooldown.isReached) {
      return;
    }
    cooldown.recordEvent();
    sendPushMessage(context, peerUid, {
      kind: 'proximitySearch',
      senderUid: user.uid,
      expiresAt: call.nowMs + SEARCH_COOLDOWN_MS,
    });
  });
}
