export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the value that all defined entries share, or undefined when there is none or they differ. */
export function getUnanimousValue<Value>(values: readonly (Value | undefined)[]): Value | undefined {
  const distinctValues = new Set(values.filter((value) => value !== undefined));
  return distinctValues.size === 1 ? [...distinctValues][0] : undefined;
}

/** Returns the keys of `conditions` whose value is true. */
export function selectKeys<Key extends string>(conditions: Partial<Record<Key, boolean>>): Key[] {
  return (Object.keys(conditions) as Key[]).filter((key) => conditions[key]);
}

/** Returns the keys of `patterns` whose pattern satisfies `isMatch`. */
export function selectMatchingKeys<Key extends string>(
  patterns: Record<Key, RegExp>,
  isMatch: (pattern: RegExp) => boolean,
): Key[] {
  return (Object.keys(patterns) as Key[]).filter((key) => isMatch(patterns[key]));
}
