/** Returns `counters` with each of `increments` added. A boolean increment counts as 0 or 1. */
export function addCounters(counters, increments) {
  const sums = { ...counters };
  for (const [key, increment] of Object.entries(increments)) {
    sums[key] = (sums[key] ?? 0) + Number(increment);
  }
  return sums;
}
