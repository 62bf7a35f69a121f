import {MINUTE_MS, SECOND_MS} from '../../domain/time/units';

export interface Persona {
  displayName: string;
  /** Time from the first status of a phone to the friend request. */
  requestDelayMs: number;
  /** Time from seeing a pin to replying. */
  replyDelayMs: number;
  isAcceptingPins: boolean;
  /** Null for a user who drops no pin. */
  pinNote: string | null;
  /** Walks to the stage of a preview user, which raises an arrival alert. */
  isFollowingPhone: boolean;
  /** Stars every nth set of the largest stages. */
  favouriteStride: number;
  initialStats: {
    stageCount: number;
    distanceM: number;
    mainStageMinutes: number;
  };
}

export const PERSONAS: Persona[] = [
  {
    displayName: 'Mina',
    requestDelayMs: 3 * SECOND_MS,
    replyDelayMs: 4 * SECOND_MS,
    isAcceptingPins: true,
    pinNote: 'By the big flag, bring water',
    isFollowingPhone: true,
    favouriteStride: 4,
    initialStats: {stageCount: 6, distanceM: 8400, mainStageMinutes: 95},
  },
  {
    displayName: 'Jonas',
    requestDelayMs: 10 * SECOND_MS,
    replyDelayMs: 9 * SECOND_MS,
    isAcceptingPins: true,
    pinNote: null,
    isFollowingPhone: false,
    favouriteStride: 6,
    initialStats: {stageCount: 4, distanceM: 12_300, mainStageMinutes: 40},
  },
  {
    displayName: 'Priya',
    // The delay leaves one user to add by code or with Tap phones.
    requestDelayMs: 10 * MINUTE_MS,
    replyDelayMs: 14 * SECOND_MS,
    isAcceptingPins: false,
    pinNote: null,
    isFollowingPhone: false,
    favouriteStride: 5,
    initialStats: {stageCount: 3, distanceM: 5100, mainStageMinutes: 205},
  },
];
