import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { Text } from '../common/Text';

interface FilterSliderProps {
  label: string;
  value: number;
  /** The value as the user reads it, for screen readers. */
  valueText: string;
  maximum: number;
  step: number;
  startCaption: string;
  endCaption: string;
  disabled?: boolean;
  onChange(value: number): void;
}

export function FilterSlider({
  label,
  value,
  valueText,
  maximum,
  step,
  startCaption,
  endCaption,
  disabled = false,
  onChange,
}: FilterSliderProps) {
  const { colors } = useTheme();
  const activeColor = disabled ? colors.border : colors.primary;
  return (
    <View>
      {/* The slider is not a `View`, so the phone reads only the `accessibility*` props. */}
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        aria-disabled={disabled}
        disabled={disabled}
        tapToSeek
        value={value}
        minimumValue={0}
        maximumValue={maximum}
        step={step}
        minimumTrackTintColor={activeColor}
        maximumTrackTintColor={colors.border}
        thumbTintColor={activeColor}
        onValueChange={(newValue) => onChange(Math.round(newValue))}
        style={styles.slider}
      />
      <View aria-hidden style={styles.captions}>
        <Text variant="caption" color="textSecondary">
          {startCaption}
        </Text>
        <Text variant="caption" color="textSecondary">
          {endCaption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
  captions: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -6 },
});
