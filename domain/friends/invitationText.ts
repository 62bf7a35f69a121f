import {formatFriendCode} from './friendCode';

const INVITATION_PREFIX =
  'Add me on Pennant, so we can find each other at the festival. My code is ';

export function formatInvitation(friendCode: string): string {
  return INVITATION_PREFIX + formatFriendCode(friendCode);
}

/** Messaging apps copy a whole message, so a pasted invitation is reduced to its code. */
export function stripInvitation(text: string): string {
  return text.replace(INVITATION_PREFIX, '');
}
