/** Returns `items` with `newItem` at the end, unless an item has the same id. */
export function appendIfAbsent(items, newItem) {
  return items.some((item) => item.id === newItem.id) ? items : [...items, newItem];
}

/** Returns `items` with `changes` merged into the item that has `id`. */
export function updateById(items, id, changes) {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}
