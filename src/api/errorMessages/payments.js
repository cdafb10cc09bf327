export const PAYMENT_MESSAGES = {};
