import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { Keyboard, StyleSheet, View } from 'react-native';

import { createPointArea } from '../../domain/chosenArea';
import { parseCoordinates } from '../../domain/coordinates';
import type { ChosenArea } from '../../domain/position';
import { useSearchText } from '../../hooks/useSearchText';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSuggestions } from '../../store/browseSelectors';
import { areaChosen, listBoundsCleared } from '../../store/browseSlice';
import { spacing } from '../../styles/metrics';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { FilterButton } from '../filters/FilterButton';
import { AreaChip } from '../search/AreaChip';
import { SearchField } from '../search/SearchField';
import { getSuggestedAreas } from './getSuggestedAreas';

/** The list itself shows the matching sites, so only towns and coordinates are suggested, as chips. */
export function ListSearchBar() {
  const dispatch = useAppDispatch();
  const search = useSearchText();
  const suggestedAreas = getSuggestedAreas(useAppSelector((state) => selectSuggestions(state, search.text)));
  const hasChosenArea = useAppSelector((state) => state.browse.chosenArea !== null);
  const hasListBounds = useAppSelector((state) => state.browse.listBounds !== null);

  function chooseArea(area: ChosenArea) {
    Keyboard.dismiss();
    search.commitText('');
    dispatch(areaChosen(area));
  }

  function handleSubmit() {
    const coordinate = parseCoordinates(search.text);
    if (coordinate !== null) chooseArea(createPointArea(coordinate));
  }

  return (
    <View style={styles.bar}>
      <View style={styles.fieldRow}>
        <SearchField search={search} onSubmit={handleSubmit} />
        <FilterButton variant="surface" />
      </View>
      {(hasChosenArea || hasListBounds || suggestedAreas.length > 0) && (
        <ChipRow>
          {suggestedAreas.map((area, index) => (
            <Chip
              key={index}
              label={`Sites near ${area.label}`}
              icon={MapPin}
              onPress={() => chooseArea(area)}
            />
          ))}
          <AreaChip />
          {hasListBounds && (
            <Chip
              label="In map view"
              aria-label="In map view, remove"
              icon={MapIcon}
              trailingIcon={X}
              isSelected
              onPress={() => dispatch(listBoundsCleared())}
            />
          )}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  fieldRow: { flexDirection: 'row', gap: spacing.sm, marginHorizontal: spacing.lg },
});
