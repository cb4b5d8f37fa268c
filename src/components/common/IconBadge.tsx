import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { TONES, type ToneName } from '../../styles/tones';
import { Icon } from './Icon';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: ToneName;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconBadge({ icon, tone = 'primary', size = 36 }: IconBadgeProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
