import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { SHEET_HANDLE_HEIGHT, SheetHandle } from '../common/SheetHandle';

const BOTTOM_MARGIN = spacing.md;
const MAX_WINDOW_FRACTION = 0.5;

interface MapCardProps {
  label: string;
  onClose(): void;
  /** Reports the height of the map's bottom edge that the card covers. */
  onHeightChange(height: number): void;
  children: ReactNode;
}

/** The card that floats over the bottom of the map. Swiping it down closes it. */
export function MapCard({ label, onClose, onHeightChange, children }: MapCardProps) {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  return (
    <BottomSheet
      detached
      enablePanDownToClose
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      bottomInset={BOTTOM_MARGIN}
      maxDynamicContentSize={maxHeight}
      style={styles.sheet}
      backgroundStyle={styles.background}
      handleComponent={SheetHandle}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View
          role="region"
          aria-label={label}
          aria-live="polite"
          onAccessibilityEscape={onClose}
          onLayout={({ nativeEvent }) =>
            onHeightChange(
              Math.min(maxHeight, nativeEvent.layout.height + SHEET_HANDLE_HEIGHT) + BOTTOM_MARGIN,
            )
          }
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ floating }) => ({
  sheet: { marginHorizontal: spacing.md },
  background: { ...floating, borderRadius: radii.sheet },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
