import { joinNotes } from './joinNotes';

describe('joinNotes', () => {
  it.each([
    ['fills an empty note', '', 'Windy', 'Windy'],
    ['keeps the note when the file has none', 'Shady', '', 'Shady'],
    ['puts the existing note first', 'Shady', 'Windy', 'Shady\nWindy'],
    ['skips a note that is already there', 'Shady\nWindy', 'Windy', 'Shady\nWindy'],
    ['ignores spacing and control characters', 'Shady\u0007 \n', 'Shady', 'Shady\u0007 \n'],
    ['adds a note that is only part of a line', 'No water', 'water', 'No water\nwater'],
    ['takes an extended copy without repeating it', 'Shady', 'Shady\nWindy', 'Shady\nWindy'],
  ])('%s', (_title, existingNote, importedNote, expected) => {
    expect(joinNotes(existingNote, importedNote)).toEqual({ note: expected, isCut: false });
  });

  it.each([
    ['a long new note', '', 'b'.repeat(600), 'b'.repeat(500)],
    ['only the imported text', 'a'.repeat(495), 'Windy after noon', `${'a'.repeat(495)}\nWind`],
    ['before an emoji', 'a'.repeat(495), 'Hi 🌲 there', `${'a'.repeat(495)}\nHi`],
    ['everything when the note is full', 'a'.repeat(500), 'Windy', 'a'.repeat(500)],
  ])('cuts %s', (_title, existingNote, importedNote, expected) => {
    expect(joinNotes(existingNote, importedNote)).toEqual({ note: expected, isCut: true });
  });
});
