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
