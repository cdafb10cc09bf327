export const GAME_JOBS = [];
