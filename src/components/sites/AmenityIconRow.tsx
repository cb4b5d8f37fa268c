import { StyleSheet, View } from 'react-native';

import { AMENITY_LABELS } from '../../domain/labels';
import { AMENITIES, type AmenityFlags } from '../../domain/site';
import { iconSizes } from '../../styles/metrics';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { AMENITY_ICONS } from './amenityIcons';

/** The icons of the amenities that a site is reported to have. */
export function AmenityIconRow({ site }: { site: AmenityFlags }) {
  const amenities = AMENITIES.filter((amenity) => site[amenity]);
  if (amenities.length === 0) {
    return (
      <Text variant="caption" color="textSecondary" isCapped>
        No amenities reported
      </Text>
    );
  }
  return (
    <View style={styles.row}>
      {amenities.map((amenity) => (
        <View key={amenity} accessible role="img" aria-label={AMENITY_LABELS[amenity]}>
          <Icon icon={AMENITY_ICONS[amenity]} color="primary" size={iconSizes.sm} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
