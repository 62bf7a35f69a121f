import type {RelayClient} from '../relay/relayClient';
import type {PhoneStatus} from '../relay/relayMessages';

interface RegisteredPhone extends PhoneStatus {
  /** When this page load first reported its account at its current festival. */
  joinedAt: number;
}

export interface PhoneRegistry {
  /** One phone per account, with the one that joined last first. */
  listPhones(): RegisteredPhone[];
}

export function createPhoneRegistry(relay: RelayClient): PhoneRegistry {
  const phonesByUid = new Map<string, RegisteredPhone>();
  relay.subscribe(message => {
    if (message.kind !== 'phoneStatus') {
      return;
    }
    const previous = phonesByUid.get(message.uid);
    const isSameSession =
      previous?.phoneId === message.phoneId &&
      previous.festivalId === message.festivalId;
    const joinedAt = isSameSession ? previous.joinedAt : Date.now();
    phonesByUid.set(message.uid, {...message, joinedAt});
  });
  return {
    listPhones: () =>
      [...phonesByUid.values()].sort(
        (first, second) => second.joinedAt - first.joinedAt,
      ),
  };
}
