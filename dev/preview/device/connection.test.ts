import {createObservableValue} from '../../fakes/observable';
import {createInterruptibleFetch} from './connection';

const REQUEST_URL = 'http://127.0.0.1/';

function createNetwork(initialState, body = 'response text') {
  const connection = createObservableValue(initialState);
  const nativeFetch = jest.fn(async () => new Response(body));
  const fetch = createInterruptibleFetch(nativeFetch, connection);
  return {connection, nativeFetch, fetch};
}

it('returns the response while online', async () => {
  const {fetch} = createNetwork('online');

  const response = await fetch(REQUEST_URL);

  expect(await response.text()).toBe('response text');
});

it('rejects a request while offline', async () => {
  const {fetch} = createNetwork('offline');

  await expect(fetch(REQUEST_URL)).rejects.toThrow('Failed to fetch');
});

it('breaks an open stream on going offline', async () => {
  const {connection, fetch} = createNetwork('online', new ReadableStream());
  const response = await fetch(REQUEST_URL);

  connection.setValue('offline');

  await expect(response.text()).rejects.toThrow('Failed to fetch');
});

it('leaves a request pending until its timeout while hanging', async () => {
  const {fetch} = createNetwork('hanging');

  const request = fetch(REQUEST_URL, {signal: AbortSignal.timeout(10)});

  await expect(request).rejects.toMatchObject({name: 'TimeoutError'});
});

it('never sends a request that was made while hanging', async () => {
  const {connection, nativeFetch, fetch} = createNetwork('hanging');
  const request = fetch(REQUEST_URL);

  connection.setValue('online');

  await expect(request).rejects.toThrow('Failed to fetch');
  expect(nativeFetch).not.toHaveBeenCalled();
});
