export const PAYMENT_WRITES = {};
