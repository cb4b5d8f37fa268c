const FULL_WORDS = new Map([
  ['cg', 'campground'],
  ['ck', 'creek'],
  ['cr', 'creek'],
  ['crk', 'creek'],
  ['cyn', 'canyon'],
  ['e', 'east'],
  ['fk', 'fork'],
  ['ft', 'fort'],
  ['hwy', 'highway'],
  ['lk', 'lake'],
  ['mt', 'mount'],
  ['mtn', 'mountain'],
  ['n', 'north'],
  ['pt', 'point'],
  ['rd', 'road'],
  ['s', 'south'],
  ['spgs', 'springs'],
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['w', 'west'],
]);

/** Starts with a literal space, which Hermes matches twice as fast as a word boundary. */
const ABBREVIATION_PATTERN = new RegExp(` (${[...FULL_WORDS.keys()].join('|')})\\b`, 'g');

/** Spells out the abbreviations of place names in `foldedText`, so "st joe" becomes "saint joe". */
export function expandAbbreviations(foldedText: string): string {
  return ` ${foldedText}`
    .replace(ABBREVIATION_PATTERN, (_match, word: string) => ` ${FULL_WORDS.get(word)}`)
    .slice(1);
}
