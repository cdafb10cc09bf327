import { formatCount } from '../../input/index.js';
import { getOpponent } from '../sides.js';
import { BALLS_PER_OVER } from './delivery.js';
import { getBowlerFigures, getCurrentInnings, isOverComplete, listCreaseIds } from './innings.js';

function hasBowledPreviousOver({ currentOver, previousOvers }, bowlerId) {
  const previousOver = isOverComplete(currentOver) ? currentOver : previousOvers.at(-1);
  return Boolean(previousOver?.entries.some(({ payload }) => payload.bowlerId === bowlerId));
}

function findRestriction(innings, bowlerId, { maxOversPerBowler }) {
  if (listCreaseIds(innings).includes(bowlerId)) return 'Batting right now';
  if (hasBowledPreviousOver(innings, bowlerId)) return 'Can’t bowl two in a row';
  const { legalBallCount } = getBowlerFigures(innings, bowlerId);
  if (maxOversPerBowler > 0 && legalBallCount >= maxOversPerBowler * BALLS_PER_OVER) {
    return `Has bowled their ${formatCount(maxOversPerBowler, 'over')}`;
  }
  return null;
}

/**
 * Returns `{ id, restriction }` for each fielder. `restriction` is why they cannot bowl next, or
 * null. If the rules leave nobody, anyone who is not batting can bowl, so that play can continue.
 */
export function listBowlerOptions(state) {
  const innings = getCurrentInnings(state);
  const options = state.players[getOpponent(innings.team)].map((id) => ({
    id,
    restriction: findRestriction(innings, id, state.rules),
  }));
  if (options.some((option) => option.restriction === null)) return options;
  return options.map((option) =>
    listCreaseIds(innings).includes(option.id) ? option : { ...option, restriction: null },
  );
}
