/** The `infiniteQueryOptions` of an endpoint whose pages have `nextCursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: {},
  getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : undefined),
};
