export const cricketViews = {};
