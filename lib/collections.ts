/** Groups `items` by `getKey`, keeping their order. */
export function groupBy<Item>(items: readonly Item[], getKey: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Splits `items` into runs. An item joins the run before it if `isSameRun(previous, item)`. */
export function groupAdjacent<Item>(
  items: readonly Item[],
  isSameRun: (previous: Item, item: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const lastRun = runs.at(-1);
    const previous = lastRun?.at(-1);
    if (lastRun && previous !== undefined && isSameRun(previous, item)) lastRun.push(item);
    else runs.push([item]);
  }
  return runs;
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Removes `value` from `values`, or appends it if it is missing. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
}

export function getIds(rows: readonly { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}
