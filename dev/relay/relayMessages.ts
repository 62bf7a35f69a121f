import {z} from 'zod';

import {latLngSchema} from '../../domain/geo/coordinates';

/** A preview that has an account and a festival repeats this for the simulated users. */
const phoneStatusSchema = z.object({
  kind: z.literal('phoneStatus'),
  phoneId: z.string(),
  uid: z.string(),
  friendCode: z.string(),
  festivalId: z.string(),
  festivalProjectId: z.string(),
  position: latLngSchema.nullable(),
});
export type PhoneStatus = z.infer<typeof phoneStatusSchema>;

/** A scanning phone repeats this, and each advertiser responds with an `advertisement`. */
const scanRequestSchema = z.object({
  kind: z.literal('scanRequest'),
  phoneId: z.string(),
  serviceUuids: z.array(z.string()).nullable(),
});
export type ScanRequest = z.infer<typeof scanRequestSchema>;

const userCodeSchema = z.object({
  displayName: z.string(),
  friendCode: z.string(),
});
export type UserCode = z.infer<typeof userCodeSchema>;

export const relayMessageSchema = z.discriminatedUnion('kind', [
  phoneStatusSchema,
  scanRequestSchema,
  z.object({kind: z.literal('advertisement'), serviceUuid: z.string()}),
  z.object({kind: z.literal('distance'), distanceM: z.number().positive()}),
  z.object({kind: z.literal('userCodes'), userCodes: z.array(userCodeSchema)}),
]);
export type RelayMessage = z.infer<typeof relayMessageSchema>;
