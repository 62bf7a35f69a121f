import {z} from 'zod';

import {latLngSchema} from '../../domain/geo/coordinates';

const mapTargetSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('stage'), stageId: z.string()}),
  z.object({kind: z.literal('pin'), ownerUid: z.string()}),
  z.object({kind: z.literal('ownPin')}),
  z.object({kind: z.literal('friend'), uid: z.string()}),
  z.object({
    kind: z.literal('sharedPoint'),
    point: latLngSchema,
    note: z.string(),
    meetAt: z.number().nullable(),
  }),
]);
export type MapTarget = z.infer<typeof mapTargetSchema>;

/** The destination of a notification, a link or a toast action. */
export const navigationTargetSchema = z.discriminatedUnion('screen', [
  z.object({screen: z.literal('SetDetails'), setId: z.string()}),
  z.object({screen: z.literal('LineupChanges')}),
  z.object({screen: z.literal('Map'), selection: mapTargetSchema.nullable()}),
  z.object({screen: z.literal('Friends')}),
  z.object({screen: z.literal('Proximity'), friendUid: z.string()}),
  z.object({screen: z.literal('Badges')}),
]);
export type NavigationTarget = z.infer<typeof navigationTargetSchema>;
