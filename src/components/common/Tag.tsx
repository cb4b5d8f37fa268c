import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { TONES, type ToneName } from '../../styles/tones';
import { Text } from './Text';

export function Tag({ label, tone }: { label: string; tone: ToneName }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      <Text variant="captionStrong" color={foreground} isCapped>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.tag },
});
