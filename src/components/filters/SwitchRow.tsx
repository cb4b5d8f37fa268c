import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { formatCount, formatInteger } from '../../domain/units';
import { radii, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface SwitchRowProps {
  icon: LucideIcon;
  label: string;
  /** The number of sites that match with this switch on. */
  siteCount?: number;
  isOn: boolean;
  onToggle(): void;
}

/** The whole row is the switch. */
export function SwitchRow({ icon, label, siteCount, isOn, onToggle }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={siteCount === undefined ? label : `${label}, ${formatCount(siteCount, 'site')}`}
      onPress={onToggle}
      style={styles.row}
    >
      <Icon icon={icon} color="primary" />
      <Text style={styles.label}>{label}</Text>
      {siteCount !== undefined && (
        <Text variant="secondary" color="textSecondary" isCapped>
          {formatInteger(siteCount)}
        </Text>
      )}
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.mapControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
  track: { width: 46, padding: 3, borderRadius: radii.pill, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
