import type {Monitor} from '../../../src/services/deviceServices';

/** `hanging`: the system reports a connection, but no request gets a response. */
export type ConnectionState = 'online' | 'offline' | 'hanging';

/**
 * Applies `connection` to requests and to response bodies that are still streaming. Every Firebase
 * request, the Firestore listen stream included, uses `fetch` in a browser.
 */
export function createInterruptibleFetch(
  nativeFetch: typeof fetch,
  connection: Monitor<ConnectionState>,
): typeof fetch {
  let state: ConnectionState = 'online';
  let openRequests = new AbortController();

  connection.subscribe(nextState => {
    if (nextState !== state && nextState !== 'hanging') {
      openRequests.abort(new TypeError('Failed to fetch'));
      openRequests = new AbortController();
    }
    state = nextState;
  });

  /** While the connection hangs, stays pending until `signal` aborts. */
  async function requireConnection(signal: AbortSignal): Promise<void> {
    if (state === 'hanging' && !signal.aborted) {
      await new Promise(resolve => signal.addEventListener('abort', resolve));
    }
    signal.throwIfAborted();
    if (state === 'offline') {
      throw new TypeError('Failed to fetch');
    }
  }

  return async (input, init) => {
    const request = new Request(input, init);
    const signal = AbortSignal.any([request.signal, openRequests.signal]);
    await requireConnection(signal);
    const response = await nativeFetch(request, {signal});
    await requireConnection(signal);
    const body = response.body?.pipeThrough(
      new TransformStream({
        transform: async (chunk, controller) => {
          await requireConnection(signal);
          controller.enqueue(chunk);
        },
      }),
      {signal},
    );
    return new Response(body, response);
  };
}
