import {buildReadings} from '../../tests/support/bluetoothBuilders';
import {updateProximityEstimate} from './proximityEstimate';
import {getProximityMeter, getPulseIntervalMs} from './proximityMeter';

function getMeterAfter(readings, delayMs = 0) {
  const estimate = readings.reduce(updateProximityEstimate, null);
  return getProximityMeter(estimate, 0, readings.at(-1).at + delayMs);
}

describe('without a signal', () => {
  it.each([
    [9_999, 'searching'],
    [10_000, 'outOfRange'],
  ])('%i ms after the scan started is %s', (nowMs, status) => {
    expect(getProximityMeter(null, 0, nowMs)).toEqual({status, level: null});
  });

  it.each([
    [3_999, 'veryClose'],
    [4_000, 'searching'],
    [9_999, 'searching'],
    [10_000, 'outOfRange'],
  ])('%i ms after the last reading is %s', (delayMs, expected) => {
    const readings = buildReadings([-45, 30]);

    expect(getMeterAfter(readings, delayMs).status).toBe(expected);
  });

  it('discards the old estimate when the signal returns', () => {
    const readings = [...buildReadings([-45, 30]), {at: 20_000, rssiDbm: -54}];

    expect(getMeterAfter(readings).status).toBe('steady');
  });
});

describe('level', () => {
  it.each([
    [-100, 0],
    [-70, 0.5],
    [-30, 1],
  ])('at %i dBm is %d', (rssiDbm, expected) => {
    expect(getMeterAfter(buildReadings([rssiDbm, 1])).level).toBe(expected);
  });
});

describe('very close', () => {
  it.each([
    [-52, 'veryClose'],
    [-53, 'steady'],
  ])('a constant %i dBm is %s', (rssiDbm, expected) => {
    expect(getMeterAfter(buildReadings([rssiDbm, 30])).status).toBe(expected);
  });

  it.each([
    [-55, 'veryClose'],
    [-57, 'steady'],
  ])('a lasting fall from -50 to %i dBm ends as %s', (rssiDbm, expected) => {
    const readings = buildReadings([-50, 30], [rssiDbm, 100]);

    expect(getMeterAfter(readings).status).toBe(expected);
  });
});

describe('signal trend', () => {
  it.each([
    [-65, 'rising'],
    [-72, 'steady'],
    [-78, 'steady'],
    [-85, 'falling'],
  ])('2 s after a step from -75 to %i dBm is %s', (rssiDbm, expected) => {
    const readings = buildReadings([-75, 30], [rssiDbm, 20]);

    expect(getMeterAfter(readings).status).toBe(expected);
  });

  it('detects a slow approach of 0.5 dB per second', () => {
    const readings = buildReadings([-85, 150]).map(({at, rssiDbm}) => ({
      at,
      rssiDbm: rssiDbm + at / 2000,
    }));

    expect(getMeterAfter(readings).status).toBe('rising');
  });

  it('reverses when the user walks past', () => {
    const readings = buildReadings([-80, 30], [-60, 20], [-80, 15]);

    expect(getMeterAfter(readings).status).toBe('falling');
  });

  it('becomes steady when the user stops', () => {
    const readings = buildReadings([-80, 30], [-67, 80]);

    expect(getMeterAfter(readings).status).toBe('steady');
  });

  it('does not report a weak first reading as a rise', () => {
    const readings = buildReadings([-85, 1], [-70, 29]);

    expect(getMeterAfter(readings).status).toBe('steady');
  });
});

it.each([
  [0, 2000],
  [0.5, 707],
  [1, 250],
])('pulses at level %d every %i ms', (level, expected) => {
  expect(getPulseIntervalMs(level)).toBe(expected);
});
