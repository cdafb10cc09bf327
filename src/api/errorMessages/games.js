export const GAME_MESSAGES = {};
