import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Place } from '../../domain/placeLinks';
import { useAppDispatch } from '../../hooks/useStore';
import { sharePlace } from '../../store/handOffs';
import { radii, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { FavoriteButton } from '../favorites/FavoriteButton';

export const TOP_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

const FADE_DISTANCE = 40;

/** The distance from the top of the content to the middle of the name's first line. */
const NAME_OFFSET = 60;

interface DetailTopBarProps {
  id: string;
  place: Place;
  scrollOffset: SharedValue<number>;
  /** The scroll offset at which the content reaches the bar. */
  collapseOffset: number;
  onBack(): void;
}

/** Round buttons over the header art, which turn into a title bar as the content scrolls under them. */
export function DetailTopBar({ id, place, scrollOffset, collapseOffset, onBack }: DetailTopBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();

  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(collapseOffset - scrollOffset.get(), [0, FADE_DISTANCE], [1, 0], 'clamp'),
  }));
  const discStyle = useAnimatedStyle(() => ({
    opacity: interpolate(collapseOffset - scrollOffset.get(), [0, FADE_DISTANCE / 2], [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get() - collapseOffset,
      [NAME_OFFSET - FADE_DISTANCE / 2, NAME_OFFSET],
      [0, 1],
      'clamp',
    ),
  }));

  const renderOnDisc = (button: ReactNode) => (
    <View>
      <Animated.View style={[StyleSheet.absoluteFill, styles.disc, discStyle]} />
      {button}
    </View>
  );

  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]} />
      {renderOnDisc(<IconButton icon={ChevronLeft} label="Back" onPress={onBack} />)}
      <Animated.View aria-hidden style={[styles.title, titleStyle]}>
        <Text variant="sectionTitle" numberOfLines={1} isCapped>
          {place.name}
        </Text>
      </Animated.View>
      {renderOnDisc(
        <IconButton icon={Share} label="Share" onPress={() => void dispatch(sharePlace(place))} />,
      )}
      {renderOnDisc(<FavoriteButton id={id} variant="plain" />)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floating }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  background: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  disc: { ...floating, borderRadius: radii.pill },
  title: { flex: 1 },
}));
