import { sumField } from '../../collections.js';
import { formatCount } from '../../input/index.js';

const MAX_ENTERED_POINTS = 300;

/** Returns the points in typed `text`, where blank is 0, as `{ points }` or `{ violation }`. */
export function parseEnteredPoints(text) {
  const digits = text.trim();
  if (/^[-−]\s*\d+$/.test(digits)) return { violation: 'A score can’t be below 0.' };
  if (!/^\d*$/.test(digits)) return { violation: 'Enter a score as a whole number, like 24.' };
  if (Number(digits) > MAX_ENTERED_POINTS) {
    return { violation: `A score can’t be over ${MAX_ENTERED_POINTS}.` };
  }
  return { points: Number(digits) };
}

/** Checks one team's `playerTotals` (`[{ scorerId, points }]`) against its final `points`. */
export function findTotalsViolation({ teamName, points, playerTotals }) {
  const playerPoints = sumField(playerTotals, 'points');
  if (playerPoints <= points) return null;
  return `${teamName} scored ${points}, but their players add up to ${formatCount(playerPoints, 'point')}.`;
}

/** Returns the `totals` of `team`: each player's points, then the remainder without a scorer. */
export function buildTotals({ team, points, playerTotals }) {
  return [
    ...playerTotals.filter((total) => total.points > 0).map((total) => ({ team, ...total })),
    { team, points: points - sumField(playerTotals, 'points') },
  ];
}
