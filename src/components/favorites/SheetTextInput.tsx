import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { TextInput, type TextInputProps } from 'react-native';

/**
 * The only field of a sheet. The sheet rises above the keyboard while the field has focus. This follows the
 * library's keyboard guide for custom inputs; its own input adds node-handle tracking for several fields.
 */
export function SheetTextInput(props: Omit<TextInputProps, 'onFocus' | 'onBlur'>) {
  const { animatedKeyboardState } = useBottomSheetInternal();
  const setTarget = (target: number | undefined) =>
    animatedKeyboardState.set((state) => ({ ...state, target }));
  return (
    <TextInput
      {...props}
      onFocus={(event) => setTarget(event.nativeEvent.target)}
      onBlur={() => setTarget(undefined)}
    />
  );
}
