export const NOTIFICATION_JOBS = [];
