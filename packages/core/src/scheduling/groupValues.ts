/** Hermes has no `Map.groupBy`. */
export function groupByKey<Value, Key>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** A union-find structure: keys that were linked, also indirectly, have the same root. */
export interface KeyLinks {
  linkKeys: (keys: readonly string[]) => void;
  findRoot: (key: string) => string;
}

export function createKeyLinks(): KeyLinks {
  const parents = new Map<string, string>();

  function findRoot(key: string): string {
    let root = key;
    for (let parent = parents.get(root); parent !== undefined; parent = parents.get(root))
      root = parent;
    if (root !== key) parents.set(key, root);
    return root;
  }

  function linkKeys(keys: readonly string[]): void {
    const [root = '', ...otherRoots] = new Set(keys.map(findRoot));
    for (const otherRoot of otherRoots) parents.set(otherRoot, root);
  }

  return { linkKeys, findRoot };
}
