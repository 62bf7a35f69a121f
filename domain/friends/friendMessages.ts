import {FRIEND_CODE_LENGTH} from './friendCode';
import type {CodeError} from './friendCommands';
import {MAX_FRIEND_COUNT} from './friendLinks';
import type {AcceptRequestResult} from './schemas';

export const FRIEND_LIMIT_MESSAGES = {
  ownLimitReached: `You have ${MAX_FRIEND_COUNT} friends. Remove one to add another.`,
  peerLimitReached: `They already have ${MAX_FRIEND_COUNT} friends.`,
};

export const CODE_ERROR_MESSAGES: Record<CodeError, string> = {
  ...FRIEND_LIMIT_MESSAGES,
  wrongLength: `A code has ${FRIEND_CODE_LENGTH} letters and numbers.`,
  wrongCharacter: 'Codes use letters and numbers, but never 0, O, 1 or I.',
  ownCode: "That's you",
  unknownCode: 'Nobody has that code. Check it again.',
  declined: 'They declined your last request. They can still add you.',
  rateLimited: 'Too many wrong codes. Try again in 10 minutes.',
};

export const ACCEPT_ERROR_MESSAGES: Record<
  Exclude<AcceptRequestResult['outcome'], 'accepted'>,
  string
> = {
  ...FRIEND_LIMIT_MESSAGES,
  notFound: 'That request was cancelled.',
  expired: 'That request has expired. Add them with their code.',
};
