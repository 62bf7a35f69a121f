import {buildFestival, parseTime} from '../../tests/support/festivalBuilders';
import {buildNamedSet, buildTestPlan} from '../../tests/support/planBuilders';
import {getFestivalDay} from '../time/festivalCalendar';
import {getDurationMinutes} from './intervals';
import {describeTransfer} from './planText';
import {removeFinishedRows} from './timelineRow';
import {buildTimelineRows} from './timelineRows';

const FESTIVAL = buildFestival();
const SET_A = buildNamedSet('A', '20:00-21:00');
const SET_B = buildNamedSet('B', '20:30-21:30', 'foundry');

const ROW_FORMATTERS = {
  set: ({entry}) => entry.set.id,
  laterVisit: ({visit, isReturn}) =>
    `${isReturn ? 'back' : 'on'} to ${visit.entry.set.id}`,
  transfer: ({visit, isOriginNamed}) =>
    describeTransfer(FESTIVAL, visit, isOriginNamed),
  clash: ({clash, otherEntry}) =>
    `clash ${clash.overlapMinutes}${otherEntry ? ` with ${otherEntry.set.id}` : ''}`,
  overlapGroup: ({entries}) =>
    `group ${entries.map(({set}) => set.id).join('')}`,
  gap: ({gap}) => `gap ${getDurationMinutes(gap)}`,
  pin: ({pinId}) => pinId,
};

function buildRows(plan, {date = '2027-06-26', pins = []} = {}) {
  return buildTimelineRows(plan, getFestivalDay(FESTIVAL, date), pins);
}

function formatRows(rows) {
  return rows.map(row => ROW_FORMATTERS[row.kind](row));
}

describe('clash bars', () => {
  it('puts the bar of an isolated pair between its sets', () => {
    expect(formatRows(buildRows(buildTestPlan([SET_B, SET_A])))).toEqual([
      'A',
      'clash 30',
      'B',
    ]);
  });

  it('names the other act when a set has several clashes', () => {
    const plan = buildTestPlan([
      buildNamedSet('A', '20:00-23:00'),
      buildNamedSet('B', '20:15-20:45', 'glade'),
      buildNamedSet('C', '22:00-22:30', 'glade'),
    ]);

    expect(formatRows(buildRows(plan))).toEqual([
      'A',
      'B',
      'clash 30 with A',
      'C',
      'clash 30 with A',
    ]);
  });

  it('leads three simultaneous sets with an overview', () => {
    const plan = buildTestPlan([
      SET_A,
      SET_B,
      buildNamedSet('C', '20:15-21:00', 'glade'),
    ]);

    expect(formatRows(buildRows(plan))).toEqual([
      'group ACB',
      'A',
      'C',
      'clash 45 with A',
      'B',
      'clash 30 with A',
      'clash 30 with C',
    ]);
  });

  it.each([
    ['2027-06-25', ['A', 'clash 20 with B']],
    ['2027-06-26', ['B', 'clash 20 with A']],
  ])('shows a clash across the day boundary on %s', (date, expected) => {
    const plan = buildTestPlan([
      {
        ...SET_A,
        start: parseTime('05:00', '2027-06-25'),
        end: parseTime('06:30'),
      },
      buildNamedSet('B', '06:10-07:00', 'glade'),
    ]);

    expect(formatRows(buildRows(plan, {date}))).toEqual(expected);
  });

  it('lists a cancelled set with no bar and no walk', () => {
    const plan = buildTestPlan([SET_A, {...SET_B, status: 'cancelled'}]);

    expect(formatRows(buildRows(plan))).toEqual(['A', 'B']);
  });
});

describe('walks', () => {
  it.each([
    ['21:15-22:00', 'glade', ['6 min walk · 9 min to spare']],
    ['21:06-22:00', 'glade', ['6 min walk · no time to spare']],
    ['21:00-22:00', 'glade', ['6 min walk · you’ll miss the first 6 min']],
    ['21:00-21:05', 'glade', ['6 min walk · it ends before you arrive']],
    ['21:15-22:00', 'island', ['about 10 min walk · 5 min to spare']],
    ['21:15-22:00', 'meridian', ['Stay at Meridian · 15 min to spare']],
    ['21:15-22:00', 'roaming', []],
    ['21:44-22:30', 'glade', ['6 min walk · 38 min to spare']],
    ['21:45-22:30', 'glade', ['gap 45', '6 min walk · leave by 21:39']],
  ])(
    'describes the way from a set that ends at 21:00 to %s at %s',
    (times, stageId, expected) => {
      const plan = buildTestPlan([SET_A, buildNamedSet('B', times, stageId)]);

      expect(formatRows(buildRows(plan))).toEqual(['A', ...expected, 'B']);
    },
  );

  it('adds the walk once a clash is decided', () => {
    const plan = buildTestPlan([SET_A, SET_B], {'A/B': 'split'});

    expect(formatRows(buildRows(plan))).toEqual([
      'A',
      'clash 30',
      '8 min walk · leave by 20:41',
      'B',
    ]);
  });

  it('adds a row for the return to a long set', () => {
    const plan = buildTestPlan([buildNamedSet('A', '20:00-23:00'), SET_B], {
      'A/B': 'second',
    });

    expect(formatRows(buildRows(plan)).slice(-3)).toEqual([
      'B',
      '8 min walk · leave by 21:30',
      'back to A',
    ]);
  });

  it('names the stage where a walk starts when a skipped set lies between', () => {
    const plan = buildTestPlan(
      [
        SET_A,
        buildNamedSet('B', '20:15-20:45', 'foundry'),
        buildNamedSet('C', '21:15-22:00', 'glade'),
      ],
      {'A/B': 'first'},
    );

    expect(formatRows(buildRows(plan))).toContain(
      '6 min walk from Meridian · 9 min to spare',
    );
  });
});

describe('pins', () => {
  it.each([
    ['a timed pin in time order', parseTime('19:30'), ['pin', 'A']],
    ['no pin without a time', null, ['A']],
    ['no pin of another day', parseTime('19:30', '2027-06-27'), ['A']],
  ])('lists %s', (_name, meetAt, expected) => {
    const pins = [{id: 'pin', meetAt, expiresAt: parseTime('22:00')}];

    expect(formatRows(buildRows(buildTestPlan([SET_A]), {pins}))).toEqual(
      expected,
    );
  });
});

describe('removeFinishedRows', () => {
  const rows = buildRows(
    buildTestPlan([
      buildNamedSet('A', '14:00-15:00'),
      buildNamedSet('B', '20:00-21:00', 'glade'),
      buildNamedSet('C', '21:15-22:00'),
    ]),
  );

  it('starts at the first set that has not ended', () => {
    expect(formatRows(removeFinishedRows(rows, parseTime('21:30')))).toEqual([
      'C',
    ]);
  });

  it('keeps the gap that the user is in', () => {
    expect(formatRows(removeFinishedRows(rows, parseTime('16:00')))[0]).toBe(
      'gap 300',
    );
  });

  it('keeps every row of a day that is over', () => {
    expect(removeFinishedRows(rows, parseTime('22:00'))).toEqual(rows);
  });

  it('names the stage that a walk starts from once its set is hidden', () => {
    const [, walkRow] = removeFinishedRows(rows, parseTime('16:00'));

    expect(walkRow).toMatchObject({kind: 'transfer', isOriginNamed: true});
  });
});
