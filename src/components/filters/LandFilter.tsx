import Car from 'lucide-react-native/icons/car';
import { StyleSheet, View } from 'react-native';

import { LAND_TYPE_LABELS } from '../../domain/labels';
import { LAND_TYPES, type LandType } from '../../domain/site';
import { spacing } from '../../styles/metrics';
import { ToggleChip } from '../common/Chip';
import { Divider } from '../common/Divider';
import { FilterCard } from './FilterCard';
import type { FilterControlProps } from './filterControl';
import { SwitchRow } from './SwitchRow';

export function LandFilter({ draft, onChange }: FilterControlProps) {
  function toggleLandType(landType: LandType) {
    const otherLandTypes = draft.landTypes.filter((other) => other !== landType);
    onChange({
      landTypes: draft.landTypes.includes(landType) ? otherLandTypes : [...otherLandTypes, landType],
    });
  }

  return (
    <FilterCard title="Land and access">
      <View style={styles.chips}>
        {LAND_TYPES.map((landType) => (
          <ToggleChip
            key={landType}
            label={LAND_TYPE_LABELS[landType]}
            isSelected={draft.landTypes.includes(landType)}
            onPress={() => toggleLandType(landType)}
          />
        ))}
      </View>
      <Divider />
      <SwitchRow
        icon={Car}
        label="Hide hike-in and boat-in sites"
        isOn={draft.hideHikeAndBoatIn}
        onToggle={() => onChange({ hideHikeAndBoatIn: !draft.hideHikeAndBoatIn })}
      />
    </FilterCard>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginBottom: spacing.xs },
});
