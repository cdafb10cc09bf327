export * from './planLimits.js';
