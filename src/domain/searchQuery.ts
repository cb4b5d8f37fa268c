import { expandAbbreviations } from './abbreviations';
import { foldWords } from './foldText';
import { STATE_NAMES } from './states';

/** Holds a pasted map link, whose coordinates can follow several hundred characters. */
export const MAX_QUERY_LENGTH = 500;

/** One way to read a query. "pine co" is both the start of "Pine Cove" and "Pine" in Colorado. */
export type Interpretation =
  | { kind: 'name'; terms: string[] }
  | {
      /** `state`: the query ends with a whole state name or code. `possibleState`: any weaker mention. */
      kind: 'state' | 'possibleState';
      /** The words that remain for the name. Empty when the query is only a state. */
      terms: string[];
      /** Postal codes. */
      states: string[];
    };

const MAX_STATE_WORD_COUNT = 3;
const MIN_STATE_PREFIX_LENGTH = 3;
const COUNTRY_SUFFIX = /,\s*(usa?|united states|canada)\s*$/i;
const GENERIC_WORD = /\b(?:camp(?:ing|ground|site)?s?|cg|dispersed|free|near|in(?= \w)|usa|\d{5})\b/gi;

const STATES = Object.entries(STATE_NAMES).map(([code, name]) => ({ code, name: name.toLowerCase() }));

function findStatesByNameOrCode(words: readonly string[]): string[] {
  const typedCode = words.join('').toUpperCase();
  const typedName = expandAbbreviations(words.join(' '));
  return STATES.filter(({ code, name }) => code === typedCode || name === typedName).map(({ code }) => code);
}

function findStatesByPrefix(words: readonly string[]): string[] {
  const prefix = words.join(' ');
  if (prefix.length < MIN_STATE_PREFIX_LENGTH) return [];
  return STATES.filter(({ name }) => name.startsWith(prefix)).map(({ code }) => code);
}

/** Splits off the longest run of words at one `edge` that `findStates` accepts: West Virginia before Virginia. */
function splitStates(
  words: readonly string[],
  edge: 'start' | 'end',
  findStates: (stateWords: readonly string[]) => string[],
): { terms: string[]; states: string[] } | null {
  for (let count = Math.min(MAX_STATE_WORD_COUNT, words.length); count > 0; count--) {
    const states = findStates(edge === 'start' ? words.slice(0, count) : words.slice(-count));
    const nameWords = edge === 'start' ? words.slice(count) : words.slice(0, -count);
    if (states.length > 0) return { terms: nameWords.map(expandAbbreviations), states };
  }
  return null;
}

/** Returns every interpretation of `query`. A query without letters or digits has none. */
export function interpretQuery(query: string): Interpretation[] {
  const text = query.slice(0, MAX_QUERY_LENGTH).replace(COUNTRY_SUFFIX, '');
  const words = foldWords(text);
  if (words.length === 0) return [];

  const trailingState = splitStates(words, 'end', findStatesByNameOrCode);
  const interpretations: Interpretation[] = trailingState ? [{ kind: 'state', ...trailingState }] : [];
  const wordsAfterComma = foldWords(text.split(',').slice(1).pop() ?? '');
  if (trailingState && findStatesByNameOrCode(wordsAfterComma).length > 0) return interpretations;

  const terms = words.map(expandAbbreviations);
  interpretations.push({ kind: 'name', terms });

  // The last word may be unfinished: "st" is "saint" and also the start of "stone".
  const unfinishedTerms = [...terms.slice(0, -1), ...words.slice(-1)];
  if (unfinishedTerms.join() !== terms.join()) interpretations.push({ kind: 'name', terms: unfinishedTerms });

  // A leading state is read from the expanded terms, so "mt baldy" is a mount and not Montana.
  const possibleStates = [
    splitStates(words, 'end', findStatesByPrefix),
    splitStates(terms, 'start', findStatesByNameOrCode),
  ];
  for (const possibleState of possibleStates) {
    if (possibleState) interpretations.push({ kind: 'possibleState', ...possibleState });
  }
  return interpretations;
}

/** Returns the postal code of the state whose whole name or code ends `query`. */
export function findNamedState(query: string): string | null {
  const [first] = interpretQuery(query);
  return first?.kind === 'state' ? (first.states[0] ?? null) : null;
}

/** Returns the results for `query` or, without any, for `query` less its ZIP code and words such as "camping". */
export function searchWithFallback<Result>(query: string, search: (query: string) => Result[]): Result[] {
  const results = search(query);
  if (results.length > 0) return results;
  const specificQuery = query.replace(GENERIC_WORD, ' ');
  return specificQuery === query ? results : search(specificQuery);
}
