import {describeBatteryMode} from './batteryModeText';

it.each([
  ['auto', 80, '80% left, so your location updates every 15 s'],
  ['auto', 25, '25% left, so your location updates every 2 min'],
  ['auto', 8, '8% left, so your location updates only on Map and Find Nearby'],
  ['auto', null, 'Your location updates every 15 s'],
  ['normal', 8, 'Your location updates every 15 s'],
  ['saver', 80, 'Your location updates every 2 min, less precisely'],
])(
  'describes %s mode at %s percent',
  (batteryMode, batteryPercent, expected) => {
    expect(describeBatteryMode(batteryMode, batteryPercent)).toBe(expected);
  },
);
