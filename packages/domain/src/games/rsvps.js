import { partitionGoingIds } from './attendance.js';

function findRsvp(game, membershipId) {
  return game.rsvps.find((rsvp) => rsvp.membershipId === membershipId);
}

/** Returns `game` with the reply applied. A changed reply moves to the end of the reply order. */
export function applyRsvp(game, { membershipId, response }) {
  const previous = findRsvp(game, membershipId);
  if (previous?.response === response) return game;
  const otherRsvps = game.rsvps.filter((rsvp) => rsvp !== previous);
  const attended = previous?.attended ?? null;
  return { ...game, rsvps: [...otherRsvps, { membershipId, response, attended }] };
}

/** Returns `going`, `waitlisted`, `not_going` or `unanswered`. */
export function getRsvpStatus(game, membershipId) {
  if (partitionGoingIds(game).waitlistIds.includes(membershipId)) return 'waitlisted';
  return findRsvp(game, membershipId)?.response ?? 'unanswered';
}

/** Returns the membership ids of each status. Only `rosterIds` can be `not_going` or `unanswered`. */
export function groupIdsByRsvpStatus(game, rosterIds) {
  const { goingIds, waitlistIds } = partitionGoingIds(game);
  const responsesById = new Map(game.rsvps.map((rsvp) => [rsvp.membershipId, rsvp.response]));
  return {
    going: goingIds,
    waitlisted: waitlistIds,
    not_going: rosterIds.filter((id) => responsesById.get(id) === 'not_going'),
    unanswered: rosterIds.filter((id) => !responsesById.get(id)),
  };
}

/** Returns how many more players can go before the waitlist starts: Infinity without `playerCap`. */
export function countOpenSpots(game) {
  return (game.playerCap ?? Infinity) - partitionGoingIds(game).goingIds.length;
}

/** Returns the memberships that are waitlisted in `previousGame` and going in `game`. */
export function listPromotedIds(previousGame, game) {
  const { waitlistIds } = partitionGoingIds(previousGame);
  return partitionGoingIds(game).goingIds.filter((id) => waitlistIds.includes(id));
}
