import type { Site } from '../../src/domain/site';

/** Returns a JSON array with one site a line, sorted by id. It is pure ASCII, so every platform decodes it alike. */
export function serializeSites(sites: readonly Site[]): string {
  const lines = [...sites]
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map((site) => JSON.stringify(site));
  return `[\n${lines.join(',\n')}\n]\n`.replace(
    /[\u007f-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
