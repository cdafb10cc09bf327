export const kabaddiViews = {};
