/** Letters that Unicode decomposition does not reduce to ASCII. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
  æ: 'ae',
  đ: 'd',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`´‘’ʻʼʔ′]/g;

/**
 * Reduces each line of `text` to lowercase ASCII words and digits, separated by single spaces. Folding many
 * names as the lines of one text is much faster on Hermes than folding them one by one.
 */
function foldLines(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(/[æđłøœß]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/&/g, ' and ')
    .replace(/[^a-z0-9\n ]+/g, ' ')
    .replace(/ {2,}/g, ' ');
}

/** Returns the folded names, one a line. A space precedes every word, including the first of a line. */
export function foldNames(items: readonly { name: string }[]): string {
  return foldLines(` ${items.map(({ name }) => name.replaceAll('\n', ' ')).join('\n ')}`);
}

export function foldWords(text: string): string[] {
  return foldLines(text).match(/\S+/g) ?? [];
}
