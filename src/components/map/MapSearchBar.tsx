import { useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createTownArea } from '../../domain/chosenArea';
import type { Coordinate } from '../../domain/geo';
import { getStateName } from '../../domain/states';
import type { Suggestion } from '../../domain/suggestions';
import { useBackButton } from '../../hooks/useBackButton';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import type { MapCameraControls } from '../../hooks/useMapCamera';
import { useSearchText } from '../../hooks/useSearchText';
import { useAppDispatch, useAppSelector, useAppStore } from '../../hooks/useStore';
import { selectMatchingSites, selectSuggestions } from '../../store/browseSelectors';
import { areaChosen, pinSelected } from '../../store/browseSlice';
import { spacing } from '../../styles/metrics';
import { ChipRow } from '../common/ChipRow';
import { FilterButton } from '../filters/FilterButton';
import { QuickFilterChips } from '../filters/QuickFilterChips';
import { AreaChip } from '../search/AreaChip';
import { SearchField } from '../search/SearchField';
import { SuggestionList } from '../search/SuggestionList';

interface MapSearchBarProps {
  camera: MapCameraControls;
  isScreenFocused: boolean;
  onPointChosen(coordinate: Coordinate): void;
  /** Banners and notices, shown under the chips. */
  children: ReactNode;
}

export function MapSearchBar({ camera, isScreenFocused, onPointChosen, children }: MapSearchBarProps) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const search = useSearchText();
  const suggestions = useAppSelector((state) => selectSuggestions(state, search.text));
  const hasChosenArea = useAppSelector((state) => state.browse.chosenArea !== null);

  const [isEditing, setIsEditing] = useState(false);
  if (isEditing && !isScreenFocused) setIsEditing(false);
  const isSuggesting = isEditing && search.text.trim() !== '';

  function stopEditing() {
    setIsEditing(false);
    Keyboard.dismiss();
  }

  function showMatchingSites() {
    dispatch(pinSelected(null));
    camera.showAll(selectMatchingSites(store.getState()));
  }

  function selectSuggestion(suggestion: Suggestion) {
    stopEditing();
    search.commitText(suggestion.kind === 'state' ? getStateName(suggestion.state) : '');
    switch (suggestion.kind) {
      case 'site':
        dispatch(pinSelected(suggestion.site.id));
        return camera.showSite(suggestion.site);
      case 'town':
        return dispatch(areaChosen(createTownArea(suggestion.town)));
      case 'state':
        return showMatchingSites();
      case 'coordinate':
        return onPointChosen(suggestion.coordinate);
    }
  }

  /** Takes the first suggestion, unless that is one of several matching sites. */
  function handleSubmit() {
    const [first] = suggestions;
    if (first === undefined) return;
    if (first.kind === 'site' && selectMatchingSites(store.getState()).length > 1) {
      stopEditing();
      showMatchingSites();
    } else {
      selectSuggestion(first);
    }
  }

  useBackButton(isSuggesting, stopEditing);

  return (
    <View
      style={[
        styles.overlay,
        { paddingTop: insets.top + spacing.sm, paddingBottom: keyboardHeight + spacing.sm },
      ]}
    >
      {isSuggesting && (
        <Pressable
          role="button"
          aria-label="Close suggestions"
          onPress={stopEditing}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.fieldRow}>
        <SearchField search={search} isFloating onEdit={() => setIsEditing(true)} onSubmit={handleSubmit} />
        <FilterButton variant="floating" />
      </View>
      {isSuggesting ? (
        <SuggestionList suggestions={suggestions} onSelect={selectSuggestion} />
      ) : (
        <>
          {/* The key scrolls the row back to the area's chip when one appears. */}
          <ChipRow key={String(hasChosenArea)}>
            <AreaChip isFloating />
            <QuickFilterChips />
          </ChipRow>
          {children}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  fieldRow: { flexDirection: 'row', gap: spacing.sm, marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
