import {BleManager} from 'react-native-ble-plx';

import {createEmitter} from '../../../dev/fakes/observable';
import {createBluetoothService} from './bluetoothService';

jest.mock('react-native', () => ({
  Platform: {OS: 'ios'},
  TurboModuleRegistry: {getEnforcing: jest.fn()},
}));
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx/src/TypeDefinition'),
  BleManager: jest.fn(),
}));

const FRIEND_UUID = '7e57ab1e-0000-4000-8000-00000000000a';
const OTHER_UUID = '7e57ab1e-0000-4000-8000-00000000000b';

let manager;
let states;

beforeEach(() => {
  jest.useFakeTimers();
  states = createEmitter();
  manager = {
    onStateChange: listener => ({remove: states.subscribe(listener)}),
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(),
  };
  BleManager.mockReset().mockImplementation(() => manager);
});

function startScan(serviceUuids, state = 'PoweredOn') {
  const advertisements = [];
  const onError = jest.fn();
  const unsubscribe = createBluetoothService().scanAdvertisements(
    serviceUuids,
    advertisement => advertisements.push(advertisement),
    onError,
  );
  states.emitValue(state);
  return {advertisements, onError, unsubscribe};
}

function emitScanResult(device, error = null) {
  const [, , onResult] = manager.startDeviceScan.mock.lastCall;
  onResult(error, {
    rssi: -60,
    serviceUUIDs: null,
    overflowServiceUUIDs: null,
    ...device,
  });
}

it('creates no manager before first use', () => {
  createBluetoothService();

  expect(BleManager).not.toHaveBeenCalled();
});

it.each([
  ['PoweredOn', ['on']],
  ['PoweredOff', ['off']],
  ['Unauthorized', ['off']],
  ['Unsupported', ['unsupported']],
  ['Unknown', []],
  ['Resetting', []],
])('reports state %s as %j', (nativeState, expectedStates) => {
  const reportedStates = [];
  createBluetoothService().watchState(state => reportedStates.push(state));

  states.emitValue(nativeState);

  expect(reportedStates).toEqual(expectedStates);
});

describe('scanAdvertisements', () => {
  it('does not scan before Bluetooth is on', () => {
    startScan(null, 'Unknown');

    expect(manager.startDeviceScan).not.toHaveBeenCalled();
  });

  it('does not start a scan that was cancelled while waiting', () => {
    startScan(null, 'Unknown').unsubscribe();

    states.emitValue('PoweredOn');

    expect(manager.startDeviceScan).not.toHaveBeenCalled();
  });

  it('stops the scan on unsubscribe', () => {
    startScan(null).unsubscribe();

    expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
  });

  it('reports only the requested UUIDs, in lower case', () => {
    const {advertisements} = startScan([FRIEND_UUID]);

    emitScanResult({serviceUUIDs: [OTHER_UUID, FRIEND_UUID.toUpperCase()]});

    expect(advertisements).toEqual([{serviceUuid: FRIEND_UUID, rssiDbm: -60}]);
  });

  it.each([null, 0, 127])('discards RSSI %p', rssi => {
    const {advertisements} = startScan(null);

    emitScanResult({rssi, serviceUUIDs: [FRIEND_UUID]});

    expect(advertisements).toEqual([]);
  });

  it('passes a scan error to onError', () => {
    const {onError} = startScan(null);

    emitScanResult(null, new Error('scan throttled'));

    expect(onError).toHaveBeenCalledWith(new Error('scan throttled'));
  });

  it('ignores overflow UUIDs in an unfiltered scan', () => {
    const {advertisements} = startScan(null);

    emitScanResult({overflowServiceUUIDs: [FRIEND_UUID]});

    expect(advertisements).toEqual([]);
  });

  it.each([
    ['ignores', 4999, [-70]],
    ['accepts', 5000, [-70, -40]],
  ])(
    '%s an overflow match %d ms after an exact match',
    (_name, delayMs, expectedRssi) => {
      const {advertisements} = startScan([FRIEND_UUID]);
      emitScanResult({rssi: -70, serviceUUIDs: [FRIEND_UUID]});

      jest.advanceTimersByTime(delayMs);
      emitScanResult({rssi: -40, overflowServiceUUIDs: [FRIEND_UUID]});

      expect(advertisements.map(({rssiDbm}) => rssiDbm)).toEqual(expectedRssi);
    },
  );
});
