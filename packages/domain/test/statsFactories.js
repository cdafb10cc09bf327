import { COUNTER_NAMES } from '../src/index.js';

/** Returns a player's totals, with 0 for every counter that `counters` omits. */
export function buildTotals(counters) {
  return { ...Object.fromEntries(COUNTER_NAMES.map((name) => [name, 0])), ...counters };
}
