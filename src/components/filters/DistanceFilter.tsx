import { StyleSheet } from 'react-native';

import { MAX_DISTANCE_MI } from '../../domain/filterSettings';
import { formatWholeDistance } from '../../domain/units';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useUnits } from '../../hooks/useUnits';
import { selectOrigin } from '../../store/browseSelectors';
import { openSystemSettings } from '../../store/handOffs';
import { requestLocation } from '../../store/locationSlice';
import type { RootState } from '../../store/store';
import { spacing } from '../../styles/metrics';
import { Button } from '../common/Button';
import { FilterCard } from './FilterCard';
import type { FilterControlProps } from './filterControl';
import { FilterSlider } from './FilterSlider';

const STEP_MI = 5;

function selectHint({ browse, location }: RootState): string {
  if (browse.chosenArea !== null) return `In a straight line from ${browse.chosenArea.label}.`;
  if (location.anchor !== null) return 'In a straight line from you.';
  if (location.permission === 'denied')
    return 'Location is off. Turn it on, or search for a town, to filter by distance.';
  if (location.status === 'locating') return 'Finding your location…';
  return 'Ignored until your location is known or you search for a town.';
}

export function DistanceFilter({ draft, onChange }: FilterControlProps) {
  const dispatch = useAppDispatch();
  const units = useUnits();
  const hint = useAppSelector(selectHint);
  const hasOrigin = useAppSelector((state) => selectOrigin(state) !== null);
  const isDenied = useAppSelector((state) => state.location.permission === 'denied');
  const isDisabled = isDenied && !hasOrigin;
  const distanceMi = isDisabled ? 0 : draft.maxDistanceMi;
  const valueText = distanceMi === 0 ? 'Any' : formatWholeDistance(distanceMi, units);

  return (
    <FilterCard title="Maximum distance" value={isDisabled ? undefined : valueText} hint={hint}>
      <FilterSlider
        label="Maximum distance"
        value={distanceMi}
        valueText={valueText}
        maximum={MAX_DISTANCE_MI}
        step={STEP_MI}
        startCaption="Any"
        endCaption={formatWholeDistance(MAX_DISTANCE_MI, units)}
        disabled={isDisabled}
        onChange={(maxDistanceMi) => onChange({ maxDistanceMi })}
      />
      {!hasOrigin && (
        <Button
          label={isDenied ? 'Open settings' : 'Use my location'}
          variant="tonal"
          isCompact
          onPress={() => (isDenied ? dispatch(openSystemSettings()) : dispatch(requestLocation()))}
          style={styles.button}
        />
      )}
    </FilterCard>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: spacing.xs } });
