import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, useState } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import type { Photo } from '../../domain/photo';
import { spacing } from '../../styles/metrics';
import { photoPalette } from '../../styles/photoPalette';
import { ThemeContext, themes } from '../../styles/theme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { PhotoCredit } from './PhotoCredit';
import { ViewerImage } from './ViewerImage';

const MAX_ZOOM_SCALE = 3;
const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 800;
const FADE_DISTANCE = 400;

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  onClose(): void;
}

/** A full-screen gallery, dark in both themes. A tap hides or shows the bars. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [areBarsVisible, setAreBarsVisible] = useState(true);
  const photo = photos[index];

  const pullDistance = useSharedValue(0);
  const isClosing = useSharedValue(false);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pullDistance.get(), [0, FADE_DISTANCE], [1, 0], 'clamp'),
  }));

  const toggleBars = useCallback(() => setAreBarsVisible((areVisible) => !areVisible), []);

  // The gallery keeps reporting `released` while the photo returns, so `isClosing` limits `onClose` to one call.
  const handleVerticalPull = useCallback(
    ({ translateY, velocityY, released }: VerticalPullOptions) => {
      'worklet';
      if (isClosing.get()) return;
      pullDistance.set(translateY);
      if (released && (translateY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)) {
        isClosing.set(true);
        scheduleOnRN(onClose);
      }
    },
    [isClosing, onClose, pullDistance],
  );

  return (
    <ThemeContext value={themes.dark}>
      <StatusBar barStyle="light-content" />
      <View
        role="dialog"
        aria-label="Photos"
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={styles.viewer}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]} />
        <View style={styles.gallery}>
          <Gallery
            ref={galleryRef}
            data={photos}
            initialIndex={initialIndex}
            keyExtractor={({ photoId }) => photoId}
            renderItem={(item, itemIndex) => <ViewerImage photo={item} isCurrent={itemIndex === index} />}
            windowSize={3}
            gap={spacing.lg}
            maxScale={MAX_ZOOM_SCALE}
            tapOnEdgeToItem={false}
            onIndexChange={setIndex}
            onTap={toggleBars}
            onVerticalPull={handleVerticalPull}
          />
        </View>
        {areBarsVisible && photo && (
          <>
            <Animated.View style={[styles.bar, styles.topBar, { paddingTop: insets.top }, fadeStyle]}>
              <IconButton icon={X} label="Close" onPress={onClose} />
              <Text variant="button" accessibilityLiveRegion="polite" isCapped style={styles.counter}>
                {`${index + 1} of ${photos.length}`}
              </Text>
              <IconButton
                icon={ChevronLeft}
                label="Previous photo"
                disabled={index === 0}
                onPress={() => galleryRef.current?.setIndex(index - 1)}
              />
              <IconButton
                icon={ChevronRight}
                label="Next photo"
                disabled={index === photos.length - 1}
                onPress={() => galleryRef.current?.setIndex(index + 1)}
              />
            </Animated.View>
            <Animated.View
              style={[styles.bar, styles.bottomBar, { paddingBottom: insets.bottom }, fadeStyle]}
            >
              <ScrollView>
                <PhotoCredit photo={photo} />
              </ScrollView>
            </Animated.View>
          </>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  backdrop: { backgroundColor: photoPalette.viewerBackground },
  gallery: { flex: 1, isolation: 'isolate' },
  bar: { position: 'absolute', left: 0, right: 0, backgroundColor: photoPalette.viewerBar },
  topBar: {
    top: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  bottomBar: { bottom: 0, maxHeight: '40%' },
  counter: { flex: 1 },
});
