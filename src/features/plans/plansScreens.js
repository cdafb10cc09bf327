export const PLAN_SCREENS = [];
