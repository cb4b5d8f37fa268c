import Trash from 'lucide-react-native/icons/trash-2';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { radii, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** A row released beyond this offset, where the whole label shows, is removed. */
const REMOVE_OFFSET = 104;

const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove from favorites' }];

interface SwipeToRemoveProps {
  onPress(): void;
  onRemove(): Promise<void>;
  children: ReactNode;
}

function RemoveBackground({ progress }: { progress: SharedValue<number> }) {
  const styles = useStyles();
  // At rest the red would show as a fringe around the card's corners.
  const visibility = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[styles.background, visibility]}>
      <View style={styles.label}>
        <Icon icon={Trash} color="onError" />
        <Text variant="label" color="onError" isCapped>
          Remove
        </Text>
      </View>
    </Animated.View>
  );
}

const renderBackground = (progress: SharedValue<number>) => <RemoveBackground progress={progress} />;

/** A pressable card that a swipe to the left, or a screen reader's action, removes. */
export function SwipeToRemove({ onPress, onRemove, children }: SwipeToRemoveProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const wasDraggedRef = useRef(false);

  async function removeRow() {
    await onRemove();
    // The list recycles this card for another row, and a failed removal leaves it in place.
    swipeableRef.current?.reset();
    wasDraggedRef.current = false;
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      containerStyle={styles.container}
      childrenContainerStyle={styles.card}
      renderRightActions={renderBackground}
      rightThreshold={REMOVE_OFFSET}
      onSwipeableOpenStartDrag={() => (wasDraggedRef.current = true)}
      onSwipeableClose={() => (wasDraggedRef.current = false)}
      onSwipeableWillOpen={() => void removeRow()}
    >
      <Touchable
        testID="favorite-row"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => void removeRow()}
        onPress={() => {
          if (!wasDraggedRef.current) onPress();
        }}
        style={styles.content}
      >
        {children}
      </Touchable>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { marginHorizontal: spacing.lg, marginBottom: spacing.sm, borderRadius: radii.card },
  card: { borderRadius: radii.card, backgroundColor: colors.surface },
  content: { gap: spacing.sm, padding: spacing.md },
  background: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', backgroundColor: colors.error },
  label: { width: REMOVE_OFFSET, alignItems: 'center', gap: spacing.xs },
}));
