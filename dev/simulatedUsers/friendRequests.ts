import {hasOpenPairing} from '../../domain/bluetooth/pairingStep';
import {getLinkPeer} from '../../domain/friends/friendLinks';
import {listFriendRequests} from '../../domain/friends/friendRequests';
import type {PhoneRegistry} from './phoneRegistry';
import {repeatTask} from './repeatTask';
import type {SimulatedUser} from './simulatedUser';

async function acceptRequests({
  account,
  backend,
  links,
}: SimulatedUser): Promise<void> {
  const requests = listFriendRequests(links, account.uid, Date.now());
  for (const {peer} of requests.filter(request => request.isIncoming)) {
    await backend.friends.acceptRequest(peer.uid);
  }
}

async function confirmPairings({
  account,
  backend,
  links,
}: SimulatedUser): Promise<void> {
  for (const link of links) {
    const isConfirmed = link.pairing?.confirmedUids.includes(account.uid);
    if (hasOpenPairing(link, Date.now()) && !isConfirmed) {
      await backend.pairing.confirmPairing(getLinkPeer(link, account.uid).uid);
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

  repeatTask('acceptRequests', () => acceptRequests(user));
  repeatTask('confirmPairings', () => confirmPairings(user));
  repeatTask('sendRequests', sendRequests);
}
