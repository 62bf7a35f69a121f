import {shallowEqual} from 'react-redux';

import {useIncrementalValue} from './useIncrementalValue';

function applyNextChanges<Item extends {key: string}>(
  current: readonly Item[],
  target: readonly Item[],
  batchSize: number,
): readonly Item[] {
  const currentByKey = new Map(current.map(item => [item.key, item]));
  const changedItems = target.filter(
    item => !shallowEqual(item, currentByKey.get(item.key)),
  );
  const targetKeys = new Set(target.map(item => item.key));
  const obsoleteItems = current.filter(item => !targetKeys.has(item.key));
  if (changedItems.length <= batchSize && obsoleteItems.length <= batchSize) {
    return target;
  }
  const pendingItems = new Set(changedItems.slice(batchSize));
  return [
    ...target.flatMap(item =>
      pendingItems.has(item) ? (currentByKey.get(item.key) ?? []) : item,
    ),
    ...obsoleteItems.slice(0, -batchSize),
  ];
}

/**
 * Adds or updates `batchSize` of the memoised `items` per frame, from the first. Obsolete items stay
 * at the end, and are removed at the same rate.
 */
export function useIncrementalItems<Item extends {key: string}>(
  items: readonly Item[],
  batchSize: number,
): readonly Item[] {
  return useIncrementalValue(items, {
    initialValue: [],
    getNextValue: (current, target) =>
      applyNextChanges(current, target, batchSize),
    isInterruptible: true,
  });
}
