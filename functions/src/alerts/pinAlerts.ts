import {createHash} from 'node:crypto';

import {z} from 'zod';

import {type MeetPin, meetPinSchema} from '../../../domain/pins/schemas';
import {readActiveUser} from '../account/users';
import {
  type DocumentChange,
  runTransaction,
  type ServerContext,
  type TransactionContext,
} from '../context';
import {readDocument} from '../documents';
import {sendPushMessage} from './pushMessages';

const lastAlertSchema = z.object({
  pinId: z.string(),
  placementHash: z.string(),
});

/** A hash, so that no coordinates remain after the pin is removed. */
function hashPlacement({id, lat, lng}: MeetPin): string {
  return createHash('sha256').update(`${id},${lat},${lng}`).digest('hex');
}

/**
 * Compares the stored pin with the last alert, not with the event, so that a duplicated or
 * reordered event, or a removal that is undone, alerts nobody twice.
 */
async function alertFriends(
  context: TransactionContext,
  ownerUid: string,
): Promise<void> {
  const {firestore, transaction, nowMs} = context;
  const lastAlertRef = firestore.collection('pinAlerts').doc(ownerUid);
  const [owner, pinSnapshot, lastAlert] = await Promise.all([
    readActiveUser(context, ownerUid),
    transaction.get(firestore.collection('pins').doc(ownerUid)),
    readDocument(context, lastAlertRef, lastAlertSchema),
  ]);
  const pin = meetPinSchema.safeParse(pinSnapshot.data()).data;
  if (!owner || !pin || nowMs >= pin.expiresAt) {
    return;
  }
  const placementHash = hashPlacement(pin);
  if (placementHash === lastAlert?.placementHash) {
    return;
  }

  transaction.set(lastAlertRef, {
    uid: ownerUid,
    pinId: pin.id,
    placementHash,
    expiresAt: pin.expiresAt,
  });
  for (const friendUid of owner.friendUids) {
    sendPushMessage(context, friendUid, {
      kind: 'pin',
      senderUid: ownerUid,
      festivalId: pin.festivalId,
      pinId: pin.id,
      isMoved: pin.id === lastAlert?.pinId,
      expiresAt: pin.expiresAt,
    });
  }
}

export async function sendPinAlerts(
  server: ServerContext,
  change: DocumentChange,
): Promise<void> {
  // A tombstone does not match the schema.
  const before = meetPinSchema.safeParse(change.before).data;
  const after = meetPinSchema.safeParse(change.after).data;
  if (!after || (before && hashPlacement(before) === hashPlacement(after))) {
    return;
  }
  await runTransaction(server, context =>
    alertFriends(context, after.ownerUid),
  );
}
