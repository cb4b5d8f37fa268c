import { createPointArea, createTownArea } from '../../domain/chosenArea';
import type { ChosenArea } from '../../domain/position';
import type { Suggestion } from '../../domain/suggestions';

/** Returns the towns and coordinates among `suggestions`. */
export function getSuggestedAreas(suggestions: readonly Suggestion[]): ChosenArea[] {
  return suggestions.flatMap((suggestion) => {
    if (suggestion.kind === 'town') return createTownArea(suggestion.town);
    return suggestion.kind === 'coordinate' ? createPointArea(suggestion.coordinate) : [];
  });
}
