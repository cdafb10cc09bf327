export * from './candidates.js';
export * from './cardContent.js';
export * from './posts.js';
