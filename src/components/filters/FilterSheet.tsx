import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { FilterSettings } from '../../domain/filterSettings';
import { formatCount } from '../../domain/units';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectFilterCounts } from '../../store/browseSelectors';
import { filtersApplied, filtersReset } from '../../store/settingsSlice';
import { spacing } from '../../styles/metrics';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { AmenityFilter } from './AmenityFilter';
import { DistanceFilter } from './DistanceFilter';
import { ElevationFilter } from './ElevationFilter';
import { LandFilter } from './LandFilter';
import { MonthFilter } from './MonthFilter';

function ApplyButton({ draft, onPress }: { draft: FilterSettings; onPress(): void }) {
  const total = useAppSelector((state) => selectFilterCounts(state, draft).total);
  return (
    <Button
      label={total === 0 ? 'Apply · no sites match' : `Apply · ${formatCount(total, 'site')}`}
      onPress={onPress}
      style={styles.applyButton}
    />
  );
}

/** The sheet covers the search field, whose text also limits every count. */
function SearchScopeNote() {
  const searchText = useAppSelector((state) => state.browse.searchText.trim());
  if (searchText === '') return null;
  return (
    <Text variant="secondary" color="textSecondary">
      {`Counting only the sites that match “${searchText}”.`}
    </Text>
  );
}

export function FilterSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const dispatch = useAppDispatch();
  const appliedFilters = useAppSelector((state) => state.settings.filters);
  const [editedFilters, setEditedFilters] = useState<FilterSettings | null>(null);
  const draft = editedFilters ?? appliedFilters;
  const controlProps = {
    draft,
    onChange: (changes: Partial<FilterSettings>) =>
      setEditedFilters((edited) => ({ ...(edited ?? appliedFilters), ...changes })),
  };

  function handleClose() {
    setEditedFilters(null);
    onClose();
  }

  function handleReset() {
    setEditedFilters(null);
    dispatch(filtersReset());
  }

  function handleApply() {
    dispatch(filtersApplied(draft));
    handleClose();
  }

  return (
    <Sheet
      title="Filters"
      isOpen={isOpen}
      onClose={handleClose}
      footer={
        <>
          <Button label="Reset" variant="tonal" onPress={handleReset} />
          <ApplyButton draft={draft} onPress={handleApply} />
        </>
      }
    >
      <SearchScopeNote />
      <AmenityFilter {...controlProps} />
      <DistanceFilter {...controlProps} />
      <LandFilter {...controlProps} />
      <MonthFilter {...controlProps} />
      <ElevationFilter {...controlProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  applyButton: { flex: 1, paddingHorizontal: spacing.sm },
});
