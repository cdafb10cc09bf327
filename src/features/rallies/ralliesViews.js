export const ralliesViews = {};
