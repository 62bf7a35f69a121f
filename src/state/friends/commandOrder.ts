import type {
  FriendCommand,
  PeerCommand,
} from '../../../domain/friends/friendCommands';

/** The uid or the friend code that `command` is about. */
export function getCommandTarget(command: FriendCommand): string {
  return command.kind === 'request' ? command.friendCode : command.peerUid;
}

export function isRevocation(
  command: FriendCommand,
): command is PeerCommand & {kind: 'remove' | 'decline'} {
  return command.kind === 'remove' || command.kind === 'decline';
}

/**
 * The oldest command about `target`, or null while it must wait. A code waits for every earlier
 * revocation, since only the server knows whose code it is.
 */
export function findSendableCommand(
  commands: readonly FriendCommand[],
  target: string,
): FriendCommand | null {
  const command = commands.find(queued => getCommandTarget(queued) === target);
  if (command?.kind !== 'request') {
    return command ?? null;
  }
  const earlierCommands = commands.slice(0, commands.indexOf(command));
  return earlierCommands.some(isRevocation) ? null : command;
}
