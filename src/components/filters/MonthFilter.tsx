import { StyleSheet, View } from 'react-native';

import { COMFORTABLE_MAX_HIGH_F, COMFORTABLE_MIN_HIGH_F, MONTH_NAMES } from '../../domain/climate';
import { convertFahrenheitToCelsius, formatDegrees, formatTemperature } from '../../domain/units';
import { useUnits } from '../../hooks/useUnits';
import { spacing } from '../../styles/metrics';
import { ToggleChip } from '../common/Chip';
import { FilterCard } from './FilterCard';
import type { FilterControlProps } from './filterControl';

export function MonthFilter({ draft, onChange }: FilterControlProps) {
  const units = useUnits();
  const minHigh = formatDegrees(convertFahrenheitToCelsius(COMFORTABLE_MIN_HIGH_F), units);
  const maxHigh = formatTemperature(convertFahrenheitToCelsius(COMFORTABLE_MAX_HIGH_F), units);
  return (
    <FilterCard
      title="Comfortable in"
      value={draft.comfortableMonth === null ? 'Any month' : MONTH_NAMES[draft.comfortableMonth]}
      hint={`Typical highs of ${minHigh}–${maxHigh} and lows above freezing. Estimated for US sites.`}
    >
      <View style={styles.grid}>
        {MONTH_NAMES.map((name, month) => {
          const isSelected = draft.comfortableMonth === month;
          return (
            <View key={name} style={styles.cell}>
              <ToggleChip
                label={name.slice(0, 3)}
                aria-label={`Comfortable in ${name}`}
                isSelected={isSelected}
                onPress={() => onChange({ comfortableMonth: isSelected ? null : month })}
              />
            </View>
          );
        })}
      </View>
    </FilterCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '22%' },
});
