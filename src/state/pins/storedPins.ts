import {z} from 'zod';

import {latLngSchema} from '../../../domain/geo/coordinates';
import {departureReminderSchema} from '../../../domain/pins/departureReminder';
import {meetPinSchema, pinReplySchema} from '../../../domain/pins/schemas';
import {revisionsSchema} from '../sync/revision';

/** Without the uid, since a pin can be dropped before the first sign-in. */
const ownPinSchema = meetPinSchema.omit({ownerUid: true});
export type OwnPin = z.infer<typeof ownPinSchema>;

const ownReplySchema = revisionsSchema.extend({
  reply: pinReplySchema.omit({uid: true}),
  /** That of the pin. The reply outlives a removal, which the pin's owner can undo. */
  expiresAt: z.number(),
});
export type OwnReply = z.infer<typeof ownReplySchema>;

/** A friend's latest push message, which waits here for the pin that it announces. */
const pinAlertSchema = z.object({
  senderUid: z.string(),
  pinId: z.string(),
  isMoved: z.boolean(),
  createdAt: z.number(),
  expiresAt: z.number(),
  isPending: z.boolean(),
  /** Where the pin was at its last notification. */
  notifiedPoint: latLngSchema.nullable(),
});
export type PinAlert = z.infer<typeof pinAlertSchema>;

export const storedPinsSchema = revisionsSchema.extend({
  ownPin: ownPinSchema.nullable(),
  /** The expiry of the own pin that the server holds; null when it holds none. */
  serverCopyExpiresAt: z.number().nullable(),
  ownReplies: z.array(ownReplySchema),
  friendPins: z.array(meetPinSchema),
  friendReplies: z.array(pinReplySchema),
  alerts: z.array(pinAlertSchema),
  departureReminders: z.array(departureReminderSchema),
});
export type StoredPins = z.infer<typeof storedPinsSchema>;
