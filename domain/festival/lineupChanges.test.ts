import fc from 'fast-check';

import {
  buildFestivalPack,
  buildLineupSet,
  parseTime,
} from '../../tests/support/festivalBuilders';
import {HOUR_MS} from '../time/units';
import {findLineupChanges} from './lineupChanges';
import {compareSets} from './recordOrder';

function buildSetAt(id, hourOffset) {
  const start = parseTime('12:00') + hourOffset * HOUR_MS;
  return buildLineupSet({id, start, end: start + HOUR_MS});
}

function buildRecords(sets) {
  return {...buildFestivalPack(), sets: [...sets].sort(compareSets)};
}

const SETS = [0, 1, 2, 3, 4, 5].map(index => buildSetAt(`set${index}`, index));
const EDITS = [
  set => [set],
  () => [],
  set => [{...set, status: 'cancelled'}],
  set => [buildSetAt(set.id, 3)],
  set => [set, buildSetAt(`${set.id}Repeat`, 1)],
];

it('finds only the moved set among unchanged ones', () => {
  const sets = [buildSetAt('set0', 9), ...SETS.slice(1)];

  const changes = findLineupChanges(buildRecords(SETS), buildRecords(sets));

  expect(changes).toMatchObject([{kind: 'moved', setId: 'set0'}]);
});

it('finds the same changes whether or not the versions share their set objects', () => {
  const editsArbitrary = fc.tuple(...SETS.map(() => fc.constantFrom(...EDITS)));

  fc.assert(
    fc.property(editsArbitrary, edits => {
      const sets = SETS.flatMap((set, index) => edits[index](set));
      const copiedSets = sets.map(set => ({...set}));

      expect(findLineupChanges(buildRecords(SETS), buildRecords(sets))).toEqual(
        findLineupChanges(buildRecords(SETS), buildRecords(copiedSets)),
      );
    }),
    {seed: 1},
  );
});
