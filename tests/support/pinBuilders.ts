import {hashPin} from '../../domain/pins/pinHash';
import type {MeetPin, PinReply} from '../../domain/pins/schemas';
import {buildPoint, parseTime} from './festivalBuilders';
import {MINA} from './userBuilders';

/** Mina's pin, a 5 minute walk east of `PATH_POINT`. */
export function buildMeetPin(overrides: Partial<MeetPin> = {}): MeetPin {
  return {
    ...buildPoint(350, -500),
    id: 'mina-pin',
    ownerUid: MINA.uid,
    festivalId: 'harrowfield',
    note: 'Under the big oak',
    meetAt: parseTime('19:30'),
    createdAt: parseTime('19:00'),
    expiresAt: parseTime('22:00'),
    ...overrides,
  };
}

/** By default, Mina has seen `pin`. */
export function buildPinReply(
  pin: MeetPin,
  overrides: Partial<PinReply> = {},
): PinReply {
  return {
    uid: MINA.uid,
    pinOwnerUid: pin.ownerUid,
    pinId: pin.id,
    pinHash: hashPin(pin),
    status: 'seen',
    walkMinutes: null,
    at: parseTime('19:00'),
    ...overrides,
  };
}
