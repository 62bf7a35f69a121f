import fc from 'fast-check';

import {mergeSorted, sortByKey} from './collections';

function compareValues(first, second) {
  return first.value - second.value;
}

it('merges two sorted lists as a stable sort of their concatenation does', () => {
  const sortedList = fc
    .array(fc.record({value: fc.nat(20), id: fc.nat()}))
    .map(items => items.sort(compareValues));

  fc.assert(
    fc.property(sortedList, sortedList, (first, second) => {
      expect(mergeSorted(first, second, compareValues)).toEqual(
        [...first, ...second].sort(compareValues),
      );
    }),
    {seed: 1},
  );
});

it('sorts by key as a stable comparison sort does', () => {
  const list = fc.array(fc.record({value: fc.nat(20), id: fc.nat()}));

  fc.assert(
    fc.property(list, items => {
      expect(sortByKey(items, item => item.value)).toEqual(
        [...items].sort(compareValues),
      );
    }),
    {seed: 1},
  );
});
