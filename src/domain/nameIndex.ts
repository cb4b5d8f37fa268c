import { expandAbbreviations } from './abbreviations';
import { foldNames } from './foldText';

/**
 * The folded names of a list as the lines of one text. The engine scans one long string natively, which is
 * far faster on Hermes than a JavaScript loop over the names.
 */
export interface NameIndex {
  text: string;
  /** `lineEnds[index]` is the offset of the line feed that ends the name of item `index`. */
  lineEnds: number[];
}

const indexesByList = new WeakMap<object, NameIndex>();

function createNameIndex(items: readonly { name: string }[]): NameIndex {
  const text = `${expandAbbreviations(foldNames(items))}\n`;
  const lineEnds: number[] = [];
  for (let offset = text.indexOf('\n'); offset !== -1; offset = text.indexOf('\n', offset + 1)) {
    lineEnds.push(offset);
  }
  return { text, lineEnds };
}

/** Builds the index on first use and keeps it for as long as `items`, which must not be mutated. */
export function getNameIndex(items: readonly { name: string }[]): NameIndex {
  const index = indexesByList.get(items) ?? createNameIndex(items);
  indexesByList.set(items, index);
  return index;
}

/** Calls `visit` once for each folded name in which `term` occurs, in list order. */
export function visitNamesContaining(
  { text, lineEnds }: NameIndex,
  term: string,
  visit: (name: string, index: number) => void,
): void {
  let index = 0;
  let offset = text.indexOf(term);
  while (offset !== -1) {
    while ((lineEnds[index] ?? Infinity) < offset) index++;
    const lineEnd = lineEnds[index] ?? text.length;
    visit(text.slice((lineEnds[index - 1] ?? -1) + 1, lineEnd), index);
    offset = text.indexOf(term, lineEnd);
  }
}
