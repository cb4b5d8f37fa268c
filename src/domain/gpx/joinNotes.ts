import { MAX_NOTE_LENGTH } from '../favorite';
import { cleanText, truncateText } from '../userText';

/** Returns the nonblank lines, trimmed, with a line break before each. */
function normalizeLines(note: string): string {
  return `\n${cleanText(note).replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '))}`;
}

/**
 * Appends `importedNote` to `existingNote`, cutting only the imported text to fit `MAX_NOTE_LENGTH`.
 * Joining the same note again changes nothing, whether it was appended whole or cut.
 */
export function joinNotes(existingNote: string, importedNote: string): { note: string; isCut: boolean } {
  const existingLines = `${normalizeLines(existingNote)}\n`;
  if (importedNote === '' || existingLines.includes(`${normalizeLines(importedNote)}\n`)) {
    return { note: existingNote, isCut: false };
  }
  // The same note with more lines, as exported from a phone on which it was extended.
  if (importedNote.length <= MAX_NOTE_LENGTH && importedNote.startsWith(`${existingNote}\n`)) {
    return { note: importedNote, isCut: false };
  }

  const prefix = existingNote.trim() === '' ? '' : `${existingNote}\n`;
  const addition = truncateText(importedNote, MAX_NOTE_LENGTH - prefix.length).trimEnd();
  const isCut = addition.length < importedNote.length;
  const isRedundant = isCut && existingLines.includes(normalizeLines(addition));
  return { note: isRedundant ? existingNote : prefix + addition, isCut };
}
