/**
 * Divides the `going` replies at `playerCap`. `rsvps` is in reply order, so the waitlist is
 * derived and a withdrawal promotes the first waiting player without a further write.
 */
export function partitionGoingIds({ rsvps, playerCap }) {
  const membershipIds = rsvps
    .filter((rsvp) => rsvp.response === 'going')
    .map((rsvp) => rsvp.membershipId);
  const goingCount = playerCap ?? membershipIds.length;
  return {
    goingIds: membershipIds.slice(0, goingCount),
    waitlistIds: membershipIds.slice(goingCount),
  };
}

/** Returns the memberships marked present or, until attendance is saved, those going. */
export function listAttendeeIds(game) {
  if (!game.isAttendanceSaved) return partitionGoingIds(game).goingIds;
  return game.rsvps.filter((rsvp) => rsvp.attended).map((rsvp) => rsvp.membershipId);
}

/** Returns `game` with `attendeeIds` marked present and every other player marked absent. */
export function applyAttendance(game, { attendeeIds }) {
  const listedIds = new Set(game.rsvps.map((rsvp) => rsvp.membershipId));
  const unansweredRsvps = attendeeIds
    .filter((membershipId) => !listedIds.has(membershipId))
    .map((membershipId) => ({ membershipId, response: null }));
  const rsvps = [...game.rsvps, ...unansweredRsvps].map((rsvp) => ({
    ...rsvp,
    attended: attendeeIds.includes(rsvp.membershipId),
  }));
  return { ...game, isAttendanceSaved: true, rsvps };
}
