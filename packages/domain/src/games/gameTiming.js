import { HOUR_MS } from '../durations.js';

// A game has no end time. Unless a captain finishes it, it is in progress for this long.
const ASSUMED_DURATION_MS = 4 * HOUR_MS;

/** Returns whether `game` is neither completed nor cancelled. */
export function isGameOpen({ status }) {
  return status === 'scheduled' || status === 'live';
}

export function hasGameStarted({ startsAt }, now) {
  return now >= new Date(startsAt);
}

/** Members can reply until `startsAt`. */
export function isRsvpOpen(game, now) {
  return isGameOpen(game) && !hasGameStarted(game, now);
}

/** Returns whether `game` is yet to start or is in progress. */
export function isGameUpcoming(game, now) {
  return isGameOpen(game) && now - new Date(game.startsAt) < ASSUMED_DURATION_MS;
}

/** Orders ISO times, earliest first. `localeCompare` is not used because it is slow on Hermes. */
export function compareTimes(time, otherTime) {
  return Date.parse(time) - Date.parse(otherTime);
}

/** Sorts `games` by start and divides them. A cancelled game stays upcoming until its start. */
export function partitionGames(games, now) {
  const sortedGames = [...games].sort((a, b) => compareTimes(a.startsAt, b.startsAt));
  const isListedAsUpcoming = (game) =>
    game.status === 'cancelled' ? !hasGameStarted(game, now) : isGameUpcoming(game, now);
  return {
    upcomingGames: sortedGames.filter(isListedAsUpcoming),
    pastGames: sortedGames.filter((game) => !isListedAsUpcoming(game)).reverse(),
  };
}
