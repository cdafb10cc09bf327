export const POLL_WRITES = {};
