import {
  buildFestival,
  buildFestivalPack,
  buildPoint,
  parseTime,
} from '../../tests/support/festivalBuilders';
import {buildMeetPin} from '../../tests/support/pinBuilders';
import {createWalk} from '../geo/walking';
import {
  describeAudience,
  describeWalkToPin,
  formatPinMessage,
  formatTimeLeft,
  formatTimeUntil,
} from './pinText';

const FESTIVAL = buildFestival();
const NOW_MS = parseTime('19:00');

it.each([
  ['20:25', 'in 1 h 25 min'],
  ['19:01', 'in 1 min'],
  ['19:00:40', 'now'],
  ['18:55', '5 min ago'],
])('describes a meeting at %s as %j', (time, expected) => {
  expect(formatTimeUntil(parseTime(time), NOW_MS)).toBe(expected);
});

it.each([
  ['22:00:40', '3 h left'],
  ['21:41', '2 h 41 min left'],
  ['19:00:40', '1 min left'],
])('describes an expiry at %s as %j', (time, expected) => {
  expect(formatTimeLeft(parseTime(time), NOW_MS)).toBe(expected);
});

it.each([
  [360, '21:10', 'Leave by 21:05 · 360 m · 5 min walk'],
  [360, '19:05', 'Leave now · 360 m · 5 min walk'],
  [360, null, '360 m · 5 min walk'],
  [20, '21:10', 'You’re here'],
])(
  'describes a walk of %i m to a meeting at %s',
  (distanceM, time, expected) => {
    const walk = createWalk(distanceM, false);

    expect(
      describeWalkToPin(FESTIVAL, walk, time && parseTime(time), NOW_MS),
    ).toBe(expected);
  },
);

it.each([
  [[], 'No friends added yet. You can still send it as a text.'],
  [['Mina'], 'Mina can see it until 23:35.'],
  [['Mina', 'Jonas', 'Priya'], 'Your 3 friends can see it until 23:35.'],
])('describes the audience %j', (names, expected) => {
  expect(describeAudience(FESTIVAL, names, parseTime('23:35'))).toBe(expected);
});

describe('formatPinMessage', () => {
  it('holds the time, the note, the description and the link', () => {
    const pin = buildMeetPin(buildPoint(0, 0));

    expect(formatPinMessage(buildFestivalPack(), pin).split('\n')).toEqual([
      'Meet here at 19:30',
      'Under the big oak',
      'At Meridian',
      'pennant://pin?festival=harrowfield&lat=52.00000&lng=-2.00000&note=Under%20the%20big%20oak&at=30233910&until=30234060',
    ]);
  });

  it('has no empty line for a pin without a note or a time', () => {
    const pin = buildMeetPin({...buildPoint(0, 0), note: '', meetAt: null});

    expect(formatPinMessage(buildFestivalPack(), pin)).toMatch(
      /^Meet here\nAt Meridian\npennant:/,
    );
  });
});
