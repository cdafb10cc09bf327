export const CARD_WRITES = {};
