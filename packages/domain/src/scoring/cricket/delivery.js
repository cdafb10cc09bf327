export const BALLS_PER_OVER = 6;

const BOWLER_DISMISSALS = ['bowled', 'caught', 'lbw', 'stumped', 'hit_wicket'];
const RUNNING_DISMISSALS = ['run_out', 'obstructing_field'];
const WIDE_DISMISSALS = [...RUNNING_DISMISSALS, 'stumped', 'hit_wicket'];
const NO_BALL_DISMISSALS = [...RUNNING_DISMISSALS, 'hit_ball_twice'];

/** Ordered by frequency. */
export const DISMISSAL_NAMES = {
  bowled: 'Bowled',
  caught: 'Caught',
  run_out: 'Run out',
  lbw: 'LBW',
  stumped: 'Stumped',
  hit_wicket: 'Hit wicket',
  obstructing_field: 'Obstructing the field',
  hit_ball_twice: 'Hit the ball twice',
};

export function isWideOrNoBall({ extraType }) {
  return extraType === 'wide' || extraType === 'noball';
}

/** Returns whether `delivery` counts toward the six balls of its over. */
export function isLegalBall(delivery, rules) {
  return !rules.isRebowlEnabled || !isWideOrNoBall(delivery);
}

/** Returns every run from `delivery`, including the automatic run for a wide or a no-ball. */
export function getDeliveryRuns(delivery) {
  return delivery.runs + delivery.extraRuns + Number(isWideOrNoBall(delivery));
}

/** Returns the extras from a delivery by type, for example `{ noball: 1, bye: 2 }`. */
export function getDeliveryExtras({ extraType, extraRuns, byeType = 'bye' }) {
  if (extraType === 'none') return {};
  if (extraType === 'wide') return { wide: 1 + extraRuns };
  if (extraType === 'noball') return { noball: 1, [byeType]: extraRuns };
  return { [extraType]: extraRuns };
}

export function getConcededRuns(delivery) {
  const { wide = 0, noball = 0 } = getDeliveryExtras(delivery);
  return delivery.runs + wide + noball;
}

export function isBoundaryShot({ runs, isBoundary = true }) {
  return isBoundary && (runs === 4 || runs === 6);
}

export function isBowlerDismissal(wicketType) {
  return BOWLER_DISMISSALS.includes(wicketType);
}

/** Returns whether `wicketType` can dismiss either batter, after any number of completed runs. */
export function isRunningDismissal(wicketType) {
  return RUNNING_DISMISSALS.includes(wicketType);
}

export function isFielderDismissal(wicketType) {
  return ['caught', 'stumped', 'run_out'].includes(wicketType);
}

export function listPossibleDismissals({ runs, extraType, extraRuns }, isFreeHit) {
  const restrictions = [
    runs + extraRuns > 0 && RUNNING_DISMISSALS,
    extraType === 'wide' && WIDE_DISMISSALS,
    (extraType === 'noball' || isFreeHit) && NO_BALL_DISMISSALS,
  ].filter(Boolean);
  return Object.keys(DISMISSAL_NAMES).filter((wicketType) =>
    restrictions.every((allowedTypes) => allowedTypes.includes(wicketType)),
  );
}
