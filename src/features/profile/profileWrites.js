export const PROFILE_WRITES = {};
