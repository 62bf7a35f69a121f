import {z} from 'zod';

const codeCommandSchema = z.object({
  kind: z.literal('request'),
  friendCode: z.string(),
});

/** `remove` ends a friendship or cancels an own request. */
const peerCommandSchema = z.object({
  kind: z.enum(['accept', 'decline', 'remove']),
  peerUid: z.string(),
});
export type PeerCommand = z.infer<typeof peerCommandSchema>;

/** A change to the friend list, which only the server can make. */
export const friendCommandSchema = z.union([
  codeCommandSchema,
  peerCommandSchema,
]);
export type FriendCommand = z.infer<typeof friendCommandSchema>;

/** The uid or the friend code that `command` is about. */
export function getCommandTarget(command: FriendCommand): string {
  return command.kind === 'request' ? command.friendCode : command.peerUid;
}

/** Equal commands have the same key. */
export function getCommandKey(command: FriendCommand): string {
  return `${command.kind}/${getCommandTarget(command)}`;
}

export const codeErrorSchema = z.enum([
  'wrongLength',
  'wrongCharacter',
  'ownCode',
  'unknownCode',
  'declined',
  'rateLimited',
  'ownLimitReached',
  'peerLimitReached',
]);
export type CodeError = z.infer<typeof codeErrorSchema>;
