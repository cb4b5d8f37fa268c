import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { toastDismissed } from '../../store/toastSlice';
import { radii, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 8000;

/** Clears the tab bar and Site Detail's action bar. */
const BOTTOM_BAR_CLEARANCE = 80;

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast.current);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => dispatch(toastDismissed()), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, toast]);

  if (toast === null) return null;
  const { message, button } = toast;
  const bottom = insets.bottom + Math.max(BOTTOM_BAR_CLEARANCE, keyboardHeight + spacing.sm);

  return (
    <View role="alert" style={[styles.toast, { bottom }]}>
      <Text color="onInverseSurface" isCapped style={styles.message}>
        {message}
      </Text>
      {button && (
        <Touchable
          style={styles.button}
          onPress={() => {
            dispatch(toastDismissed());
            dispatch(button.action);
          }}
        >
          <Text variant="bodyStrong" color="inversePrimary" isCapped>
            {button.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floating }) => ({
  toast: {
    ...floating,
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  button: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
