import {buildPoint, parseTime} from '../../../tests/support/festivalBuilders';
import {JONAS, MINA} from '../../../tests/support/userBuilders';
import {createProjection} from '../projection';
import {buildFriendMarkers} from './friendMarkers';

function buildFriendPosition(friend, eastM, clockTime) {
  return {
    friend,
    fix: {...buildPoint(eastM, 0), accuracyM: 5, at: parseTime(clockTime)},
    isStale: false,
  };
}

function listLabels(positions, scale) {
  const projection = createProjection(buildPoint(0, 0));
  return buildFriendMarkers(
    projection,
    positions,
    scale,
    parseTime('20:25'),
  ).map(marker => marker.label);
}

it.each([
  ['20:25', 'Mina · now'],
  ['20:26', 'Mina · now'],
  ['20:00', 'Mina · 25 min'],
])('labels a fix taken at %s as "%s"', (clockTime, expected) => {
  expect(listLabels([buildFriendPosition(MINA, 0, clockTime)], 1)).toEqual([
    expected,
  ]);
});

it.each([
  [0.5, ['Jonas +1 · now']],
  [4, ['Jonas · now', 'Mina · 5 min']],
])('at scale %f, shows friends 40 m apart as %j', (scale, expected) => {
  const positions = [
    buildFriendPosition(MINA, 0, '20:20'),
    buildFriendPosition(JONAS, 40, '20:25'),
  ];

  expect(listLabels(positions, scale)).toEqual(expected);
});

it('shortens a long name and keeps the age', () => {
  const friend = {uid: 'uid', displayName: 'Maximiliana Featherstone'};

  expect(listLabels([buildFriendPosition(friend, 0, '20:11')], 1)).toEqual([
    'Maximilian… · 14 min',
  ]);
});
