import {getVersion} from 'react-native-device-info';

import type {DeviceServices} from '../deviceServices';
import {createBatteryMonitor} from './batteryMonitor';
import {createBluetoothService} from './bluetoothService';
import {createDisplayService} from './displayService';
import {createForegroundMonitor} from './foregroundMonitor';
import {createHapticsService} from './hapticsService';
import {createKeyValueStorage} from './keyValueStorage';
import {createLinkService} from './linkService';
import {createLocationService} from './locationService';
import {createNetworkMonitor} from './networkMonitor';
import {createNotifeeServices} from './notifee/notifeeServices';
import {createPermissionsService} from './permissions/permissionsService';
import {createShareService} from './shareService';

/** Call once, while the entry module loads: it registers Android's background handlers. */
export function createNativeDeviceServices(): DeviceServices {
  return {
    ...createNotifeeServices(),
    appVersion: getVersion(),
    battery: createBatteryMonitor(),
    bluetooth: createBluetoothService(),
    display: createDisplayService(),
    foreground: createForegroundMonitor(),
    haptics: createHapticsService(),
    links: createLinkService(),
    location: createLocationService(),
    network: createNetworkMonitor(),
    permissions: createPermissionsService(),
    share: createShareService(),
    storage: createKeyValueStorage(),
  };
}
