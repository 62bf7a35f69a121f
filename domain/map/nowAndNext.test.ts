import {buildLineupSet, parseTime} from '../../tests/support/festivalBuilders';
import {getNowAndNext} from './nowAndNext';

function buildSet(id, start, end, status = 'scheduled') {
  return buildLineupSet({
    id,
    start: parseTime(start),
    end: parseTime(end),
    status,
  });
}

function getSetIds(sets, clockTime) {
  const {now, next} = getNowAndNext(sets, parseTime(clockTime));
  return [now?.id ?? null, next?.id ?? null];
}

it.each([
  ['19:59', [null, 'first']],
  ['20:00', ['first', 'second']],
  ['21:00', [null, 'second']],
  ['21:45', ['second', null]],
  ['22:30', [null, null]],
])('at %s, now and next are %j', (clockTime, expected) => {
  const sets = [
    buildSet('first', '20:00', '21:00'),
    buildSet('second', '21:30', '22:30'),
  ];

  expect(getSetIds(sets, clockTime)).toEqual(expected);
});

it('skips cancelled sets', () => {
  const sets = [
    buildSet('first', '20:00', '21:00', 'cancelled'),
    buildSet('second', '21:00', '22:00', 'cancelled'),
    buildSet('third', '22:00', '23:00'),
  ];

  expect(getSetIds(sets, '20:30')).toEqual([null, 'third']);
});

it.each([
  ['20:15', 'short'],
  ['20:45', 'allDay'],
])('of overlapping sets at %s, now is %s', (clockTime, expected) => {
  const sets = [
    buildSet('allDay', '12:00', '23:00'),
    buildSet('short', '20:00', '20:30'),
  ];

  expect(getSetIds(sets, clockTime)).toEqual([expected, null]);
});
