export const RALLY_SPORTS = {};
