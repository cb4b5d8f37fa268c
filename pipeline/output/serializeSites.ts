import type { Site } from '../../src/domain/site';
import { serializeAsciiArray } from '../serializeAsciiArray';

/** Returns the content of `sites.json`: one site a line, sorted by id. */
export function serializeSites(sites: readonly Site[]): string {
  return serializeAsciiArray([...sites].sort((first, second) => (first.id < second.id ? -1 : 1)));
}
