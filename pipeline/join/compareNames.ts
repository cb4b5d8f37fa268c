/** Words that distinguish two neighbouring places of one name: "Elk Lake" and "Elk Lake Group" are two sites. */
const DISTINGUISHING_TOKENS = new Set(
  'group horse equestrian stock cabin lookout guard shelter pavilion picnic day overflow island upper middle lower north south east west little big ii'.split(
    ' ',
  ),
);

/**
 * `same`: identical words. `similar`: one name contains or respells the other. `related`: they share a word.
 * `distinct`: a qualifier separates them. `unrelated`: none of these.
 */
export type NameRelation = 'same' | 'similar' | 'related' | 'distinct' | 'unrelated';

const LANDFORM_TOKENS = new Set([
  'creek',
  'lake',
  'river',
  'spring',
  'fork',
  'flat',
  'canyon',
  'mountain',
  'meadow',
]);

/** Equal for spelling variants such as "Wickiup" and "Wikiup". */
function getConsonantKey(tokens: readonly string[]): string {
  return tokens
    .join('')
    .replace(/\B[aeiouy]|c(?=k)/g, '')
    .replace(/(.)\1/g, '$1');
}

export function compareNames(first: readonly string[], second: readonly string[]): NameRelation {
  if (first.join('') === second.join('')) return 'same';
  const onlyInFirst = first.filter((token) => !second.includes(token));
  const onlyInSecond = second.filter((token) => !first.includes(token));
  const differingTokens = [...onlyInFirst, ...onlyInSecond];
  if (differingTokens.length === 0) return 'same';
  if (differingTokens.some((token) => DISTINGUISHING_TOKENS.has(token))) return 'distinct';
  if (getConsonantKey(first) === getConsonantKey(second)) return 'similar';
  if (!first.some((token) => second.includes(token) && !LANDFORM_TOKENS.has(token))) return 'unrelated';
  return onlyInFirst.length === 0 || onlyInSecond.length === 0 ? 'similar' : 'related';
}
