import {randomUUID} from 'node:crypto';

import {getDistanceM} from '../../domain/geo/coordinates';
import {hashPin} from '../../domain/pins/pinHash';
import {isAtPin} from '../../domain/pins/pinReplies';
import {
  PIN_LIFETIME_MS,
  type MeetPin,
  type PinReply,
} from '../../domain/pins/schemas';
import {MINUTE_MS, SECOND_MS} from '../../domain/time/units';
import {startWalk} from './movement';
import {repeatTask} from './repeatTask';
import {incrementRevision, type SimulatedUser} from './simulatedUser';

const MEETING_DELAY_MS = 30 * MINUTE_MS;
const MEETING_TIME_STEP_MS = 15 * MINUTE_MS;

/** Once `user` has a friend, keeps a pin with a future meeting time at a water point. */
export function startDroppingPins(user: SimulatedUser, note: string): void {
  let meeting = {festivalId: '', meetAt: 0};
  repeatTask('dropPin', async () => {
    const {account, backend, pack, position} = user;
    const nowMs = Date.now();
    if (!pack || !position || account.friendUids.length === 0) {
      return;
    }
    const festivalId = pack.festival.id;
    if (meeting.festivalId === festivalId && meeting.meetAt > nowMs) {
      return;
    }
    const {lat, lng} =
      pack.facilities.find(({kind}) => kind === 'water') ?? position;
    const meetAt =
      Math.ceil((nowMs + MEETING_DELAY_MS) / MEETING_TIME_STEP_MS) *
      MEETING_TIME_STEP_MS;
    const pin = {
      id: randomUUID(),
      ownerUid: account.uid,
      festivalId,
      lat,
      lng,
      note,
      meetAt,
      createdAt: nowMs,
      expiresAt: nowMs + PIN_LIFETIME_MS,
    };
    await backend.pins.uploadPin(account, pin, incrementRevision(user));
    meeting = {festivalId, meetAt};
  });
}

function getReplyStatus(
  {persona, position}: SimulatedUser,
  pin: MeetPin,
  previousReply: PinReply | undefined,
): PinReply['status'] {
  if (!previousReply) {
    return 'seen';
  }
  const {status, at} = previousReply;
  if (status === 'seen' && Date.now() >= at + persona.replyDelayMs) {
    return persona.isAcceptingPins ? 'enRoute' : 'declined';
  }
  if (status === 'enRoute' || status === 'arrived') {
    return position && isAtPin(getDistanceM(position, pin))
      ? 'arrived'
      : 'enRoute';
  }
  return status;
}

/** Sees each pin of a friend, replies to it and, after accepting, walks there. */
export function startReplyingToPins(user: SimulatedUser): void {
  const repliesByPinId = new Map<string, PinReply>();

  async function updateReply(pin: MeetPin): Promise<void> {
    const previousReply = repliesByPinId.get(pin.id);
    const status = getReplyStatus(user, pin, previousReply);
    const pinHash = hashPin(pin);
    const isChanged =
      status !== previousReply?.status || pinHash !== previousReply.pinHash;
    // A walk ends elsewhere when the pin has been moved.
    const isStationary = user.remainingPositions.length === 0;
    if (status === 'enRoute' && (isChanged || isStationary)) {
      startWalk(user, pin);
    }
    if (!isChanged) {
      return;
    }
    const walkMs = user.remainingPositions.length * SECOND_MS;
    const reply = {
      uid: user.account.uid,
      pinOwnerUid: pin.ownerUid,
      pinId: pin.id,
      pinHash,
      status,
      walkMinutes: status === 'enRoute' ? Math.ceil(walkMs / MINUTE_MS) : null,
      at: Date.now(),
    };
    const revision = incrementRevision(user);
    await user.backend.pins.uploadReply(user.account, reply, revision);
    repliesByPinId.set(pin.id, reply);
  }

  repeatTask('replyToPins', async () => {
    const activePins = user.friendPins.filter(
      ({festivalId, expiresAt}) =>
        festivalId === user.pack?.festival.id && expiresAt > Date.now(),
    );
    await Promise.all(activePins.map(updateReply));
  });
}
