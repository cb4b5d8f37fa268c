import { useEffect } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { MAX_NOTE_LENGTH } from '../../domain/favorite';
import { limitEdit } from '../../domain/userText';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { editNote, saveNoteDrafts, saveNoteOrReport, STORAGE_HINT } from '../../store/favoritePersistence';
import { selectIsNoteUnsaved, selectNote } from '../../store/favoriteSelectors';
import { typography } from '../../styles/typography';
import { Button } from '../common/Button';
import { SectionCard } from '../common/SectionCard';
import { ErrorMessage } from './ErrorMessage';
import { useFieldProps } from './useFieldProps';

interface NoteSectionProps {
  /** Names a site, a favorite whose site is gone, or a custom waypoint. */
  id: string;
  onFocus?(): void;
}

export function NoteSection({ id, onFocus }: NoteSectionProps) {
  const dispatch = useAppDispatch();
  const fieldProps = useFieldProps(styles.field);
  const note = useAppSelector((state) => selectNote(state, id));
  const isUnsaved = useAppSelector((state) => selectIsNoteUnsaved(state, id));

  useEffect(() => () => void dispatch(saveNoteOrReport(id)), [dispatch, id]);

  // The native `maxLength` is not used, because Android applies it in the middle of a joined emoji.
  function handleChangeText(text: string) {
    void dispatch(editNote(id, limitEdit(note, text, MAX_NOTE_LENGTH)));
  }

  return (
    <SectionCard title="Your note" caption={`${note.length} / ${MAX_NOTE_LENGTH}`}>
      <TextInput
        {...fieldProps}
        aria-label="Your note"
        multiline
        placeholder="Which pullout, road conditions, signal…"
        value={note}
        onChangeText={handleChangeText}
        onFocus={onFocus}
      />
      {isUnsaved && (
        <>
          <ErrorMessage message={`Not saved yet. ${STORAGE_HINT}`} />
          <Button
            label="Retry"
            aria-label="Retry saving your note"
            variant="tonal"
            isCompact
            onPress={() => void dispatch(saveNoteDrafts())}
          />
        </>
      )}
    </SectionCard>
  );
}

// The field scrolls past `maxHeight`, so the card always fits above the keyboard.
const styles = StyleSheet.create({
  field: { ...typography.body, minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
});
