import { formatCount } from '../input/index.js';
import { formatOverCount, getEngine, getSetNoun } from '../scoring/index.js';

/**
 * One part of a player's match, such as batting or assists.
 *
 * @typedef {object} Contribution
 * @property {number} rating Comparable only within a match.
 * @property {string} figure The large number of a card, for example "51*".
 * @property {string} caption Follows `figure`, for example "off 23 balls".
 */

// In cricket, a rating is in runs.
const WICKET_RATING = 20;
const MAIDEN_RATING = 8;
const FIELDING_RATING = 8;

const GOAL_RATING = 2;

function describeCount(count, unitRating, singularNoun, pluralNoun = `${singularNoun}s`) {
  if (!count) return null;
  const caption = count === 1 ? singularNoun : pluralNoun;
  return { rating: count * unitRating, figure: String(count), caption };
}

function describeBatting({ runs, ballCount, dismissalCount, fourCount, sixCount }) {
  if (!runs || !ballCount) return describeCount(runs, 1, 'run');
  return {
    rating: runs + fourCount + 2 * sixCount,
    figure: dismissalCount === 0 ? `${runs}*` : String(runs),
    caption: `off ${formatCount(ballCount, 'ball')}`,
  };
}

function describeBowling({ wickets, bowledBallCount, concededRuns, maidenCount }) {
  if (!bowledBallCount) return describeCount(wickets, WICKET_RATING, 'wicket');
  return {
    rating: wickets * WICKET_RATING + maidenCount * MAIDEN_RATING,
    figure: `${wickets}/${concededRuns}`,
    caption: `in ${formatOverCount(bowledBallCount)}`,
  };
}

/** Whether a cricketer's wickets outweigh their runs. */
export function isBowlingPerformance(figures) {
  const battingRating = describeBatting(figures)?.rating ?? 0;
  return figures.wickets > 0 && describeBowling(figures).rating > battingRating;
}

/** A match of one set is described by that set's score. */
function describeSideScore(figures, sport) {
  const { setsWon, setsLost, gamesWon, gamesLost, pointsWon, pointsLost } = figures;
  const describeScore = (wonCount, lostCount, noun) =>
    wonCount + lostCount > 0 && {
      rating: pointsWon,
      figure: `${wonCount}–${lostCount}`,
      caption: `in ${noun}s`,
    };
  if (setsWon + setsLost > 1) return describeScore(setsWon, setsLost, getSetNoun(sport));
  if (sport === 'tennis') return describeScore(gamesWon, gamesLost, 'game');
  return describeScore(pointsWon, pointsLost, 'point');
}

const DESCRIBERS_BY_ENGINE = {
  cricket: (figures) => [
    describeBatting(figures),
    describeBowling(figures),
    describeCount(figures.catchCount, FIELDING_RATING, 'catch', 'catches'),
    describeCount(figures.stumpingCount, FIELDING_RATING, 'stumping'),
    describeCount(figures.runOutCount, FIELDING_RATING, 'run-out'),
  ],
  goals: (figures) => [
    describeCount(figures.goalCount, GOAL_RATING, 'goal'),
    describeCount(figures.points, 1, 'point'),
    describeCount(figures.assistCount, 1, 'assist'),
    describeCount(figures.threePointerCount, 0, 'three-pointer'),
  ],
  kabaddi: (figures) => [
    describeCount(figures.points, 1, 'point'),
    describeCount(figures.raidCount, 0, 'raid'),
    describeCount(figures.tackleCount, 0, 'tackle'),
  ],
  rallies: (figures, sport) => [
    describeSideScore(figures, sport),
    describeCount(figures.winningShots, 0.5, 'winner'),
    describeCount(figures.servesWon, 0.25, 'point on serve', 'points on serve'),
  ],
};

/** @returns {Contribution[]} The highest `rating` first. */
export function listContributions(sport, figures) {
  return DESCRIBERS_BY_ENGINE[getEngine(sport).key](figures, sport)
    .filter(Boolean)
    .sort((a, b) => b.rating - a.rating);
}
