import {MINUTE_MS} from '../time/units';
import type {Position} from './schemas';

const FIX_STALE_MS = 10 * MINUTE_MS;
export const FIX_EXPIRY_MS = 60 * MINUTE_MS;

export type FixFreshness = 'fresh' | 'stale' | 'expired';

export function getFixFreshness(
  {at}: Pick<Position, 'at'>,
  nowMs: number,
): FixFreshness {
  if (nowMs - at <= FIX_STALE_MS) {
    return 'fresh';
  }
  return nowMs - at <= FIX_EXPIRY_MS ? 'stale' : 'expired';
}
