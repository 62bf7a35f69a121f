import {buildFestivalPack} from '../../../tests/support/festivalBuilders';
import {createClock} from '../../services/clock';
import {parseSnapshot} from './snapshotParser';

const PATH_NODES = Array.from({length: 2500}, (_, index) => ({
  id: `node-${index}`,
  lat: 51,
  lng: -2,
}));

function buildSnapshot(overrides) {
  return JSON.stringify({...buildFestivalPack(), ...overrides});
}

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
