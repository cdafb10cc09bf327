export const STATS_SCREENS = [];
