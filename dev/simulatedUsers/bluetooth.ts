import {getProximityUuid} from '../../domain/bluetooth/proximityUuid';
import {SECOND_MS} from '../../domain/time/units';
import type {RelayClient} from '../relay/relayClient';
import type {ScanRequest} from '../relay/relayMessages';
import type {PhoneRegistry} from './phoneRegistry';
import {repeatTask} from './repeatTask';
import type {SimulatedUser} from './simulatedUser';

/** Longer than the one second to which a hidden tab's timers are throttled. */
const SCAN_TIMEOUT_MS = 1.5 * SECOND_MS;
/** The distance in each second of an approach. */
const PAIRING_DISTANCES_M = [4, 2, 1, 0.6, 0.1];
const PROXIMITY_DISTANCES_M = [25, 20, 16, 12, 9, 7, 5, 4, 3, 2, 1.5, 1, 0.5];

interface Scan {
  request: ScanRequest;
  requestedAt: number;
  remainingDistancesM: number[];
  advertisedUuid?: string;
}

function createScan(request: ScanRequest): Scan {
  const distancesM = request.serviceUuids
    ? PROXIMITY_DISTANCES_M
    : PAIRING_DISTANCES_M;
  return {
    request,
    requestedAt: Date.now(),
    remainingDistancesM: [...distancesM],
  };
}

function listOwnProximityUuids({
  account,
  proximityKeys,
}: SimulatedUser): string[] {
  return proximityKeys
    .filter(({uid}) => uid === account.uid)
    .map(({keyHex}) => getProximityUuid(keyHex, Date.now()));
}

async function getPairingUuid(user: SimulatedUser): Promise<string> {
  if (!user.pairingToken || user.pairingToken.expiresAt <= Date.now()) {
    user.pairingToken = await user.backend.pairing.createToken();
  }
  return user.pairingToken.serviceUuid;
}

/** When a preview scans, a simulated user advertises and approaches until the slider is moved. */
export function startBluetooth(
  users: SimulatedUser[],
  phones: PhoneRegistry,
  relay: RelayClient,
): void {
  const scansByPhoneId = new Map<string, Scan>();

  function handleScanRequest(request: ScanRequest): void {
    const scan = scansByPhoneId.get(request.phoneId) ?? createScan(request);
    scan.request = request;
    scan.requestedAt = Date.now();
    scansByPhoneId.set(request.phoneId, scan);
    if (scan.advertisedUuid) {
      relay.sendMessage({
        kind: 'advertisement',
        serviceUuid: scan.advertisedUuid,
      });
    }
  }

  /** Prefers a user who is not yet a friend. Two previews that both scan pair with each other. */
  function findPairingUser(phoneId: string): SimulatedUser | undefined {
    const uid = phones
      .listPhones()
      .find(phone => phone.phoneId === phoneId)?.uid;
    if (!uid || scansByPhoneId.size > 1) {
      return undefined;
    }
    return (
      users.findLast(({account}) => !account.friendUids.includes(uid)) ??
      users[0]
    );
  }

  async function getAdvertisedUuid({
    phoneId,
    serviceUuids,
  }: ScanRequest): Promise<string | undefined> {
    if (serviceUuids) {
      return users
        .flatMap(listOwnProximityUuids)
        .find(uuid => serviceUuids.includes(uuid));
    }
    const user = findPairingUser(phoneId);
    return user && getPairingUuid(user);
  }

  async function advanceApproach(scan: Scan): Promise<void> {
    scan.advertisedUuid = await getAdvertisedUuid(scan.request);
    if (!scan.advertisedUuid) {
      return;
    }
    const distanceM = scan.remainingDistancesM.shift();
    if (distanceM !== undefined) {
      relay.sendMessage({kind: 'distance', distanceM});
    }
  }

  relay.subscribe(message => {
    if (message.kind === 'scanRequest') {
      handleScanRequest(message);
    } else if (message.kind === 'distance') {
      scansByPhoneId.forEach(scan => (scan.remainingDistancesM = []));
    }
  });
  repeatTask('approachPhones', async () => {
    for (const [phoneId, scan] of scansByPhoneId) {
      if (Date.now() - scan.requestedAt > SCAN_TIMEOUT_MS) {
        scansByPhoneId.delete(phoneId);
      } else {
        await advanceApproach(scan);
      }
    }
  });
}
