import {once} from 'node:events';
import {createServer, request as sendHttpRequest} from 'node:http';
import type {AddressInfo} from 'node:net';

export type Fault = 'connectionReset' | 'serverError';

/** An HTTP proxy to the emulator on `targetPort` that fails every request while a fault is set. */
export async function startFaultProxy(targetPort: number) {
  let fault: Fault | null = null;
  const server = createServer((request, response) => {
    if (fault === 'connectionReset') {
      request.socket.destroy();
    } else if (fault === 'serverError') {
      response.writeHead(503).end('{"error": {"message": "UNAVAILABLE"}}');
    } else {
      const {method, url: path, headers} = request;
      const options = {
        host: '127.0.0.1',
        port: targetPort,
        method,
        path,
        headers,
      };
      request.pipe(
        sendHttpRequest(options, upstream =>
          upstream.pipe(
            response.writeHead(upstream.statusCode!, upstream.headers),
          ),
        ),
      );
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    setFault(nextFault: Fault | null) {
      fault = nextFault;
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
