/** A game of buildGroup's group that starts at 7:00 on the day after the tests' current time. */
export function buildGame(overrides) {
  return {
    id: 'game-1',
    version: 1,
    groupId: 'group-1',
    sport: 'cricket',
    venue: 'Green Box Turf, Baner',
    startsAt: new Date(2027, 4, 2, 7).toISOString(),
    totalCostPaise: null,
    status: 'scheduled',
    playerCap: null,
    isAttendanceSaved: false,
    isBonus: false,
    collectorId: 'rohan',
    collectorUpiId: 'rohan.k@okbank',
    createdBy: 'user-rohan',
    rsvps: [],
    sponsors: [],
    series: null,
    payments: [],
    matches: [],
    ...overrides,
  };
}

/** Returns a `going` reply for each of `membershipIds`, in that order. */
export function buildGoingRsvps(membershipIds) {
  return membershipIds.map((membershipId) => ({ membershipId, response: 'going', attended: null }));
}
