import {z} from 'zod';

import {latLngSchema} from '../geo/coordinates';
import {HOUR_MS} from '../time/units';

export const MAX_NOTE_LENGTH = 60;
export const PIN_LIFETIME_MS = 3 * HOUR_MS;

export const meetPinSchema = latLngSchema.extend({
  /** Changes when the pin is replaced, but not when it is edited or moved. */
  id: z.string(),
  ownerUid: z.string(),
  festivalId: z.string(),
  note: z.string().max(MAX_NOTE_LENGTH),
  meetAt: z.number().nullable(),
  createdAt: z.number(),
  expiresAt: z.number(),
});
export type MeetPin = z.infer<typeof meetPinSchema>;

export const pinReplySchema = z.object({
  uid: z.string(),
  pinOwnerUid: z.string(),
  pinId: z.string(),
  /** `hashPin` of the pin as the replier last saw it. */
  pinHash: z.string(),
  status: z.enum(['seen', 'enRoute', 'arrived', 'declined']),
  walkMinutes: z.int().nonnegative().nullable(),
  at: z.number(),
});
export type PinReply = z.infer<typeof pinReplySchema>;
