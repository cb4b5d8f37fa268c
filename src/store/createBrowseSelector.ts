import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import type { RootState } from './store';

/** The part of the state that the map, the list and the search read. */
export type BrowseRootState = Pick<RootState, 'browse' | 'catalog' | 'location' | 'settings'> & {
  favorites: Pick<RootState['favorites'], 'favoritesBySiteId' | 'waypointsById'>;
};

/**
 * `createSelector` that keeps only its latest result. The default cache keeps a result for every primitive
 * argument, which would retain one list of sites for each search text ever typed.
 */
export const createBrowseSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<BrowseRootState>();

/** Selector options that return the previous list when its items are equal, so dependents do not rerun. */
export function reuseEqualList<T>(areItemsEqual: (first: T, second: T) => boolean) {
  const resultEqualityCheck = (first: readonly T[], second: readonly T[]) =>
    first.length === second.length &&
    first.every((item, index) => second[index] !== undefined && areItemsEqual(item, second[index]));
  return { memoizeOptions: { resultEqualityCheck } };
}
