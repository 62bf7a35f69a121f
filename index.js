// Hermes has no `crypto.getRandomValues`, so this polyfill loads before anything that uses it.
import 'react-native-get-random-values';

import {FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID} from '@env';
import {getReactNativePersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {createClock} from './src/services/clock';
import {createFirebaseServices} from './src/services/firebase/firebaseServices';
import {startCrashReporting} from './src/services/native/crashlytics/crashReporting';
import {createKeychainStorage} from './src/services/native/keychainStorage';
import {createNativeDeviceServices} from './src/services/native/nativeDeviceServices';
import {parseReleaseConfig} from './src/services/native/releaseConfig';
import {createYandexMapView} from './src/services/native/yandexMap/yandexMapView';
import {createStore} from './src/state/store';

// Precedes crash reporting, which would redact the message that names an invalid variable.
const {firebaseOptions, yandexApiKey} = parseReleaseConfig({
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  // Also inlined from .env but, unlike an import from `@env`, optional.
  YANDEX_MAPKIT_API_KEY: process.env.YANDEX_MAPKIT_API_KEY,
});
const crashReporter = startCrashReporting();

const credentialStorage = createKeychainStorage();
const services = {
  ...createNativeDeviceServices(),
  ...createFirebaseServices({
    firebaseOptions,
    authPersistence: getReactNativePersistence(credentialStorage),
    credentialStorage,
  }),
  clock: createClock(),
  crashReporter,
  OnlineMapView: yandexApiKey ? createYandexMapView(yandexApiKey) : null,
};
const store = createStore(services);

function Root() {
  return <App store={store} services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
