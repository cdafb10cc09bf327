export const MATCH_SCREENS = [];
