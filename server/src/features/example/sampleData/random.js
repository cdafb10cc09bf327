import { createHash } from 'node:crypto';

/** Returns a pseudorandom generator whose results depend only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  /** Returns an integer from 0 to `limit` - 1. */
  function pickInteger(limit) {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() % limit;
  }

  function pickItem(items) {
    return items[pickInteger(items.length)];
  }

  /** `entries` are `[weight, item]`, with integer weights. */
  function pickWeightedItem(entries) {
    return pickItem(entries.flatMap(([weight, item]) => Array(weight).fill(item)));
  }

  function shuffleItems(items) {
    const remainingItems = [...items];
    return items.flatMap(() => remainingItems.splice(pickInteger(remainingItems.length), 1));
  }

  return { pickInteger, pickItem, pickWeightedItem, shuffleItems };
}
