import {setImmediate as flushPromises} from 'node:timers/promises';

import {getPowerState} from 'react-native-device-info';

import {createBatteryMonitor} from './batteryMonitor';

const mockAddListener = jest.fn(() => ({remove: jest.fn()}));

jest.mock('react-native', () => ({
  NativeModules: {},
  NativeEventEmitter: jest.fn(() => ({addListener: mockAddListener})),
}));
jest.mock('react-native-device-info', () => ({getPowerState: jest.fn()}));

function subscribeAtLevel(batteryLevel) {
  getPowerState.mockResolvedValue({batteryLevel});
  const listener = jest.fn();
  return {listener, unsubscribe: createBatteryMonitor().subscribe(listener)};
}

it.each([
  [0.30000001192092896, 30],
  [0.10999999940395355, 11],
  [0, 0],
  [-1, null],
  [undefined, null],
])('reports level %p as %p', async (batteryLevel, expectedPercentage) => {
  const {listener} = subscribeAtLevel(batteryLevel);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[expectedPercentage]]);
});

it('reads the level again when an event reports a false 100%', async () => {
  const {listener} = subscribeAtLevel(0.25);
  getPowerState.mockResolvedValue({batteryLevel: 0.24});
  const [, onLevelChange] = mockAddListener.mock.lastCall;

  onLevelChange(1);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[25], [24]]);
});

it('drops a reading that completes after unsubscribe', async () => {
  const {listener, unsubscribe} = subscribeAtLevel(0.5);

  unsubscribe();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});
