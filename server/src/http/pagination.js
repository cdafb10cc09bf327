import { ApiError } from '../apiError.js';

export const PAGE_SIZE = 20;

/**
 * Returns the `keyCount` sort-key values in `cursor`, or null for the first page. The values are
 * strings from the client: pass them only as query parameters.
 */
export function decodeCursor(cursor, keyCount) {
  if (cursor === undefined) return null;
  const sortKey = Buffer.from(cursor, 'base64url').toString().split(' ');
  if (sortKey.length !== keyCount) {
    throw new ApiError(
      400,
      'invalid_request',
      `cursor has ${sortKey.length} keys, expected ${keyCount}`,
    );
  }
  return sortKey;
}

/** Returns `{ items, nextCursor }` for `rows`, which were queried with a limit of `pageSize + 1`. */
export function buildPage(rows, getSortKey, pageSize = PAGE_SIZE) {
  const items = rows.slice(0, pageSize);
  if (rows.length <= pageSize) return { items, nextCursor: null };
  return {
    items,
    nextCursor: Buffer.from(getSortKey(items.at(-1)).join(' ')).toString('base64url'),
  };
}
