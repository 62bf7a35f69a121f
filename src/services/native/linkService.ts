import {Linking} from 'react-native';

import type {LinkService} from '../deviceServices';
import {createBufferedEmitter} from './bufferedEmitter';

export function createLinkService(): LinkService {
  const incomingUrls = createBufferedEmitter<string>();
  let lastEventUrl: string | null = null;
  Linking.addEventListener('url', ({url}) => {
    lastEventUrl = url;
    incomingUrls.emitValue(url);
  });
  // When Android starts the app with no UI, this waits for an activity, whose URL is also an event.
  Linking.getInitialURL().then(launchUrl => {
    if (launchUrl && launchUrl !== lastEventUrl) {
      incomingUrls.emitValue(launchUrl);
    }
  });
  return {
    openUrl: url => Linking.openURL(url),
    onIncomingUrl: incomingUrls.subscribe,
  };
}
