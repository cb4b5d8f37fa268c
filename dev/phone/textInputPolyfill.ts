import { TextInput } from 'react-native';

// react-native-web has only the deprecated `currentlyFocusedField`, and BottomSheetTextInput calls its successor.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
