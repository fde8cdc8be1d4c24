export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function countWhere<Item>(items: readonly Item[], matches: (item: Item) => boolean): number {
  return items.filter(matches).length;
}

/** Returns a stable ascending sort by the first key, with later keys breaking ties. */
export function sortBy<Item>(
  items: readonly Item[],
  ...getKeys: ((item: Item) => number)[]
): Item[] {
  return [...items].sort((first, second) => {
    for (const getKey of getKeys) {
      const difference = getKey(first) - getKey(second);
      if (difference !== 0) return difference;
    }
    return 0;
  });
}

/** Returns the groups in order of first appearance. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export function findById<Item extends { id: string }>(
  items: readonly Item[],
  id: string | null | undefined,
): Item | undefined {
  return items.find((item) => item.id === id);
}

export function findByPlayerId<Row extends { playerId: string }>(
  rows: readonly Row[],
  playerId: string,
): Row | undefined {
  return rows.find((row) => row.playerId === playerId);
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function indexByPlayerId<Row extends { playerId: string }>(
  rows: readonly Row[],
): Map<string, Row> {
  return new Map(rows.map((row) => [row.playerId, row]));
}

export function updateById<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
  updateItem: (item: Item) => Item,
): Item[] {
  return items.map((item) => (item.id === id ? updateItem(item) : item));
}

export function removeById<Item extends { id: string }>(
  items: readonly Item[],
  ...ids: string[]
): Item[] {
  return items.filter((item) => !ids.includes(item.id));
}

/** Returns `items` with `item` removed if present, and appended otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** `getRandom` returns a number from 0 up to 1, like `Math.random`. */
export function shuffleItems<Item>(items: readonly Item[], getRandom: () => number): Item[] {
  const keyedItems = items.map((item) => ({ item, key: getRandom() }));
  return sortBy(keyedItems, ({ key }) => key).map(({ item }) => item);
}

/** Returns the fields of `next` whose JSON differs from that of `previous`. */
export function pickChangedFields<Fields extends object>(
  previous: { [Key in keyof Fields]?: unknown },
  next: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const key in next) {
    if (JSON.stringify(next[key]) !== JSON.stringify(previous[key])) changes[key] = next[key];
  }
  return changes;
}

export function hasFields(value: object): boolean {
  return Object.keys(value).length > 0;
}
