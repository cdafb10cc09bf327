export const GROUP_MESSAGES = {};
