import type {Plugin, ViteDevServer} from 'vite';
import {WebSocketServer, type WebSocket} from 'ws';

function attachRelay({httpServer}: Pick<ViteDevServer, 'httpServer'>): void {
  const relayServer = new WebSocketServer({noServer: true});
  const urlsBySocket = new WeakMap<WebSocket, string>();

  function addClient(sender: WebSocket, url: string): void {
    urlsBySocket.set(sender, url);
    sender.on('error', () => sender.terminate());
    sender.on('message', data => {
      for (const receiver of relayServer.clients) {
        if (receiver !== sender && urlsBySocket.get(receiver) === url) {
          receiver.send(data, {binary: false});
        }
      }
    });
  }

  httpServer?.on('upgrade', (request, socket, head) => {
    const url: string = request.url;
    if (url.startsWith('/relay/')) {
      relayServer.handleUpgrade(request, socket, head, client =>
        addClient(client, url),
      );
    }
  });
}

/** Forwards each WebSocket message sent to `/relay/CHANNEL` to the other clients of that channel. */
export function createRelayPlugin(): Plugin {
  return {
    name: 'relay',
    configureServer: attachRelay,
    configurePreviewServer: attachRelay,
  };
}
