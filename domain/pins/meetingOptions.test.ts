import {
  buildArtist,
  buildFestival,
  buildLineupSet,
  buildStage,
  parseTime,
} from '../../tests/support/festivalBuilders';
import {getAdjacentMeetingTimes, listMeetingOptions} from './meetingOptions';

const PERIOD = {start: parseTime('19:00'), end: parseTime('22:00')};

function buildEntry(setFields) {
  return {
    set: buildLineupSet(setFields),
    artist: buildArtist(),
    stage: buildStage(),
    stageRank: 0,
  };
}

describe('listMeetingOptions', () => {
  it('offers now, and in 15 and 30 minutes', () => {
    expect(listMeetingOptions(PERIOD, null, null)).toEqual([
      {label: 'Now', meetAt: parseTime('19:00')},
      {label: 'In 15 min', meetAt: parseTime('19:15')},
      {label: 'In 30 min', meetAt: parseTime('19:30')},
    ]);
  });

  it.each([
    ['18:30', '19:30', ['19:40']],
    ['20:00', '21:00', ['19:50', '21:10']],
    ['21:00', '21:50', ['20:50']],
    ['22:30', '23:30', []],
    ['17:00', '18:00', []],
  ])('offers a set from %s to %s the times %j', (start, end, expected) => {
    const entry = buildEntry({start: parseTime(start), end: parseTime(end)});

    const setOptions = listMeetingOptions(PERIOD, entry, null).slice(3);

    expect(setOptions.map(({meetAt}) => meetAt)).toEqual(
      expected.map(time => parseTime(time)),
    );
  });

  it('offers no time around a cancelled set', () => {
    expect(
      listMeetingOptions(PERIOD, buildEntry({status: 'cancelled'}), null),
    ).toHaveLength(3);
  });

  it('keeps the time of a preset that was selected earlier', () => {
    const selected = {label: 'In 15 min', meetAt: parseTime('19:13')};

    expect(listMeetingOptions(PERIOD, null, selected)[1]).toBe(selected);
  });

  it('lists a custom time last', () => {
    const selected = {label: null, meetAt: parseTime('20:45')};

    expect(listMeetingOptions(PERIOD, null, selected)[3]).toBe(selected);
  });
});

describe('getAdjacentMeetingTimes', () => {
  it.each([
    ['19:17', '19:15', '19:20'],
    ['19:15', '19:10', '19:20'],
    ['19:00', undefined, '19:05'],
    ['18:20', undefined, '19:05'],
    ['21:55', '21:50', undefined],
  ])('steps from %s to %s or %s', (time, earlierTime, laterTime) => {
    const {earlier, later} = getAdjacentMeetingTimes(
      buildFestival(),
      PERIOD,
      parseTime(time),
    );

    expect(earlier?.meetAt).toBe(earlierTime && parseTime(earlierTime));
    expect(later?.meetAt).toBe(laterTime && parseTime(laterTime));
  });
});
