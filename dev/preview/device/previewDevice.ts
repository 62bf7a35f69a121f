import type {FestivalPack} from '../../../domain/festival/schemas';
import {SECOND_MS} from '../../../domain/time/units';
import type {
  PermissionKind,
  PermissionStatus,
} from '../../../src/services/deviceServices';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from '../../fakes/fakeDeviceServices';
import {getStartPoint} from '../../fakes/fakeWalking';
import {
  createObservableValue,
  type ObservableValue,
} from '../../fakes/observable';
import type {RelayClient} from '../../relay/relayClient';
import type {ConnectionState} from './connection';
import type {DeviceStorage} from './deviceStorage';
import {connectNetwork} from './network';
import {createPreviewLocation, type PreviewLocation} from './previewLocation';
import {connectRadio, type Radio} from './radio';

/** The fake phone, with the controls that the dev panel and the end-to-end tests use. */
export interface PreviewDevice extends FakeDeviceServices {
  /** Identifies this tab on the relay. */
  phoneId: string;
  connectionState: ObservableValue<ConnectionState>;
  location: PreviewLocation;
  radio: Radio;
  setPermission(kind: PermissionKind, status: PermissionStatus): void;
  /** Moves the phone to the grounds of `pack`, unless that festival was also the previous one. */
  enterFestival(pack: FestivalPack): void;
}

export function createPreviewDevice(
  storage: DeviceStorage,
  relay: RelayClient,
): PreviewDevice {
  const services = createFakeDeviceServices();
  const {battery, bluetooth, foreground, notifications, permissions} = services;
  const phoneId = crypto.randomUUID();
  const connectionState = createObservableValue<ConnectionState>('online');
  const festivalId = createObservableValue<string | null>(null);
  const location = createPreviewLocation();
  const radio = connectRadio(bluetooth, relay, phoneId);

  storage.persistValue('battery', battery);
  storage.persistValue('bluetoothState', bluetooth.state);
  storage.persistValue('connectionState', connectionState);
  storage.persistValue('coordinates', location.coordinates);
  storage.persistValue('festivalId', festivalId);
  storage.persistValue('radioDistanceM', radio.distanceM);
  storage.persistValue('scheduledNotifications', notifications.scheduled);
  for (const [kind, status] of Object.entries(permissions.statuses)) {
    storage.persistValue(`${kind}Permission`, status);
  }
  connectNetwork(connectionState, services.network);
  setInterval(notifications.showDueNotifications, SECOND_MS);

  return {
    ...services,
    storage: storage.appStorage,
    phoneId,
    connectionState,
    location,
    radio,
    setPermission: (kind, status) => {
      permissions.statuses[kind].setValue(status);
      // The app reads permissions when the user returns from the system settings.
      foreground.setValue(true);
    },
    enterFestival: pack => {
      if (pack.festival.id !== festivalId.getValue()) {
        festivalId.setValue(pack.festival.id);
        // A phone reports its position in a task of its own.
        setTimeout(() => location.jumpToPoint(getStartPoint(pack)));
      }
    },
  };
}
