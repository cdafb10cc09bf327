import { sumField } from '../collections.js';
import { summarizePlayers } from '../scoring/index.js';
import { listContributions } from './contributions.js';

const WINNER_RATING_FACTOR = 1.25;

function buildCandidate(sport, player) {
  const contributions = listContributions(sport, player.figures);
  const totalRating = sumField(contributions, 'rating');
  const hasWon = player.result === 'won';
  return {
    ...player,
    contributions,
    hasWon,
    rating: hasWon ? totalRating * WINNER_RATING_FACTOR : totalRating,
    summary: contributions.map(({ figure, caption }) => `${figure} ${caption}`).join(' · '),
  };
}

/**
 * Returns every player of the match as a candidate for Player of the Match, the best first.
 * `summary` is, for example, "51* off 23 balls · 1 catch", and is empty without figures.
 */
export function rankCandidates(state) {
  return summarizePlayers(state)
    .map((player) => buildCandidate(state.sport, player))
    .sort((a, b) => b.rating - a.rating || Number(b.hasWon) - Number(a.hasWon));
}

/** Returns undefined if `membershipId` is not a player of the match. */
export function findCandidate(state, membershipId) {
  const player = summarizePlayers(state).find((row) => row.membershipId === membershipId);
  return player && buildCandidate(state.sport, player);
}
