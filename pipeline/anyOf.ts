/** Returns a case-insensitive pattern that matches wherever one of `alternatives` does. */
export function anyOf(...alternatives: RegExp[]): RegExp {
  return new RegExp(alternatives.map(({ source }) => source).join('|'), 'i');
}
