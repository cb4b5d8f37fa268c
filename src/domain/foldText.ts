/** Ends each name in the result of `foldNames`. It is a Unicode noncharacter, so no name contains it. */
export const NAME_TERMINATOR = '\uffff';

const ACCENT_OR_APOSTROPHE = /[\u0300-\u036f'`´‘’ʻʼʔ′]/;

/** Characters that Unicode decomposition does not reduce to ASCII letters. */
const SPELLINGS: Readonly<Record<string, string>> = {
  '&': ' and ',
  æ: 'ae',
  đ: 'd',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

function foldCharacter(character: string): string {
  return ACCENT_OR_APOSTROPHE.test(character) ? '' : (SPELLINGS[character] ?? ' ');
}

/** Reduces `text` to lowercase ASCII words and digits, separated by single spaces. */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9 \uffff]/g, foldCharacter)
    .replace(/ {2,}/g, ' ');
}

/**
 * Returns the folded names as one text, with a space before every word and `NAME_TERMINATOR` after every
 * name. Folding one long string is much faster on Hermes than folding each name.
 */
export function foldNames(items: readonly { name: string }[]): string {
  return foldText(` ${items.map(({ name }) => name).join(`${NAME_TERMINATOR} `)}${NAME_TERMINATOR}`);
}

export function foldWords(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+/g) ?? [];
}
