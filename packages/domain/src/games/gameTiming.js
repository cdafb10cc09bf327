// A game has no end time. Unless a captain finishes it, it is in progress for this long.
const ASSUMED_DURATION_MS = 4 * 60 * 60_000;

/** Returns whether `game` is neither completed nor cancelled. */
export function isGameOpen({ status }) {
  return status === 'scheduled' || status === 'live';
}

/** Members can reply until `startsAt`. */
export function isRsvpOpen(game, now) {
  return isGameOpen(game) && now < new Date(game.startsAt);
}

/** Returns whether `game` is yet to start or is in progress. */
export function isGameUpcoming(game, now) {
  return isGameOpen(game) && now - new Date(game.startsAt) < ASSUMED_DURATION_MS;
}
