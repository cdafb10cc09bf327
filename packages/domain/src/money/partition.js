/** Returns the lists of `items` that have the same `getKey(item)`, in order of appearance. */
export function partitionByKey(items, getKey) {
  const itemsByKey = new Map(items.map((item) => [getKey(item), []]));
  items.forEach((item) => itemsByKey.get(getKey(item)).push(item));
  return [...itemsByKey.values()];
}
