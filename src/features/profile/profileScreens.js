export const PROFILE_SCREENS = [];
