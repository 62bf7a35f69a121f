import {getLinkPeer} from '../../domain/friends/friendLinks';
import type {PhoneRegistry} from './phoneRegistry';
import {repeatTask} from './repeatTask';
import type {SimulatedUser} from './simulatedUser';

async function answerRequests(user: SimulatedUser): Promise<void> {
  const {uid} = user.account;
  for (const link of user.links.filter(({status}) => status !== 'accepted')) {
    const peerUid = getLinkPeer(link, uid).uid;
    if (link.pairing && link.pairing.expiresAt > Date.now()) {
      if (!link.pairing.confirmedUids.includes(uid)) {
        await user.backend.pairing.confirmPairing(peerUid);
      }
    } else if (
      link.status === 'pending' &&
      link.source === 'code' &&
      link.requester === peerUid
    ) {
      await user.backend.friends.acceptRequest(peerUid);
    }
  }
}

/** Accepts every request and pairing, and sends one request to each user who never had a link. */
export function startFriendRequests(
  user: SimulatedUser,
  phones: PhoneRegistry,
): void {
  const contactedUids = new Set<string>();

  async function sendRequests(): Promise<void> {
    user.links
      .flatMap(({users}) => users)
      .forEach(uid => contactedUids.add(uid));
    for (const {uid, friendCode, joinedAt} of phones.listPhones()) {
      const isDue = Date.now() >= joinedAt + user.persona.requestDelayMs;
      if (isDue && !contactedUids.has(uid)) {
        await user.backend.friends.sendRequest(friendCode);
        contactedUids.add(uid);
      }
    }
  }

  repeatTask('answerRequests', () => answerRequests(user));
  repeatTask('sendRequests', sendRequests);
}
