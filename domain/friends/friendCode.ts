import {z} from 'zod';

export const FRIEND_CODE_LENGTH = 8;
/** Omits 0, O, 1 and I, which are easily confused. */
export const FRIEND_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export function normalizeFriendCode(text: string): string {
  return text.toUpperCase().replace(/[\s\-‐‑–—]/g, '');
}

export const friendCodeSchema = z
  .string()
  .transform(normalizeFriendCode)
  .pipe(
    z
      .string()
      .regex(new RegExp(`^[${FRIEND_CODE_ALPHABET}]{${FRIEND_CODE_LENGTH}}$`)),
  );

/** `friendCode` is normalised. */
export function findCodeFormatError(
  friendCode: string,
): 'wrongLength' | 'wrongCharacter' | null {
  if (friendCode.length !== FRIEND_CODE_LENGTH) {
    return 'wrongLength';
  }
  return friendCodeSchema.safeParse(friendCode).success
    ? null
    : 'wrongCharacter';
}

/** "K7QM 4XWD" */
export function formatFriendCode(friendCode: string): string {
  const groupLength = FRIEND_CODE_LENGTH / 2;
  return `${friendCode.slice(0, groupLength)} ${friendCode.slice(groupLength)}`;
}
