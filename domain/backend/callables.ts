import {z} from 'zod';

import {displayNameSchema, userSchema} from '../account/schemas';
import {friendCodeSchema} from '../friends/friendCode';
import {friendLinkSchema} from '../friends/schemas';
import {badgeSchema, statsSchema, statsTotalsSchema} from '../stats/schemas';

/** The contract of a callable Cloud Function. `name` is its export in functions/src/index.ts. */
export interface Callable<Request, Response> {
  name: string;
  requestSchema: z.ZodType<Request>;
  responseSchema: z.ZodType<Response>;
}

/** The `details` of an `unauthenticated` error for a deleted account, as opposed to a missing token. */
export const ACCOUNT_DELETED_DETAILS = 'accountDeleted';

const MAX_REPORTED_STAGE_COUNT = 500;
const LIMIT_OUTCOMES = ['ownLimitReached', 'peerLimitReached'] as const;

/** Ids become part of a document path, so they must not contain a slash. */
const idSchema = z.string().regex(/^[^/]{1,200}$/);
const emptySchema = z.null();
const peerSchema = z.strictObject({peerUid: idSchema});

export const CALLABLES = {
  createUser: {
    name: 'createUser',
    requestSchema: z.strictObject({displayName: displayNameSchema}),
    responseSchema: z.object({user: userSchema, serverTimeMs: z.number()}),
  },
  deleteAccount: {
    name: 'deleteAccount',
    requestSchema: emptySchema,
    responseSchema: emptySchema,
  },
  regenerateFriendCode: {
    name: 'regenerateFriendCode',
    requestSchema: emptySchema,
    responseSchema: z.string(),
  },
  sendFriendRequest: {
    name: 'sendFriendRequest',
    requestSchema: z.strictObject({friendCode: friendCodeSchema}),
    responseSchema: z.union([
      z.object({
        outcome: z.enum(['sent', 'alreadyPending', 'alreadyFriends']),
        link: friendLinkSchema,
      }),
      z.object({
        outcome: z.enum([
          'ownCode',
          'unknownCode',
          'declined',
          'rateLimited',
          ...LIMIT_OUTCOMES,
        ]),
      }),
    ]),
  },
  acceptFriendRequest: {
    name: 'acceptFriendRequest',
    requestSchema: peerSchema,
    responseSchema: z.object({
      outcome: z.enum(['accepted', 'notFound', 'expired', ...LIMIT_OUTCOMES]),
    }),
  },
  declineFriendRequest: {
    name: 'declineFriendRequest',
    requestSchema: peerSchema,
    responseSchema: emptySchema,
  },
  removeFriendLink: {
    name: 'removeFriendLink',
    requestSchema: peerSchema,
    responseSchema: emptySchema,
  },
  createPairingToken: {
    name: 'createPairingToken',
    requestSchema: emptySchema,
    responseSchema: z.object({serviceUuid: z.guid(), expiresAt: z.number()}),
  },
  requestPairing: {
    name: 'requestPairing',
    requestSchema: z.strictObject({serviceUuid: z.guid()}),
    responseSchema: z.union([
      z.object({
        outcome: z.enum(['requested', 'alreadyFriends']),
        link: friendLinkSchema,
      }),
      z.object({
        outcome: z.enum(['invalidToken', 'ownToken', ...LIMIT_OUTCOMES]),
      }),
    ]),
  },
  confirmPairing: {
    name: 'confirmPairing',
    requestSchema: peerSchema,
    responseSchema: z.object({
      outcome: z.enum(['pending', 'accepted', 'expired', ...LIMIT_OUTCOMES]),
    }),
  },
  cancelPairing: {
    name: 'cancelPairing',
    requestSchema: peerSchema,
    responseSchema: emptySchema,
  },
  notifyProximitySearch: {
    name: 'notifyProximitySearch',
    requestSchema: peerSchema,
    responseSchema: emptySchema,
  },
  reportStats: {
    name: 'reportStats',
    requestSchema: z.strictObject({
      festivalId: idSchema,
      totals: statsTotalsSchema.extend({
        stagesVisited: z.array(idSchema).max(MAX_REPORTED_STAGE_COUNT),
      }),
    }),
    responseSchema: z.object({
      stats: statsSchema,
      badges: z.array(badgeSchema),
    }),
  },
};

export type PeerRequest = z.infer<typeof peerSchema>;
