export * from './invites.js';
export * from './memberActions.js';
export * from './polls.js';
export * from './roster.js';
