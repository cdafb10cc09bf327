export const MATCH_MESSAGES = {};
