import { useEffect, type ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pulsing group of shapes that holds the space of content that is loading. */
export function Skeleton({ label, style, children }: SkeletonProps) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonShapeProps {
  width?: DimensionValue;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonShape({ width, height, style }: SkeletonShapeProps) {
  const styles = useStyles();
  return <View style={[styles.shape, { width, height }, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  shape: { borderRadius: radii.pill, backgroundColor: colors.surfaceVariant },
}));
