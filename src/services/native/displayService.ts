import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import BootSplash from 'react-native-bootsplash';

import type {DisplayService} from '../deviceServices';

export function createDisplayService(): DisplayService {
  return {
    setKeepAwake: isEnabled =>
      isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
    hideSplash: () => BootSplash.hide({fade: true}),
  };
}
