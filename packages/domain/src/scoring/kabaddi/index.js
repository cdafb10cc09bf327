export const KABADDI_SPORTS = {};
