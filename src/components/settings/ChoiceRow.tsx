import { StyleSheet, View } from 'react-native';
import type { ComponentProps } from 'react';

import { spacing } from '../../styles/metrics';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';

/** A segmented control beside its visible label. */
export function ChoiceRow<Value extends string>(props: ComponentProps<typeof SegmentedControl<Value>>) {
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong">{props.label}</Text>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
