import {z} from 'zod';

import {runRequest} from './requests';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function respondAfter(delayMs: number) {
  return runRequest(
    'getUser',
    () => new Promise(resolve => setTimeout(resolve, delayMs, 'response')),
  );
}

it('resolves with a response that arrives before the timeout', async () => {
  const result = respondAfter(14_999);

  await jest.runAllTimersAsync();

  expect(await result).toBe('response');
});

it('rejects as unavailable after 15 s without a response', async () => {
  const result = respondAfter(15_001).catch(error => error);

  await jest.runAllTimersAsync();

  expect(await result).toMatchObject({
    code: 'unavailable',
    message: 'getUser failed: Error: no response within 15000 ms',
  });
});

it('leaves no timer after a response', async () => {
  await runRequest('getUser', async () => 'response');

  expect(jest.getTimerCount()).toBe(0);
});

it.each([
  [{code: 'permission-denied'}, 'refused'],
  [{code: 'functions/invalid-argument'}, 'refused'],
  [{code: 'functions/failed-precondition'}, 'refused'],
  [{code: 'unknown'}, 'unavailable'],
  [{code: 'functions/internal'}, 'unavailable'],
  [{code: 'auth/network-request-failed'}, 'unavailable'],
  [{code: 'auth/too-many-requests'}, 'unavailable'],
  [{code: 'unauthenticated'}, 'unavailable'],
  [{code: 'functions/unauthenticated'}, 'unavailable'],
  [
    {code: 'functions/unauthenticated', details: 'accountDeleted'},
    'unauthenticated',
  ],
  [{code: 'auth/user-token-expired'}, 'unauthenticated'],
])('maps the Firebase error %j to %s', async (fields, code) => {
  const error = Object.assign(new Error('request failed'), fields);

  await expect(
    runRequest('getUser', () => Promise.reject(error)),
  ).rejects.toMatchObject({name: 'ServiceError', code});
});

it('maps invalid data to refused, since a retry cannot succeed', async () => {
  await expect(
    runRequest('getUser', async () => z.string().parse(7)),
  ).rejects.toMatchObject({code: 'refused'});
});
