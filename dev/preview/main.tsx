import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';

import {App} from '../../src/App';
import {EMULATOR_PROJECT_ID} from '../emulatorBackend';
import {DEFAULT_RELAY_CHANNEL} from '../relay/relayClient';
import {createPreview, type Preview} from './preview';
import {PreviewControls} from './PreviewControls';
import {installReactNativePolyfills} from './reactNativePolyfills';

declare global {
  interface Window {
    preview: Preview;
  }
}

function renderRoot(id: string, element: ReactElement): void {
  const container = document.createElement('div');
  container.id = id;
  document.body.append(container);
  createRoot(container).render(element);
}

installReactNativePolyfills();

const parameters = new URLSearchParams(location.search);
const testId = parameters.get('test');
const panelElement =
  window.frameElement?.ownerDocument.getElementById('panel') ?? null;
const preview = createPreview({
  deviceName: parameters.get('device') ?? 'default',
  festivalProjectId: parameters.get('festivalProject') ?? EMULATOR_PROJECT_ID,
  relayChannel: testId ?? DEFAULT_RELAY_CHANNEL,
});
window.preview = preview;

if (panelElement || testId) {
  document.documentElement.classList.add('has-insets');
}
renderRoot('app', <App store={preview.store} services={preview.services} />);

if (!testId) {
  // The outer document outlives a relaunch, and still holds the previous panel.
  panelElement?.replaceChildren();
  renderRoot(
    'controls',
    <PreviewControls preview={preview} panelElement={panelElement} />,
  );
}
