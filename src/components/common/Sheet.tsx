import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { radii, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { ActionBar } from './ActionBar';
import { IconButton } from './IconButton';
import { SheetHandle } from './SheetHandle';
import { SheetContainer } from './SheetProvider';
import { Text } from './Text';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** Pinned under the scrolling content. A sheet with a footer is full height; any other fits its content. */
  footer?: ReactNode;
  /** Leaves the screen behind undimmed, for a sheet whose controls change that screen. */
  isBackdropClear?: boolean;
  children: ReactNode;
}

function Backdrop({ isClear = false, ...props }: BottomSheetBackdropProps & { isClear?: boolean }) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      style={[props.style, isClear ? styles.clearBackdrop : styles.backdrop]}
    />
  );
}

function ClearBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop {...props} isClear />;
}

/** A modal bottom sheet. Its content renders outside the navigator, so it has no navigation context. */
export function Sheet({ title, isOpen, onClose, footer, isBackdropClear = false, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  // The modal stays mounted until its closing animation ends. Each opening gets a new modal, because
  // one that receives `dismiss` while closed never presents again.
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  // A gesture calls the `onDismiss` of an earlier render, so the handler reads the current props from a ref.
  const propsRef = useRef({ isOpen, onClose });
  useLayoutEffect(() => {
    propsRef.current = { isOpen, onClose };
  });

  function handleDismiss() {
    setIsMounted(false);
    if (propsRef.current.isOpen) propsRef.current.onClose();
  }

  if (!isMounted) return null;

  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="sheetTitle" isCapped style={styles.title}>
        {title}
      </Text>
      <IconButton icon={X} label="Close" color="textSecondary" onPress={onClose} />
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + spacing.sm}
      enableDynamicSizing={!footer}
      enableContentPanningGesture={!footer}
      snapPoints={footer ? FULL_HEIGHT_SNAP_POINTS : undefined}
      keyboardBlurBehavior="restore"
      containerComponent={SheetContainer}
      backdropComponent={isBackdropClear ? ClearBackdrop : Backdrop}
      backgroundStyle={styles.background}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      {footer ? (
        <View role="dialog" aria-label={title} onAccessibilityEscape={onClose} style={styles.fullHeight}>
          {header}
          <BottomSheetScrollView>
            <View style={styles.content}>{children}</View>
          </BottomSheetScrollView>
          <ActionBar>{footer}</ActionBar>
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={{ paddingBottom: insets.bottom }}
          >
            {header}
            <View style={styles.content}>{children}</View>
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors, floating }) => ({
  backdrop: { backgroundColor: colors.scrim },
  clearBackdrop: { backgroundColor: 'transparent' },
  background: { ...floating, borderRadius: radii.sheet, backgroundColor: colors.background },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
