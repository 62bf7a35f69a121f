import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';

/** Keeps only the latest result. `createSelector` would keep a list for every minute and every query. */
export const createLatestSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});
