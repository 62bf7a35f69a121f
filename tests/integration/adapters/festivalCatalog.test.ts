import {createNodeBackend} from '../../../dev/simulatedUsers/nodeBackend';
import {
  buildArtist,
  buildFestival,
  buildLineupSet,
} from '../../support/festivalBuilders';
import {
  closeProject,
  resetProject,
  TEST_PROJECT_ID,
  writeDocuments,
} from '../support/testProject';

const {festivalCatalog, dispose} = createNodeBackend(TEST_PROJECT_ID);

function writeRecord(
  collectionId: string,
  record: {id: string},
  fields: object,
) {
  const document = {
    ...record,
    festivalId: 'harrowfield',
    isDeleted: false,
    ...fields,
  };
  return writeDocuments({
    [`${collectionId}/${document.festivalId}_${record.id}`]: document,
  });
}

beforeEach(() => resetProject());
afterAll(async () => {
  await dispose();
  await closeProject();
});

it('lists the valid festivals without sign-in', async () => {
  await writeDocuments({
    'festivals/harrowfield': buildFestival(),
    'festivals/invalid': {name: 7},
  });

  expect(await festivalCatalog.listFestivals()).toEqual([buildFestival()]);
});

it.each([
  ['a published festival', 'harrowfield', buildFestival()],
  ['null for a removed festival', 'removed', null],
])('gets %s', async (_description, festivalId, expected) => {
  await writeDocuments({'festivals/harrowfield': buildFestival()});

  expect(await festivalCatalog.getFestival(festivalId)).toEqual(expected);
});

it('reads the text of a snapshot chunk', async () => {
  await writeDocuments({
    'festivalSnapshots/chunk': {
      festivalId: 'harrowfield',
      version: 1,
      text: '{"name":"Björk',
    },
  });

  expect(await festivalCatalog.getSnapshotChunk('chunk')).toBe(
    '{"name":"Björk',
  );
});

it('reports a chunk that a newer publish has deleted as unavailable', async () => {
  await expect(
    festivalCatalog.getSnapshotChunk('deleted'),
  ).rejects.toMatchObject({code: 'unavailable'});
});

describe('the delta from version 3', () => {
  function getDelta() {
    return festivalCatalog.getRecordDelta('harrowfield', 3);
  }

  it('holds only newer records of the same festival, without their document fields', async () => {
    await writeRecord('sets', buildLineupSet({id: 'installed'}), {version: 3});
    await writeRecord('sets', buildLineupSet({id: 'changed'}), {version: 4});
    await writeRecord('sets', buildLineupSet({id: 'other'}), {
      version: 4,
      festivalId: 'neon-mesa',
    });

    const {changedRecords} = await getDelta();

    expect(changedRecords.sets).toEqual([buildLineupSet({id: 'changed'})]);
  });

  it('lists a deleted record by id only', async () => {
    await writeRecord('artists', buildArtist({id: 'odd-hours'}), {
      version: 4,
      isDeleted: true,
    });

    expect(await getDelta()).toMatchObject({
      changedRecords: {artists: []},
      deletedIds: {artists: ['odd-hours'], sets: []},
    });
  });

  it('reports the highest version of any collection', async () => {
    await writeRecord('sets', buildLineupSet(), {version: 4});
    await writeRecord('artists', buildArtist(), {version: 6, isDeleted: true});

    expect(await getDelta()).toMatchObject({maxVersion: 6});
  });

  it('is refused as a whole when a record is invalid', async () => {
    await writeRecord('sets', buildLineupSet(), {version: 4, start: '20:00'});

    await expect(getDelta()).rejects.toMatchObject({code: 'refused'});
  });
});
