import {parseTime} from '../../tests/support/festivalBuilders';
import {buildFestivalSource} from '../../tests/support/publisherFixtures';
import {buildRecords, EMPTY_RECORDS} from './buildRecords';

const ROW = 'Odd Hours,Foundry,Sat,20:00,21:00';
const MOVED_ROW = 'Odd Hours,Orchard,Sat,21:00,22:00';
const LATE_ROW = 'Edie Blue,Meridian,Sun,23:00,23:45';
const ORIGINAL_SLOT = {
  stageId: 'foundry',
  start: parseTime('20:00'),
  end: parseTime('21:00'),
};

/** Each of `versions` is the rows of one publish. */
function buildLastVersion(...versions) {
  return versions.reduce(
    (records, rows) => buildRecords(buildFestivalSource(rows), records).records,
    EMPTY_RECORDS,
  );
}

it('gives the same records for any order of rows', () => {
  expect(buildLastVersion([ROW, MOVED_ROW, LATE_ROW])).toEqual(
    buildLastVersion([LATE_ROW, MOVED_ROW, ROW]),
  );
});

describe('a moved set', () => {
  it('has the status changed and its previous slot', () => {
    expect(buildLastVersion([ROW], [MOVED_ROW]).sets).toMatchObject([
      {status: 'changed', stageId: 'orchard', previousSlot: ORIGINAL_SLOT},
    ]);
  });

  it('keeps both in later versions', () => {
    const {sets} = buildLastVersion([ROW], [MOVED_ROW], [MOVED_ROW, LATE_ROW]);

    expect(sets[0]).toMatchObject({
      status: 'changed',
      previousSlot: ORIGINAL_SLOT,
    });
  });

  it('keeps the stage of its previous slot', () => {
    expect(buildLastVersion([ROW], [MOVED_ROW]).stages).toMatchObject([
      {id: 'foundry'},
      {id: 'orchard'},
    ]);
  });

  it('does not share its id with a new set in its former slot', () => {
    const {sets} = buildLastVersion([ROW], [MOVED_ROW], [ROW, MOVED_ROW]);

    expect(new Set(sets.map(set => set.id)).size).toBe(2);
  });
});

describe('a set whose row is removed', () => {
  it('becomes cancelled', () => {
    expect(buildLastVersion([ROW, LATE_ROW], [LATE_ROW]).sets[0]).toMatchObject(
      {...ORIGINAL_SLOT, status: 'cancelled'},
    );
  });

  it('keeps its artist and stage', () => {
    const {artists, stages} = buildLastVersion([ROW, LATE_ROW]);

    expect(buildLastVersion([ROW, LATE_ROW], [LATE_ROW])).toMatchObject({
      artists,
      stages,
    });
  });

  it('is reinstated when the row returns', () => {
    expect(
      buildLastVersion([ROW, LATE_ROW], [LATE_ROW], [ROW, LATE_ROW]),
    ).toEqual(buildLastVersion([ROW, LATE_ROW]));
  });
});

describe('a renamed stage', () => {
  const RENAMED_ROW = ROW.replace('Foundry', 'The Foundry Stage');

  it('keeps its id', () => {
    expect(buildLastVersion([ROW], [RENAMED_ROW]).stages).toMatchObject([
      {id: 'foundry', name: 'The Foundry Stage'},
    ]);
  });

  it('leaves its sets unchanged, also in later versions', () => {
    expect(buildLastVersion([ROW], [RENAMED_ROW], [RENAMED_ROW]).sets).toEqual(
      buildLastVersion([ROW]).sets,
    );
  });

  it('stays separate from a new stage with its former name', () => {
    const {stages} = buildLastVersion(
      [ROW],
      [RENAMED_ROW],
      [RENAMED_ROW, 'Edie Blue,Foundry,Sun,12:00,13:00'],
    );

    expect(stages).toHaveLength(2);
  });

  it('is not assumed when sets move to a stage with a different name', () => {
    const {sets} = buildLastVersion([ROW], [ROW.replace('Foundry', 'Orchard')]);

    expect(sets).toMatchObject([{stageId: 'orchard', status: 'changed'}]);
  });
});
