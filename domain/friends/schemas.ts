import {z} from 'zod';

export const friendLinkSchema = z.object({
  id: z.string(),
  users: z.tuple([z.string(), z.string()]),
  displayNames: z.record(z.string(), z.string()),
  requester: z.string(),
  status: z.enum(['pending', 'accepted', 'declined']),
  createdAt: z.number(),
  /** Set while a Tap phones request awaits both confirmations. */
  pairing: z
    .object({confirmedUids: z.array(z.string()), expiresAt: z.number()})
    .nullable(),
  source: z.enum(['code', 'pairing']),
});
export type FriendLink = z.infer<typeof friendLinkSchema>;

export type FriendLimitOutcome = 'ownLimitReached' | 'peerLimitReached';

export type FriendRequestResult =
  | {outcome: 'sent' | 'alreadyPending' | 'alreadyFriends'; link: FriendLink}
  | {
      outcome:
        | 'ownCode'
        | 'unknownCode'
        | 'declined'
        | 'rateLimited'
        | FriendLimitOutcome;
    };

export type AcceptRequestResult = {
  outcome: 'accepted' | 'notFound' | 'expired' | FriendLimitOutcome;
};
