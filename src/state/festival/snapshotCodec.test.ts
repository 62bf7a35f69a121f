import {festivalRecordsSchema} from '../../../domain/festival/schemas';
import {buildFestivalPack} from '../../../tests/support/festivalBuilders';
import {createClock} from '../../services/clock';
import {parseSnapshot, serializeSnapshotAsync} from './snapshotCodec';

const PATH_NODES = Array.from({length: 2500}, (_, index) => ({
  id: `node-${index}`,
  lat: 51,
  lng: -2,
}));

const RECORDS = festivalRecordsSchema.parse(buildFestivalPack());

function buildSnapshot(overrides) {
  return JSON.stringify({...RECORDS, ...overrides});
}

it('parses the snapshot that it serialises', async () => {
  const text = await serializeSnapshotAsync(RECORDS, createClock());

  expect(await parseSnapshot(text, createClock())).toEqual(RECORDS);
});

it('parses a snapshot with all collections on one line', async () => {
  const text = JSON.stringify(RECORDS);

  expect(await parseSnapshot(text, createClock())).toEqual(RECORDS);
});

it('returns every record of a collection that spans several batches', async () => {
  const text = buildSnapshot({pathNodes: PATH_NODES});

  const records = await parseSnapshot(text, createClock());

  expect(records.pathNodes).toEqual(PATH_NODES);
});

it.each([
  ['an invalid record in the last batch', [...PATH_NODES, {id: 'node'}]],
  ['a missing collection', undefined],
])('rejects %s', async (_name, pathNodes) => {
  const text = buildSnapshot({pathNodes});

  await expect(parseSnapshot(text, createClock())).rejects.toThrow(
    'Invalid input',
  );
});
