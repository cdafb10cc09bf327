export const POLL_SCREENS = [];
