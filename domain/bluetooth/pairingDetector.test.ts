import {
  buildReadings,
  JONAS_TOKEN,
  MINA_TOKEN,
} from '../../tests/support/bluetoothBuilders';
import {getPairingSignal, updatePairingCandidates} from './pairingDetector';

function getSignalAfter(readingsByUuid, delayMs = 0) {
  const entries = Object.entries(readingsByUuid)
    .flatMap(([uuid, readings]) => readings.map(reading => ({uuid, reading})))
    .sort((first, second) => first.reading.at - second.reading.at);
  const candidates = entries.reduce(
    (previous, {uuid, reading}) =>
      updatePairingCandidates(previous, uuid, reading),
    [],
  );
  return getPairingSignal(candidates, entries.at(-1).reading.at + delayMs);
}

function getHoldProgress(readings, delayMs = 0) {
  return getSignalAfter({[MINA_TOKEN]: readings}, delayMs).holdProgress;
}

it('completes the hold after 2 s at -45 dBm', () => {
  expect(getHoldProgress(buildReadings([-45, 21]))).toBe(1);
});

it('does not complete the hold after 1.9 s', () => {
  expect(getHoldProgress(buildReadings([-30, 20]))).toBe(0.95);
});

it('does not start the hold at -46 dBm', () => {
  expect(getHoldProgress(buildReadings([-46, 50]))).toBe(0);
});

it('does not count the approach towards the hold', () => {
  expect(getHoldProgress(buildReadings([-60, 30], [-40, 11]))).toBe(0.5);
});

it('continues the hold through one weak reading', () => {
  expect(getHoldProgress(buildReadings([-40, 10], [-80, 1], [-40, 10]))).toBe(
    1,
  );
});

it('resets the hold when the phones separate', () => {
  expect(getHoldProgress(buildReadings([-40, 8], [-70, 8]))).toBe(0);
});

it('does not advance the hold without readings', () => {
  expect(getHoldProgress(buildReadings([-40, 11]), 1400)).toBe(0.5);
});

it('restarts the hold after a gap in the readings', () => {
  const readings = [...buildReadings([-40, 5]), {at: 3000, rssiDbm: -40}];

  expect(getHoldProgress(readings)).toBe(0);
});

it('drops a phone 1.5 s after its last reading', () => {
  const readings = buildReadings([-60, 5]);

  expect(getSignalAfter({[MINA_TOKEN]: readings}, 1500)).toBeNull();
});

it('ignores a UUID without the token prefix', () => {
  const heartRateUuid = '0000180d-0000-1000-8000-00805f9b34fb';

  expect(
    getSignalAfter({[heartRateUuid]: buildReadings([-30, 30])}),
  ).toBeNull();
});

it('selects the strongest of several phones', () => {
  const signal = getSignalAfter({
    [JONAS_TOKEN]: buildReadings([-44, 21]),
    [MINA_TOKEN]: buildReadings([-35, 21]),
  });

  expect(signal.serviceUuid).toBe(MINA_TOKEN);
});

it('waits for a stronger phone whose hold started later', () => {
  const signal = getSignalAfter({
    [MINA_TOKEN]: buildReadings([-35, 21]).slice(10),
    [JONAS_TOKEN]: buildReadings([-44, 21]),
  });

  expect(signal).toMatchObject({serviceUuid: MINA_TOKEN, holdProgress: 0.5});
});
