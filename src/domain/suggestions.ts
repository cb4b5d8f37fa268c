import { parseCoordinates } from './coordinates';
import type { Coordinate } from './geo';
import { findMatches } from './search';
import { interpretQuery, searchWithFallback } from './searchQuery';
import type { SiteSummary } from './site';
import type { Town } from './town';

export type Suggestion =
  | { kind: 'site'; site: SiteSummary }
  | { kind: 'town'; town: Town }
  | { kind: 'state'; state: string; siteCount: number }
  | { kind: 'coordinate'; coordinate: Coordinate };

const MAX_SUGGESTION_COUNT = 8;
const MAX_STATE_COUNT = 3;
/** Towns take more rows than this only when too few sites match. */
const RESERVED_TOWN_COUNT = 3;

/**
 * Returns the states, then the towns and sites by rank. Ties put towns first and follow the order of `towns`,
 * which is by descending population.
 */
function suggestPlaces(sites: readonly SiteSummary[], towns: readonly Town[], text: string): Suggestion[] {
  const interpretations = interpretQuery(text);
  const states = interpretations.flatMap((interpretation) =>
    interpretation.kind !== 'name' && interpretation.terms.length === 0 ? interpretation.states : [],
  );
  const stateSuggestions = [...new Set(states)]
    .map((state) => ({
      kind: 'state' as const,
      state,
      siteCount: sites.filter((site) => site.state === state).length,
    }))
    .filter(({ siteCount }) => siteCount > 0)
    .slice(0, MAX_STATE_COUNT);

  // The state's own row stands for its sites and towns, so the other rows match by name.
  const nameInterpretations = interpretations.filter(({ terms }) => terms.length > 0);
  const rowCount = MAX_SUGGESTION_COUNT - stateSuggestions.length;
  const siteMatches = findMatches(sites, nameInterpretations);
  const townCount = Math.max(RESERVED_TOWN_COUNT, rowCount - siteMatches.length);
  const townRows = findMatches(towns, nameInterpretations)
    .slice(0, townCount)
    .map(({ item, rank }) => ({ rank, suggestion: { kind: 'town' as const, town: item } }));
  const siteRows = siteMatches
    .slice(0, rowCount - townRows.length)
    .map(({ item, rank }) => ({ rank, suggestion: { kind: 'site' as const, site: item } }));

  const placeRows = [...townRows, ...siteRows].sort((first, second) => first.rank - second.rank);
  return [...stateSuggestions, ...placeRows.map(({ suggestion }) => suggestion)];
}

/** Returns the coordinate in `text`, or else the places that it names. */
export function getSuggestions(
  sites: readonly SiteSummary[],
  towns: readonly Town[],
  text: string,
): Suggestion[] {
  const coordinate = parseCoordinates(text);
  if (coordinate !== null) return [{ kind: 'coordinate', coordinate }];
  return searchWithFallback(text, (query) => suggestPlaces(sites, towns, query));
}
