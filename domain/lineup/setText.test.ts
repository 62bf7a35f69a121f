import {
  buildFestival,
  buildFestivalPack,
  buildLineupSet,
  buildStage,
  parseTime,
} from '../../tests/support/festivalBuilders';
import {buildLineupEntries, FRIDAY} from '../../tests/support/lineupBuilders';
import {createWalk} from '../geo/walking';
import {
  describeSetMove,
  describeSetPhase,
  describeStageLocation,
  formatSharedSet,
} from './setText';

describe('describeSetMove', () => {
  it.each([
    ['Moved from 19:30', {start: parseTime('19:30')}],
    ['Moved from Foundry', {stageId: 'foundry'}],
    [
      'Moved from 19:30 at Foundry',
      {start: parseTime('19:30'), stageId: 'foundry'},
    ],
    ['Moved from Fri 25, 20:00', {start: parseTime('20:00', FRIDAY)}],
    ['Moved from another stage', {stageId: 'removed-stage'}],
    ['Was until 21:30', {end: parseTime('21:30')}],
  ])('says "%s"', (expectedText, previousFields) => {
    const previousSlot = {...buildLineupSet(), ...previousFields};
    const set = buildLineupSet({status: 'changed', previousSlot});

    expect(describeSetMove(buildFestivalPack(), set)).toBe(expectedText);
  });

  it('says nothing about a set that has not moved', () => {
    expect(describeSetMove(buildFestivalPack(), buildLineupSet())).toBeNull();
  });
});

it.each([
  ['07:00', null],
  ['18:30', 'Starts in 1 h 30 min'],
  ['20:00', 'On now · 1 h left'],
  ['20:56', 'On now · 4 min left'],
  ['21:00', 'Finished'],
])('describes a 20:00–21:00 set at %s as %s', (clockTime, expectedText) => {
  expect(describeSetPhase(buildLineupSet(), parseTime(clockTime))).toBe(
    expectedText,
  );
});

it.each([
  [
    'Main stage · 430 m · 6 min walk',
    {isMainStage: true},
    createWalk(430, false),
  ],
  ['430 m · about 6 min walk', {}, createWalk(430, true)],
  ['Not on the map', {centroid: null}, null],
])('describes a stage as "%s"', (expectedText, stageFields, walk) => {
  expect(describeStageLocation(buildStage(stageFields), walk, false)).toBe(
    expectedText,
  );
});

it('gives no walk to the stage that the user is at', () => {
  expect(describeStageLocation(buildStage(), createWalk(20, false), true)).toBe(
    'You’re here',
  );
});

it('shares a set with its festival, time, stage and link', () => {
  const [entry] = buildLineupEntries([
    {
      name: 'Odd Hours',
      time: '01:15-02:30',
      streamingUrl: 'https://example.com/odd',
    },
  ]);

  expect(formatSharedSet(buildFestival(), entry).split('\n')).toEqual([
    'Odd Hours at Harrowfield',
    '26 June · Saturday night 01:15–02:30 · Meridian',
    'https://example.com/odd',
  ]);
});
