import { cricketEngine } from './cricketEngine.js';

export * from './bowlerOptions.js';
export * from './commentary.js';
export * from './corrections.js';
export * from './delivery.js';
export * from './deliveryEditing.js';
export { findCricketResultViolation } from './enteredResult.js';
export * from './innings.js';
export * from './limits.js';
export * from './notation.js';
export * from './progress.js';
export * from './proposals.js';
export * from './shots.js';
export { findDeliveryEditViolation, isCricketEventAllowed } from './violations.js';

export const CRICKET_SPORTS = {
  cricket: {
    engine: cricketEngine,
    defaultRules: {
      overCount: 8,
      playersPerSide: 11,
      tossWinner: 'A',
      tossDecision: 'bat',
      isRebowlEnabled: true,
      isLastManStanding: false,
      isFreeHitEnabled: false,
      // 0 disables each of these three rules.
      maxOversPerBowler: 0,
      retirementRuns: 0,
      runsLostPerWicket: 0,
    },
  },
};
