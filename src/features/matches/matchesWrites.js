export const MATCH_WRITES = {};
