import {getFixFreshness} from '../../../domain/location/fixFreshness';
import {
  type LocationFix,
  locationFixSchema,
} from '../../../domain/location/schemas';
import {MINUTE_MS} from '../../../domain/time/units';
import {readActiveUser} from '../account/users';
import {
  type DocumentChange,
  runTransaction,
  type ServerContext,
  type TransactionContext,
} from '../context';
import {readRateLimit} from '../rateLimits';
import {sendPushMessage} from './pushMessages';

const ARRIVAL_COOLDOWN_MS = 30 * MINUTE_MS;
const ARRIVAL_MESSAGE_LIFETIME_MS = 10 * MINUTE_MS;

/** The first fix of a user inside a stage. */
type Arrival = LocationFix & {stageId: string};

function isAtSameStage(first: LocationFix, second: LocationFix): boolean {
  return (
    first.festivalId === second.festivalId && first.stageId === second.stageId
  );
}

function findArrival(change: DocumentChange): Arrival | null {
  const before = locationFixSchema.safeParse(change.before).data;
  const after = locationFixSchema.safeParse(change.after).data;
  if (!after?.stageId || (before && isAtSameStage(before, after))) {
    return null;
  }
  return {...after, stageId: after.stageId};
}

async function listFriendUidsAtStage(
  {firestore, nowMs}: ServerContext,
  arrival: Arrival,
): Promise<string[]> {
  const {docs} = await firestore
    .collection('fixes')
    .where('readerUids', 'array-contains', arrival.uid)
    .get();
  return docs
    .flatMap(
      document => locationFixSchema.safeParse(document.data()).data ?? [],
    )
    .filter(
      fix =>
        isAtSameStage(fix, arrival) && getFixFreshness(fix, nowMs) === 'fresh',
    )
    .map(fix => fix.uid);
}

/** False for a late event of a user who has since left the stage or stopped sharing. */
async function isStillAtStage(
  {firestore}: ServerContext,
  arrival: Arrival,
): Promise<boolean> {
  const snapshot = await firestore.collection('fixes').doc(arrival.uid).get();
  const storedFix = locationFixSchema.safeParse(snapshot.data()).data;
  return storedFix !== undefined && isAtSameStage(storedFix, arrival);
}

async function alertFriend(
  context: TransactionContext,
  {uid, festivalId, stageId, at}: Arrival,
  friendUid: string,
): Promise<void> {
  const user = await readActiveUser(context, uid);
  const cooldown = await readRateLimit(context, {
    documentPath: `arrivalCooldowns/${friendUid}_${uid}_${festivalId}_${stageId}`,
    uids: [friendUid, uid],
    maxCount: 1,
    windowMs: ARRIVAL_COOLDOWN_MS,
  });
  if (cooldown.isReached || !user?.friendUids.includes(friendUid)) {
    return;
  }
  cooldown.recordEvent();
  sendPushMessage(context, friendUid, {
    kind: 'arrival',
    senderUid: uid,
    festivalId,
    stageId,
    expiresAt: Math.min(at, context.nowMs) + ARRIVAL_MESSAGE_LIFETIME_MS,
  });
}

/** Runs for every fix, so it reads nothing unless the stage changed. */
export async function sendArrivalAlerts(
  server: ServerContext,
  change: DocumentChange,
): Promise<void> {
  const arrival = findArrival(change);
  if (!arrival || getFixFreshness(arrival, server.nowMs) !== 'fresh') {
    return;
  }
  const friendUids = await listFriendUidsAtStage(server, arrival);
  if (friendUids.length === 0 || !(await isStillAtStage(server, arrival))) {
    return;
  }
  await Promise.all(
    friendUids.map(friendUid =>
      runTransaction(server, context =>
        alertFriend(context, arrival, friendUid),
      ),
    ),
  );
}
