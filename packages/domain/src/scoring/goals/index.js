export const GOAL_SPORTS = {};
