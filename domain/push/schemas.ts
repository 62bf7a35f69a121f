import {z} from 'zod';

const envelopeSchema = z.object({
  id: z.string(),
  senderUid: z.string(),
  createdAt: z.number(),
  expiresAt: z.number(),
});

/** A message holds ids and an expiry, never names or coordinates. */
export const pushMessageSchema = z.discriminatedUnion('kind', [
  envelopeSchema.extend({kind: z.literal('friendRequest')}),
  envelopeSchema.extend({kind: z.literal('friendAccepted')}),
  envelopeSchema.extend({
    kind: z.literal('pin'),
    festivalId: z.string(),
    pinId: z.string(),
    isMoved: z.boolean(),
  }),
  envelopeSchema.extend({
    kind: z.literal('arrival'),
    festivalId: z.string(),
    stageId: z.string(),
  }),
  envelopeSchema.extend({kind: z.literal('proximitySearch')}),
]);
export type PushMessage = z.infer<typeof pushMessageSchema>;
