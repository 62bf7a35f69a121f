import type {Listener, Unsubscribe} from '../../src/services/subscription';
import {createEmitter} from '../fakes/observable';
import {relayMessageSchema, type RelayMessage} from './relayMessages';

/** The channel of the simulated users. Each end-to-end test uses a channel of its own. */
export const DEFAULT_RELAY_CHANNEL = 'development';

export interface RelayClient {
  /** Drops `message` unless the socket is open. */
  sendMessage(message: RelayMessage): void;
  subscribe(listener: Listener<RelayMessage>): Unsubscribe;
}

/** The members that the browser's `WebSocket` and that of `ws` have in common. */
interface RelaySocket {
  readonly OPEN: number;
  readonly readyState: number;
  send(data: string): void;
  addEventListener(type: 'message', listener: Listener<{data: unknown}>): void;
}

export function getRelayUrl(previewUrl: string, channel: string): string {
  return `ws://${new URL(previewUrl).host}/relay/${channel}`;
}

export function createRelayClient(socket: RelaySocket): RelayClient {
  const messages = createEmitter<RelayMessage>();
  socket.addEventListener('message', ({data}) =>
    messages.emitValue(relayMessageSchema.parse(JSON.parse(String(data)))),
  );
  return {
    sendMessage: message => {
      if (socket.readyState === socket.OPEN) {
        socket.send(JSON.stringify(message));
      }
    },
    subscribe: messages.subscribe,
  };
}
