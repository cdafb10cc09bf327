export * from './limitViolations.js';
export * from './planLimits.js';
export * from './products.js';
export * from './usageMonth.js';
