/** Returns `items` with `newItem` at the end, unless an item has the same id. */
export function appendIfAbsent(items, newItem) {
  return items.some((item) => item.id === newItem.id) ? items : [...items, newItem];
}

/** Returns `items` with `changes` merged into the item that has `id`. */
export function updateById(items, id, changes) {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

/** Returns `items` without `item` if it has it, and otherwise with `item` at the end. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Adds `isFirst` and `isLast`, the props of ListCardItem, to each of `items`. */
export function markFirstAndLast(items) {
  return items.map((item, index) => ({
    ...item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}
