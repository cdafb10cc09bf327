export * from './attendance.js';
export * from './gameTiming.js';
export * from './indiaTime.js';
export * from './rsvps.js';
export * from './series.js';
