import {renderHook} from '@testing-library/react-native';

import {
  installFakeFrames,
  renderNextFrame,
  renderPendingFrames,
} from '../../tests/support/fakeFrames';
import {useIncrementalItems} from './useIncrementalItems';

const BATCH_SIZE = 2;

/** One item for each character of `keys`. */
function buildItems(keys, label = 'old') {
  return [...keys].map(key => ({key, label}));
}

function renderItems(initialItems) {
  return renderHook(items => useIncrementalItems(items, BATCH_SIZE), {
    initialProps: initialItems,
  });
}

function joinKeys(items) {
  return items.map(item => item.key).join('');
}

beforeEach(installFakeFrames);

it('adds one batch in a frame', async () => {
  const {result} = renderItems(buildItems('abcde'));

  await renderNextFrame();

  expect(joinKeys(result.current)).toBe('ab');
});

it('ends with the given list', async () => {
  const items = buildItems('abcde');
  const {result} = renderItems(items);

  await renderPendingFrames();

  expect(result.current).toBe(items);
});

it('keeps an obsolete item until another has replaced it', async () => {
  const {result, rerender} = renderItems(buildItems('abcd'));
  await renderPendingFrames();

  rerender(buildItems('wxyz'));
  await renderNextFrame();

  expect(joinKeys(result.current)).toBe('wxab');
});

it('removes one batch of obsolete items in a frame', async () => {
  const {result, rerender} = renderItems(buildItems('abcdef'));
  await renderPendingFrames();

  rerender(buildItems('a'));
  await renderNextFrame();

  expect(joinKeys(result.current)).toBe('abcd');
});

it('keeps the previous value of an item whose update is pending', async () => {
  const {result, rerender} = renderItems(buildItems('abc'));
  await renderPendingFrames();

  rerender(buildItems('abc', 'new'));
  await renderNextFrame();

  expect(result.current.map(item => item.label)).toEqual(['new', 'new', 'old']);
});

it('does not count an equal item towards the batch', async () => {
  const {result, rerender} = renderItems(buildItems('abcd'));
  await renderPendingFrames();

  rerender(buildItems('abcdef'));
  await renderNextFrame();

  expect(joinKeys(result.current)).toBe('abcdef');
});

it('ends with the latest list when the list changes between frames', async () => {
  const {result, rerender} = renderItems(buildItems('abcde'));
  await renderNextFrame();

  rerender(buildItems('vwxyz'));
  await renderPendingFrames();

  expect(joinKeys(result.current)).toBe('vwxyz');
});
