export const PAYMENT_JOBS = [];
