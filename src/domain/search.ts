import { getNameIndex, visitNamesContaining } from './nameIndex';
import { interpretQuery, searchWithFallback, type Interpretation } from './searchQuery';

export { MAX_QUERY_LENGTH } from './searchQuery';

interface Place {
  name: string;
  /** Postal code. */
  state: string;
}

export interface Match<T> {
  item: T;
  /** Lower is better. Ranks of different lists are comparable. */
  rank: number;
}

/** How a name matches: all of it, its start, consecutive words, any words, or the inside of a word. */
type NameMatch = 'exact' | 'prefix' | 'phrase' | 'words' | 'substring';

const STATE_ONLY_RANKS = { state: 0, possibleState: 10 };

const RANKS: Record<Interpretation['kind'], Record<NameMatch, number>> = {
  name: { exact: 1, prefix: 2, phrase: 6, words: 7, substring: 8 },
  state: { exact: 1, prefix: 3, phrase: 4, words: 5, substring: 8 },
  possibleState: { exact: 6, prefix: 9, phrase: 9, words: 9, substring: 10 },
};

/** A shorter term matches only the start of a word, so "horse" finds Deadhorse but "ash" skips Wash. */
const MIN_SUBSTRING_LENGTH = 4;

/** Calls `visit` with the index and rank of each item that matches `interpretation`. */
function visitMatches(
  items: readonly Place[],
  interpretation: Interpretation,
  visit: (index: number, rank: number) => void,
): void {
  const { kind, terms } = interpretation;
  const states = kind === 'name' ? null : interpretation.states;
  if (kind !== 'name' && terms.length === 0) {
    items.forEach(({ state }, index) => {
      if (interpretation.states.includes(state)) visit(index, STATE_ONLY_RANKS[kind]);
    });
    return;
  }

  const wordStarts = terms.map((term) => ` ${term}`);
  const phrase = wordStarts.join('');
  const substrings = terms.map((term) => (term.length < MIN_SUBSTRING_LENGTH ? ` ${term}` : term));
  const classifyName = (name: string): NameMatch | null => {
    if (name.startsWith(phrase)) return name.trimEnd() === phrase ? 'exact' : 'prefix';
    if (name.includes(phrase)) return 'phrase';
    if (wordStarts.every((wordStart) => name.includes(wordStart))) return 'words';
    return substrings.every((substring) => name.includes(substring)) ? 'substring' : null;
  };

  const longestSubstring = substrings.reduce((longest, next) =>
    next.length > longest.length ? next : longest,
  );
  visitNamesContaining(getNameIndex(items), longestSubstring, (name, index) => {
    if (states !== null && !states.includes(items[index]?.state ?? '')) return;
    const nameMatch = classifyName(name);
    if (nameMatch !== null) visit(index, RANKS[kind][nameMatch]);
  });
}

/** Returns the items that match any of `interpretations`, by best rank and then in input order. */
export function findMatches<T extends Place>(
  items: readonly T[],
  interpretations: readonly Interpretation[],
): Match<T>[] {
  const indexesByRank: number[][] = [];
  for (const interpretation of interpretations) {
    visitMatches(items, interpretation, (index, rank) => (indexesByRank[rank] ??= []).push(index));
  }

  const isListed = new Uint8Array(items.length);
  const matches: Match<T>[] = [];
  indexesByRank.forEach((indexes, rank) => {
    for (const index of Uint32Array.from(indexes).sort()) {
      const item = items[index];
      if (item !== undefined && !isListed[index]) matches.push({ item, rank });
      isListed[index] = 1;
    }
  });
  return matches;
}

/** Returns the sites that match `query` by name and state, best first. A blank query matches every site. */
export function searchSites<T extends Place>(sites: readonly T[], query: string): readonly T[] {
  if (query.trim() === '') return sites;
  return searchWithFallback(query, (text) => findMatches(sites, interpretQuery(text))).map(
    ({ item }) => item,
  );
}
