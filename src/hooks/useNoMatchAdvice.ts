import { searchSites } from '../domain/search';
import { listBoundsCleared, searchTextChanged } from '../store/browseSlice';
import { selectMatchingSites } from '../store/browseSelectors';
import { filtersReset } from '../store/settingsSlice';
import type { RootState } from '../store/store';
import { useAppDispatch, useAppSelector } from './useStore';

const ADVICE_BY_CAUSE = {
  search: {
    title: 'No sites match your search',
    message: 'Check the spelling, or look for sites near a town instead.',
    label: 'Clear search',
    action: searchTextChanged(''),
  },
  filters: {
    title: 'No sites match your filters',
    message: 'A filter keeps only the sites that are reported to have it. Try fewer.',
    label: 'Reset filters',
    action: filtersReset(),
  },
  bounds: {
    title: 'No sites in this part of the map',
    message: 'Move the map, or look through every site.',
    label: 'Show all sites',
    action: listBoundsCleared(),
  },
};

function selectCause(state: RootState): keyof typeof ADVICE_BY_CAUSE {
  if (selectMatchingSites(state).length > 0) return 'bounds';
  return searchSites(state.catalog.sites, state.browse.searchText).length === 0 ? 'search' : 'filters';
}

/** For a map or list with no sites: says what emptied it, and offers the button that undoes that. */
export function useNoMatchAdvice() {
  const dispatch = useAppDispatch();
  const { title, message, label, action } = ADVICE_BY_CAUSE[useAppSelector(selectCause)];
  return { title, message, button: { label, onPress: () => dispatch(action) } };
}
