// Hermes has no `crypto.getRandomValues`, so this polyfill loads before anything that uses it.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {name as appName} from '../app.json';
import {createDebugApp} from './phone/debugApp';

const DebugApp = createDebugApp();
AppRegistry.registerComponent(appName, () => DebugApp);
