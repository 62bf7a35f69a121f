import {CALLABLES} from '../../../domain/backend/callables';
import type {PairingService, ProximityService} from '../backendServices';
import type {AdapterContext} from './adapterContext';

export function createPairingService({
  callFunction,
}: AdapterContext): PairingService {
  return {
    createToken: () => callFunction(CALLABLES.createPairingToken, null),
    requestPairing: serviceUuid =>
      callFunction(CALLABLES.requestPairing, {serviceUuid}),
    confirmPairing: peerUid =>
      callFunction(CALLABLES.confirmPairing, {peerUid}),
    async cancelPairing(peerUid) {
      await callFunction(CALLABLES.cancelPairing, {peerUid});
    },
  };
}

export function createProximityService({
  streams,
  callFunction,
}: AdapterContext): ProximityService {
  return {
    watchKeys: streams.watchKeys,
    async notifyFriend(friendUid) {
      await callFunction(CALLABLES.notifyProximitySearch, {peerUid: friendUid});
    },
  };
}
