import { expandAbbreviations } from './abbreviations';
import { foldNames, NAME_TERMINATOR } from './foldText';

/**
 * The folded names of a list as one text. The engine scans one long string natively, which is far faster on
 * Hermes than a JavaScript loop over the names.
 */
interface NameIndex {
  text: string;
  /** `nameEnds[index]` is the offset of the terminator after the name of item `index`. */
  nameEnds: number[];
}

const indexesByList = new WeakMap<object, NameIndex>();

function createNameIndex(items: readonly { name: string }[]): NameIndex {
  const text = expandAbbreviations(foldNames(items));
  let offset = -1;
  return { text, nameEnds: items.map(() => (offset = text.indexOf(NAME_TERMINATOR, offset + 1))) };
}

/** Builds the index on first use and keeps it for as long as `items`, which must not be mutated. */
export function getNameIndex(items: readonly { name: string }[]): NameIndex {
  const index = indexesByList.get(items) ?? createNameIndex(items);
  indexesByList.set(items, index);
  return index;
}

/** Calls `visit` once for each folded name in which `term` occurs, in list order. */
export function visitNamesContaining(
  { text, nameEnds }: NameIndex,
  term: string,
  visit: (name: string, index: number) => void,
): void {
  let index = 0;
  let offset = text.indexOf(term);
  while (offset !== -1) {
    while ((nameEnds[index] ?? Infinity) < offset) index++;
    const nameEnd = nameEnds[index] ?? text.length;
    visit(text.slice((nameEnds[index - 1] ?? -1) + 1, nameEnd), index);
    offset = text.indexOf(term, nameEnd);
  }
}
