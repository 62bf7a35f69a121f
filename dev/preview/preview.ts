import {browserLocalPersistence} from 'firebase/auth';

import type {User} from '../../domain/account/schemas';
import type {FestivalPack} from '../../domain/festival/schemas';
import {createClock} from '../../src/services/clock';
import type {Services} from '../../src/services/services';
import {selectSessionUid, selectUser} from '../../src/state/account/selectors';
import {selectPack} from '../../src/state/festival/selectors';
import {createStore, type AppStore} from '../../src/state/store';
import {createEmulatorBackend} from '../emulatorBackend';
import {createConsoleCrashReporter} from '../fakes/consoleCrashReporter';
import {createObservableValue, type ObservableValue} from '../fakes/observable';
import {
  createRelayClient,
  getRelayUrl,
  type RelayClient,
} from '../relay/relayClient';
import type {UserCode} from '../relay/relayMessages';
import {createDeviceStorage} from './device/deviceStorage';
import {createPreviewDevice, type PreviewDevice} from './device/previewDevice';

const STATUS_INTERVAL_MS = 1000;

interface PreviewOptions {
  deviceName: string;
  festivalProjectId: string;
  relayChannel: string;
}

/** The running app and its fake phone, for the dev panel and the end-to-end tests. */
export interface Preview extends PreviewOptions {
  device: PreviewDevice;
  services: Services;
  store: AppStore;
  simulatedUserCodes: ObservableValue<UserCode[]>;
  /** Null until the session has started. */
  getAccount(): User | null;
  getPack(): FestivalPack | null;
  resetDevice(): Promise<void>;
  /** The emulator keeps the live queries of a closed page, and each one slows every later write. */
  closeBackend(): Promise<void>;
}

function sendPhoneStatus(preview: Preview, relay: RelayClient): void {
  const account = preview.getAccount();
  const pack = preview.getPack();
  if (account && pack) {
    relay.sendMessage({
      kind: 'phoneStatus',
      phoneId: preview.device.phoneId,
      uid: account.uid,
      friendCode: account.friendCode,
      festivalId: pack.festival.id,
      festivalProjectId: preview.festivalProjectId,
      position: preview.device.location.coordinates.getValue(),
    });
  }
}

export function createPreview(options: PreviewOptions): Preview {
  const storage = createDeviceStorage(options.deviceName);
  const relayUrl = getRelayUrl(location.href, options.relayChannel);
  const relay = createRelayClient(new WebSocket(relayUrl));
  const device = createPreviewDevice(storage, relay);
  const backend = createEmulatorBackend({
    appName: storage.namespace,
    authPersistence: browserLocalPersistence,
    credentialStorage: storage.credentialStorage,
    festivalProjectId: options.festivalProjectId,
  });
  const services: Services = {
    ...device,
    ...backend,
    clock: createClock(),
    crashReporter: createConsoleCrashReporter(),
    OnlineMapView: null,
  };
  const store = createStore(services);
  const preview: Preview = {
    ...options,
    device,
    services,
    store,
    simulatedUserCodes: createObservableValue<UserCode[]>([]),
    getAccount: () =>
      selectSessionUid(store.getState()) ? selectUser(store.getState()) : null,
    getPack: () => selectPack(store.getState()),
    closeBackend: () => {
      store.stopListeners();
      device.connectionState.setValue('online');
      return backend.dispose();
    },
    resetDevice: async () => {
      store.stopListeners();
      await storage.eraseAll();
      location.reload();
    },
  };

  store.subscribe(() => {
    const pack = preview.getPack();
    if (pack) {
      device.enterFestival(pack);
    }
  });
  relay.subscribe(message => {
    if (message.kind === 'userCodes') {
      preview.simulatedUserCodes.setValue(message.userCodes);
    }
  });
  setInterval(() => sendPhoneStatus(preview, relay), STATUS_INTERVAL_MS);
  return preview;
}
