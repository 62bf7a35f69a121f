import {getProximityUuid} from '../../domain/bluetooth/proximityUuid';
import type {PairingToken} from '../../domain/bluetooth/schemas';
import {SECOND_MS} from '../../domain/time/units';
import type {RelayClient} from '../relay/relayClient';
import type {ScanRequest} from '../relay/relayMessages';
import type {PhoneRegistry} from './phoneRegistry';
import {repeatTask} from './repeatTask';
import type {SimulatedUser} from './simulatedUser';

const SCAN_TIMEOUT_MS = 1.5 * SECOND_MS;
/** The distance in each second of an approach. */
const PAIRING_DISTANCES_M = [4, 2, 1, 0.6, 0.1];
const PROXIMITY_DISTANCES_M = [
  25, 22, 18, 15, 12, 9, 7, 5, 4, 3, 2, 1.5, 1, 0.5,
];

interface Scan {
  request: ScanRequest;
  requestedAt: number;
  remainingDistancesM: number[];
  pairingToken: PairingToken | null;
  advertisedUuid: string | undefined;
}

function findScannedUuid(
  users: SimulatedUser[],
  serviceUuids: string[],
): string | undefined {
  return users
    .flatMap(({account, proximityKeys}) =>
      proximityKeys.filter(({uid}) => uid === account.uid),
    )
    .map(({keyHex}) => getProximityUuid(keyHex, Date.now()))
    .find(serviceUuid => serviceUuids.includes(serviceUuid));
}

/** When a preview scans, a simulated user advertises and approaches until the slider is moved. */
export function startBluetooth(
  users: SimulatedUser[],
  phones: PhoneRegistry,
  relay: RelayClient,
): void {
  const scansByPhoneId = new Map<string, Scan>();

  function answerScanRequest(request: ScanRequest): void {
    const scan = scansByPhoneId.get(request.phoneId) ?? {
      remainingDistancesM: [
        ...(request.serviceUuids ? PROXIMITY_DISTANCES_M : PAIRING_DISTANCES_M),
      ],
      pairingToken: null,
      advertisedUuid: undefined,
    };
    scansByPhoneId.set(
      request.phoneId,
      Object.assign(scan, {request, requestedAt: Date.now()}),
    );
    if (scan.advertisedUuid) {
      relay.sendMessage({
        kind: 'advertisement',
        serviceUuid: scan.advertisedUuid,
      });
    }
  }

  /** Prefers a user who is not yet a friend. Two previews that both scan pair with each other. */
  async function getPairingUuid(scan: Scan): Promise<string | undefined> {
    const phone = phones
      .listPhones()
      .find(({phoneId}) => phoneId === scan.request.phoneId);
    const user =
      users.findLast(
        ({account}) => phone && !account.friendUids.includes(phone.uid),
      ) ?? users[0];
    if (!user || scansByPhoneId.size > 1) {
      return undefined;
    }
    if (!scan.pairingToken || scan.pairingToken.expiresAt <= Date.now()) {
      scan.pairingToken = await user.backend.pairing.createToken();
    }
    return scan.pairingToken.serviceUuid;
  }

  async function advanceApproach(scan: Scan): Promise<void> {
    const {serviceUuids} = scan.request;
    scan.advertisedUuid = serviceUuids
      ? findScannedUuid(users, serviceUuids)
      : await getPairingUuid(scan);
    const distanceM = scan.advertisedUuid && scan.remainingDistancesM.shift();
    if (distanceM) {
      relay.sendMessage({kind: 'distance', distanceM});
    }
  }

  relay.subscribe(message => {
    if (message.kind === 'scanRequest') {
      answerScanRequest(message);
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
