import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSizes, sizes, spacing } from '../../styles/metrics';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface DetailHeadingProps {
  tags: ReactNode;
  name: string;
  subtitle: string;
  /** A button beside the name. */
  trailing?: ReactNode;
  onShowOnMap(): void;
}

export function DetailHeading({ tags, name, subtitle, trailing, onShowOnMap }: DetailHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.tags}>{tags}</View>
      <View style={styles.nameRow}>
        <Text role="heading" variant="siteTitle" isCapped style={styles.name}>
          {name}
        </Text>
        {trailing}
      </View>
      <View style={styles.subtitleRow}>
        <Text color="textSecondary" style={styles.subtitle}>
          {subtitle}
        </Text>
        <Touchable onPress={onShowOnMap} style={styles.mapButton}>
          <Icon icon={MapIcon} color="primary" size={iconSizes.sm} />
          <Text variant="label" color="primary" isCapped>
            Show on map
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 6 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  subtitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  subtitle: { flexShrink: 1 },
  // The margins absorb most of the height that the touch target adds to the line.
  mapButton: {
    marginVertical: -spacing.sm,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
