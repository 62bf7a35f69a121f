import {getReactNativePersistence} from 'firebase/auth';
import type {ComponentType} from 'react';
import {DevSettings} from 'react-native';

import {App} from '../../src/App';
import {createClock} from '../../src/services/clock';
import {createKeychainStorage} from '../../src/services/native/keychainStorage';
import {createNativeDeviceServices} from '../../src/services/native/nativeDeviceServices';
import type {Services} from '../../src/services/services';
import {selectPack} from '../../src/state/festival/selectors';
import {type AppStore, createStore} from '../../src/state/store';
import {createEmulatorBackend} from '../emulatorBackend';
import {createConsoleCrashReporter} from '../fakes/consoleCrashReporter';
import {
  createSimulatedLocation,
  type SimulatedLocation,
} from './simulatedLocation';

function addPositionMenuItems(
  store: AppStore,
  location: SimulatedLocation,
): void {
  let pressCount = 0;
  DevSettings.addMenuItem('Simulate position: next stage', () => {
    const stages = selectPack(store.getState())?.stages ?? [];
    const points = stages.flatMap(stage => stage.centroid ?? []);
    location.setSimulatedPoint(points[pressCount % points.length] ?? null);
    pressCount += 1;
  });
  DevSettings.addMenuItem('Use real position', () =>
    location.setSimulatedPoint(null),
  );
}

/** The app on the native adapters and the Firebase emulators. */
export function createDebugApp(): ComponentType {
  const deviceServices = createNativeDeviceServices();
  const location = createSimulatedLocation(deviceServices.location);
  const credentialStorage = createKeychainStorage();
  const services: Services = {
    ...deviceServices,
    ...createEmulatorBackend({
      appName: 'debug',
      authPersistence: getReactNativePersistence(credentialStorage),
      credentialStorage,
    }),
    clock: createClock(),
    crashReporter: createConsoleCrashReporter(),
    location,
    OnlineMapView: null,
  };
  const store = createStore(services);
  addPositionMenuItems(store, location);

  return function DebugApp() {
    return <App store={store} services={services} />;
  };
}
