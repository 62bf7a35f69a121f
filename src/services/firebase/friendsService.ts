import {CALLABLES} from '../../../domain/backend/callables';
import type {FriendsService} from '../backendServices';
import type {AdapterContext} from './adapterContext';

export function createFriendsService({
  streams,
  callFunction,
}: AdapterContext): FriendsService {
  return {
    sendRequest: friendCode =>
      callFunction(CALLABLES.sendFriendRequest, {friendCode}),
    acceptRequest: peerUid =>
      callFunction(CALLABLES.acceptFriendRequest, {peerUid}),
    async declineRequest(peerUid) {
      await callFunction(CALLABLES.declineFriendRequest, {peerUid});
    },
    async removeLink(peerUid) {
      await callFunction(CALLABLES.removeFriendLink, {peerUid});
    },
    regenerateCode: () => callFunction(CALLABLES.regenerateFriendCode, null),
    watchLinks: streams.watchLinks,
  };
}
