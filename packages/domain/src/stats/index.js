export * from './analytics.js';
export * from './leaderboards.js';
export * from './records.js';
export * from './sportTotals.js';
export { COUNTER_NAMES } from './statistics.js';
export * from './statsAccess.js';
