import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { MAP_TYPES, type MapType } from '../../domain/preferences';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { preferencesChanged } from '../../store/settingsSlice';
import { radii, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { MapPreview } from '../art/MapPreview';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const MAP_TYPE_LABELS: Record<MapType, string> = {
  roadmap: 'Road',
  satellite: 'Satellite',
  terrain: 'Terrain',
  osm: 'OpenStreetMap',
};

export function MapTypePicker() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const selectedMapType = useAppSelector((state) => state.settings.preferences.mapType);

  return (
    <View role="radiogroup" aria-label="Map type" style={styles.grid}>
      {MAP_TYPES.map((mapType) => {
        const isSelected = mapType === selectedMapType;
        return (
          <Touchable
            key={mapType}
            role="radio"
            aria-checked={isSelected}
            onPress={() => dispatch(preferencesChanged({ mapType }))}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={styles.preview}>
                <MapPreview mapType={mapType} />
              </View>
              {isSelected && (
                <View style={styles.checkMark}>
                  <Icon icon={Check} color="onPrimary" size={14} />
                </View>
              )}
            </View>
            <Text variant="label" color={isSelected ? 'primary' : 'text'} isCapped style={styles.label}>
              {MAP_TYPE_LABELS[mapType]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, rowGap: spacing.sm },
  option: { flexGrow: 1, flexBasis: '40%', gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.card },
  selectedRing: { borderColor: colors.primary },
  preview: { height: 56, borderRadius: radii.tile, overflow: 'hidden' },
  checkMark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  label: { textAlign: 'center' },
}));
