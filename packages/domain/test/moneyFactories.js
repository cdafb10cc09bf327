export function buildPlayerIds(playerCount) {
  return Array.from({ length: playerCount }, (_, index) => `player-${index}`);
}

export function buildAttendedRsvps(membershipIds) {
  return membershipIds.map((membershipId) => ({ membershipId, response: 'going', attended: true }));
}

/** Twelve players share ₹1,800. The collector is not one of them. */
export function buildCostedGame(overrides) {
  return {
    status: 'completed',
    totalCostPaise: 180000,
    collectorId: 'collector',
    isAttendanceSaved: true,
    rsvps: buildAttendedRsvps(buildPlayerIds(12)),
    sponsors: [],
    payments: [],
    ...overrides,
  };
}

/** A confirmed payment of ₹150. */
export function buildPayment(membershipId, overrides) {
  return {
    id: `payment-${membershipId}`,
    transferId: `transfer-${membershipId}`,
    membershipId,
    amountPaise: 15000,
    status: 'paid',
    wasClaimed: overrides?.status === 'claimed',
    mergedIds: [],
    createdAt: '2027-04-25T03:42:00.000Z',
    ...overrides,
  };
}
