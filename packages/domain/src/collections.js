export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the sum of the field `fieldName` over `items`. */
export function sumField(items, fieldName) {
  return sumValues(items.map((item) => item[fieldName]));
}

/** Returns `counters` with each of `increments` added. A boolean increment counts as 0 or 1. */
export function addCounters(counters, increments) {
  const sums = { ...counters };
  for (const [key, increment] of Object.entries(increments)) {
    sums[key] = (sums[key] ?? 0) + Number(increment);
  }
  return sums;
}

/** Returns the lists of `items` that have the same `getKey(item)`, in order of appearance. */
export function partitionByKey(items, getKey) {
  const itemsByKey = new Map(items.map((item) => [getKey(item), []]));
  items.forEach((item) => itemsByKey.get(getKey(item)).push(item));
  return [...itemsByKey.values()];
}
