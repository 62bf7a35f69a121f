import WebSocket from 'ws';

import {createEmitter} from '../fakes/observable';
import {PREVIEW_URL} from '../preview/server/previewAddress.mts';
import {
  createRelayClient,
  DEFAULT_RELAY_CHANNEL,
  getRelayUrl,
  type RelayClient,
} from '../relay/relayClient';
import type {RelayMessage} from '../relay/relayMessages';

const RECONNECT_DELAY_MS = 3000;

/** Reconnects, because the preview's server restarts when its configuration changes. */
export function connectRelay(): RelayClient {
  const messages = createEmitter<RelayMessage>();
  let client = openClient();

  function openClient(): RelayClient {
    const socket = new WebSocket(
      getRelayUrl(PREVIEW_URL, DEFAULT_RELAY_CHANNEL),
    );
    socket.on('error', error => console.warn(`No preview: ${error.message}`));
    socket.on('close', () =>
      setTimeout(() => (client = openClient()), RECONNECT_DELAY_MS),
    );
    const nextClient = createRelayClient(socket);
    nextClient.subscribe(messages.emitValue);
    return nextClient;
  }

  return {
    sendMessage: message => client.sendMessage(message),
    subscribe: messages.subscribe,
  };
}
