import {Linking} from 'react-native';

import type {LinkService} from '../deviceServices';
import {createBufferedEmitter} from './bufferedEmitter';

export function createLinkService(): LinkService {
  const incomingUrls = createBufferedEmitter<string>();
  Linking.addEventListener('url', ({url}) => incomingUrls.emitValue(url));
  Linking.getInitialURL().then(launchUrl => {
    if (launchUrl) {
      incomingUrls.emitValue(launchUrl);
    }
  });
  return {
    openUrl: url => Linking.openURL(url),
    onIncomingUrl: incomingUrls.subscribe,
  };
}
