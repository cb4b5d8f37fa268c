import { cleanText, limitEdit, truncateText } from './userText';

describe('truncateText', () => {
  it.each([
    ['a surrogate pair', '🌲'],
    ['a skin tone', '👍🏽'],
    ['a family', '👨‍👩‍👧‍👦'],
    ['a flag', '🇺🇸'],
    ['a tag flag', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'],
    ['a keycap', '1️⃣'],
    ['a combining accent', 'n\u0303'],
  ])('keeps or drops %s whole', (_kind, grapheme) => {
    const text = `ab${grapheme}${grapheme}`;
    expect(truncateText(text, grapheme.length + 1)).toBe('ab');
    expect(truncateText(text, text.length - 1)).toBe(`ab${grapheme}`);
  });
});

describe('limitEdit', () => {
  it.each([
    ['accepts an edit that fits', 'abc', 'abcde', 'abcde'],
    ['shortens a paste at the end', 'abc', 'abc12345', 'abc12'],
    ['shortens a paste in the middle', 'abc', 'a12345bc', 'a12bc'],
    ['ignores typing into full text', 'abcde', 'ab1cde', 'abcde'],
    ['drops an emoji that does not fit', 'abcd', 'ab🌲cd', 'abcd'],
    ['shortens a replacement', 'abcde', '1234567', '12345'],
  ])('%s', (_title, previousText, editedText, expected) => {
    expect(limitEdit(previousText, editedText, 5)).toBe(expected);
  });
});

describe('cleanText', () => {
  it('keeps only the visible text', () => {
    expect(cleanText(' a\u0000\u0007b\r\nc\ud83c 🌲\n')).toBe('ab\nc 🌲');
  });
});
