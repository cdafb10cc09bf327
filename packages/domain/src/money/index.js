export * from './rupees.js';
export * from './split.js';
export * from './upiId.js';
