import { groupBy } from '../collections';

/** Every source key ever published, with its site id. An entry outlives its site, so an id is never reused. */
export interface IdRegistry {
  nextNumber: number;
  idsByKey: Record<string, string>;
}

function formatId(idNumber: number): string {
  return `s${String(idNumber).padStart(5, '0')}`;
}

/**
 * Returns an id for each list of source keys in `keyLists`, and the updated registry. Merged sites keep the oldest id.
 * When a site splits, the part with most of its keys keeps the id.
 */
export function assignIds(
  keyLists: readonly (readonly string[])[],
  registry: IdRegistry,
): { ids: string[]; registry: IdRegistry } {
  const claims = keyLists
    .flatMap((keys, siteIndex) =>
      [...groupBy(keys, (key) => registry.idsByKey[key])].flatMap(([id, matchingKeys]) =>
        id ? [{ id, siteIndex, keyCount: matchingKeys.length }] : [],
      ),
    )
    .sort((first, second) => first.id.localeCompare(second.id, 'en') || second.keyCount - first.keyCount);

  const retainedIds = new Map<number, string>();
  const takenIds = new Set<string>();
  for (const { id, siteIndex } of claims) {
    if (retainedIds.has(siteIndex) || takenIds.has(id)) continue;
    retainedIds.set(siteIndex, id);
    takenIds.add(id);
  }

  let { nextNumber } = registry;
  const idsByKey = new Map(Object.entries(registry.idsByKey));
  const ids = keyLists.map((keys, siteIndex) => {
    const id = retainedIds.get(siteIndex) ?? formatId(nextNumber++);
    for (const key of keys) idsByKey.set(key, id);
    return id;
  });
  const sortedEntries = [...idsByKey].sort(([first], [second]) => (first < second ? -1 : 1));
  return { ids, registry: { nextNumber, idsByKey: Object.fromEntries(sortedEntries) } };
}
