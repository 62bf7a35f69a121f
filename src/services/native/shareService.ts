import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

import type {ShareService} from '../deviceServices';

export function createShareService(): ShareService {
  return {
    shareText: async text => {
      await Share.open({message: text, failOnCancel: false});
    },
    copyText: text => Clipboard.setString(text),
  };
}
