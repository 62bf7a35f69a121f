import {MINA_KEY, OWN_KEY} from '../../tests/support/bluetoothBuilders';
import {MINUTE_MS} from '../time/units';
import {getProximityUuid, listProximityUuids} from './proximityUuid';

const PERIOD_2_UUID = '289785a5-ab82-49ab-0165-c53b8b18c547';

describe('getProximityUuid', () => {
  it('is the first 128 bits of the HMAC-SHA256 of the period index', () => {
    expect(getProximityUuid(MINA_KEY, 30 * MINUTE_MS)).toBe(PERIOD_2_UUID);
  });

  it('stays the same until the period ends', () => {
    expect(getProximityUuid(MINA_KEY, 45 * MINUTE_MS - 1)).toBe(PERIOD_2_UUID);
  });

  it('changes with the period', () => {
    expect(getProximityUuid(MINA_KEY, 45 * MINUTE_MS)).not.toBe(PERIOD_2_UUID);
  });

  it('changes with the key', () => {
    expect(getProximityUuid(OWN_KEY, 30 * MINUTE_MS)).not.toBe(PERIOD_2_UUID);
  });
});

describe('listProximityUuids', () => {
  it.each([
    [14, false],
    [15, true],
    [30, true],
    [59, true],
    [60, false],
  ])('at minute %i includes period 2: %s', (minute, expected) => {
    const uuids = listProximityUuids(MINA_KEY, minute * MINUTE_MS);

    expect(uuids.includes(PERIOD_2_UUID)).toBe(expected);
  });
});
