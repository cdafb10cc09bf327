export * from './lineup.js';
export * from './rotation.js';
export * from './teamSelection.js';
