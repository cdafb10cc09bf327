export const CRICKET_SPORTS = {};
