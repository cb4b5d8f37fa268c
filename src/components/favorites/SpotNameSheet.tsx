import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { cleanName, MAX_NAME_LENGTH } from '../../domain/savedPlace';
import { limitEdit } from '../../domain/userText';
import { STORAGE_HINT } from '../../store/favoritePersistence';
import { spacing } from '../../styles/metrics';
import { typography } from '../../styles/typography';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { ErrorMessage } from './ErrorMessage';
import { SheetTextInput } from './SheetTextInput';
import { useFieldProps } from './useFieldProps';

interface SpotNameSheetProps {
  title: string;
  initialName: string;
  isOpen: boolean;
  onClose(): void;
  /** Closes the sheet on success. When it rejects, the sheet shows the failure and keeps the name. */
  onSubmit(name: string): Promise<void>;
  /** Shown above the field. */
  children?: ReactNode;
}

interface FormState {
  name: string;
  status: 'editing' | 'saving' | 'closing';
  error?: string;
}

/** Asks for a spot's name, and asks again before discarding what was typed. */
export function SpotNameSheet({
  title,
  initialName,
  isOpen,
  onClose,
  onSubmit,
  children,
}: SpotNameSheetProps) {
  const fieldProps = useFieldProps(styles.field);
  const initialForm: FormState = { name: initialName, status: 'editing' };
  const [{ name, status, error }, setForm] = useState(initialForm);

  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setForm(initialForm);
  }

  async function submitName() {
    if (status === 'saving') return;
    if (cleanName(name) === '') return setForm({ name, status, error: 'Give this spot a name.' });
    setForm({ name, status: 'saving' });
    try {
      await onSubmit(cleanName(name));
      Keyboard.dismiss();
    } catch {
      setForm({ name, status: 'editing', error: `Couldn’t save this spot. ${STORAGE_HINT}` });
    }
  }

  function requestClose() {
    Keyboard.dismiss();
    if (cleanName(name) === initialName) onClose();
    else setForm({ name, status: 'closing' });
  }

  const resumeEditing = () => setForm({ name, status: 'editing' });
  const isClosing = isOpen && status === 'closing';

  return (
    <>
      <Sheet title={title} isOpen={isOpen && !isClosing} onClose={requestClose}>
        {children}
        <View style={styles.fieldGroup}>
          <Text variant="label">Name</Text>
          <SheetTextInput
            {...fieldProps}
            aria-label="Name"
            autoCapitalize="words"
            enterKeyHint="done"
            placeholder="Creek pullout"
            value={name}
            onChangeText={(text) => setForm({ name: limitEdit(name, text, MAX_NAME_LENGTH), status })}
            onSubmitEditing={() => void submitName()}
          />
          {error !== undefined && <ErrorMessage message={error} />}
        </View>
        <Button label="Save" disabled={status === 'saving'} onPress={() => void submitName()} />
      </Sheet>
      <Sheet title="Discard this name?" isOpen={isClosing} onClose={resumeEditing}>
        <Text color="textSecondary">What you typed hasn’t been saved.</Text>
        <Button label="Discard" variant="destructive" onPress={onClose} />
        <Button label="Keep editing" variant="tonal" onPress={resumeEditing} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  fieldGroup: { gap: spacing.sm },
  field: { fontSize: typography.rowTitle.fontSize },
});
