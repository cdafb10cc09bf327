export const goalsViews = {};
