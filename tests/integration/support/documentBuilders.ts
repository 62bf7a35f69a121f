import type {FavouriteList} from '../../../domain/favourites/schemas';
import type {LocationFix} from '../../../domain/location/schemas';
import type {MeetPin, PinReply} from '../../../domain/pins/schemas';
import {HOUR_MS} from '../../../domain/time/units';

export function buildFixOf(uid: string, at: number): LocationFix {
  return {
    uid,
    festivalId: 'harrowfield',
    lat: 52,
    lng: -2,
    accuracyM: 8,
    at,
    stageId: null,
  };
}

export function buildPinOf(ownerUid: string, createdAt: number): MeetPin {
  return {
    id: 'pin-1',
    ownerUid,
    festivalId: 'harrowfield',
    lat: 52,
    lng: -2,
    note: 'By the flag',
    meetAt: null,
    createdAt,
    expiresAt: createdAt + 3 * HOUR_MS,
  };
}

export function buildReplyOf(
  uid: string,
  pinOwnerUid: string,
  at: number,
): PinReply {
  return {
    uid,
    pinOwnerUid,
    pinId: 'pin-1',
    status: 'enRoute',
    walkMinutes: 6,
    pinHash: '0123456789abcdef',
    at,
  };
}

export function buildFavouritesOf(uid: string): FavouriteList {
  return {
    uid,
    festivalId: 'harrowfield',
    addedAtBySetId: {'odd-hours-set': 1000},
    isShared: true,
    revision: 5,
  };
}

/** One document of `uid` in every collection that carries `readerUids`, by path. */
export function buildSharedDocuments(
  uid: string,
  readerUids: string[],
  nowMs: number,
) {
  const [pinOwnerUid] = readerUids;
  const festivalFields = {uid, festivalId: 'harrowfield', readerUids};
  return {
    [`fixes/${uid}`]: {...buildFixOf(uid, nowMs), readerUids},
    [`pins/${uid}`]: {
      ...buildPinOf(uid, nowMs),
      isDeleted: false,
      readerUids,
      revision: 5,
    },
    [`pinReplies/${uid}_${pinOwnerUid}`]: {
      ...buildReplyOf(uid, pinOwnerUid, nowMs),
      readerUids,
      revision: 5,
    },
    [`favourites/${uid}_harrowfield`]: {...buildFavouritesOf(uid), readerUids},
    [`stats/${uid}_harrowfield`]: {
      ...festivalFields,
      stagesVisited: [],
      distanceM: 10_000,
      mainStageMinutes: 0,
      updatedAt: nowMs,
    },
    [`badges/${uid}_harrowfield_marathon`]: {
      ...festivalFields,
      kind: 'marathon',
      awardedAt: nowMs,
    },
    [`proximityKeys/${uid}`]: {uid, keyHex: 'a'.repeat(64), readerUids},
  };
}
