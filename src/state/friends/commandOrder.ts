import {
  type FriendCommand,
  getCommandTarget,
  type PeerCommand,
} from '../../../domain/friends/friendCommands';
import {MAX_FRIEND_COUNT} from '../../../domain/friends/friendLinks';

export function isRevocation(
  command: FriendCommand,
): command is PeerCommand & {kind: 'remove' | 'decline'} {
  return command.kind === 'remove' || command.kind === 'decline';
}

/** The oldest command about `target`, or null while it must wait for an earlier revocation. */
export function findSendableCommand(
  commands: readonly FriendCommand[],
  target: string,
  serverFriendCount: number,
): FriendCommand | null {
  const command = commands.find(queued => getCommandTarget(queued) === target);
  if (!command) {
    return null;
  }
  const earlierCommands = commands.slice(0, commands.indexOf(command));
  if (isRevocation(command) || !earlierCommands.some(isRevocation)) {
    return command;
  }
  if (command.kind === 'request') {
    // Only the server knows whose code it is, so it may be that of the revoked user.
    return null;
  }
  // Above the limit, the server rejects an accept that arrives before the removal.
  const acceptCount = commands.filter(({kind}) => kind === 'accept').length;
  return serverFriendCount + acceptCount > MAX_FRIEND_COUNT ? null : command;
}
