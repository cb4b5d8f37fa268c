import Navigation from 'lucide-react-native/icons/navigation';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Place } from '../../domain/placeLinks';
import type { Landscape } from '../../domain/site';
import { useAppDispatch } from '../../hooks/useStore';
import { openDirections, sendToTripPlanner } from '../../store/handOffs';
import { radii, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { LandscapeArt } from '../art/LandscapeArt';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { DetailTopBar, TOP_BAR_HEIGHT } from './DetailTopBar';

/** The height of the art between the top bar and the content, as a share of the screen's width. */
const ART_CLEAR_RATIO = 0.34;
const MAX_ART_CLEAR_HEIGHT = 240;
const PARALLAX_RATIO = 0.4;

/** Holds the visible section still when one above it changes height. Index 0 is the background. */
const VISIBLE_CONTENT_POSITION = { minIndexForVisible: 1 };

export interface DetailLayoutHandle {
  /** Scrolls `view`, a descendant, to just under the top bar, where the keyboard cannot cover it. */
  scrollToView(view: View): void;
}

interface DetailLayoutProps {
  ref: Ref<DetailLayoutHandle>;
  id: string;
  place: Place;
  landscape: Landscape;
  onBack(): void;
  children: ReactNode;
}

/** The header art, the collapsing top bar, the scrolling content and the pinned actions. */
export function DetailLayout({ ref, id, place, landscape, onBack, children }: DetailLayoutProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<Animated.ScrollView>(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const clearHeight = Math.min(useSafeAreaFrame().width * ART_CLEAR_RATIO, MAX_ART_CLEAR_HEIGHT);
  const topBarBottom = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  const contentTop = topBarBottom + clearHeight;
  const artHeight = contentTop + radii.sheet;
  const parallaxRatio = isMotionReduced ? 0 : PARALLAX_RATIO;

  // A negative offset is an overscroll, which stretches the art so that no gap opens.
  const artStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -Math.max(0, scrollOffset.get()) * parallaxRatio },
      { scale: 1 - Math.min(0, scrollOffset.get()) / artHeight },
    ],
  }));

  useImperativeHandle(ref, () => ({
    scrollToView(view) {
      view.measure((_x, _y, _width, _height, _pageX, pageY) =>
        scrollRef.current?.scrollTo({
          y: scrollOffset.get() + pageY - topBarBottom - spacing.sm,
          animated: !isMotionReduced,
        }),
      );
    },
  }));

  return (
    <View style={styles.screen}>
      <Animated.View style={[styles.art, { height: artHeight }, artStyle]}>
        <LandscapeArt landscape={landscape} />
      </Animated.View>
      <DetailTopBar
        id={id}
        place={place}
        scrollOffset={scrollOffset}
        collapseOffset={clearHeight}
        onBack={onBack}
      />
      {/* Edge-to-edge Android does not resize the window for the keyboard, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <Animated.ScrollView
          ref={scrollRef}
          onScroll={handleScroll}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
          contentContainerStyle={[styles.content, { paddingTop: contentTop + spacing.lg }]}
        >
          <View aria-hidden style={[styles.background, { top: contentTop }]} />
          {children}
        </Animated.ScrollView>
      </KeyboardAvoidingView>
      <ActionBar>
        <View style={styles.actions}>
          <Button
            label="Send to trip planner"
            variant="tonal"
            onPress={() => void dispatch(sendToTripPlanner(place))}
            style={[styles.action, styles.plannerAction]}
          />
          <Button
            label="Directions"
            icon={Navigation}
            onPress={() => void dispatch(openDirections(place))}
            style={styles.action}
          />
        </View>
      </ActionBar>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden' },
  art: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    transformOrigin: 'top',
  },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  background: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  actions: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
  // Takes the spare width, and its own row when large text leaves less than its longest word needs.
  plannerAction: { flexGrow: 4, flexBasis: 144 },
}));
