import { randomUUID } from 'node:crypto';
import { buildTransfer } from '../../factories/payments.js';
import { CAPTAIN_WRITE, COLLECTOR_WRITE, MEMBER_READ } from './outcomes.js';

function buildGameChanges({ guestId }) {
  return {
    sport: 'futsal',
    venue: 'Aundh Turf',
    startsAt: '2027-05-09T01:30:00.000Z',
    totalCostPaise: 180000,
    playerCap: 12,
    sponsors: [{ membershipId: guestId, mode: 'fixed', amountPaise: 30000 }],
    collectorUpiId: 'asha@okbank',
  };
}

function buildNewGame(ids) {
  return {
    ...buildGameChanges(ids),
    id: randomUUID(),
    collectorId: ids.membershipId,
    isRepeating: true,
    isBonus: false,
  };
}

// The RSVP and the payments are another player's.
export const GAME_ROWS = {
  listGroupGames: { expected: MEMBER_READ },
  createGame: { expected: CAPTAIN_WRITE, buildInput: (ids) => ({ body: buildNewGame(ids) }) },
  getGame: { expected: MEMBER_READ },
  updateGame: { expected: CAPTAIN_WRITE, buildInput: (ids) => ({ body: buildGameChanges(ids) }) },
  cancelGame: { expected: CAPTAIN_WRITE },
  finishGame: { expected: CAPTAIN_WRITE },
  repeatGame: { expected: CAPTAIN_WRITE },
  stopRepeating: { expected: CAPTAIN_WRITE },
  setRsvp: { expected: CAPTAIN_WRITE, buildInput: () => ({ body: { response: 'going' } }) },
  saveAttendance: {
    expected: CAPTAIN_WRITE,
    buildInput: ({ guestId }) => ({ body: { attendeeIds: [guestId] } }),
  },

  getMemberDues: { expected: MEMBER_READ },
  recordPayments: {
    expected: COLLECTOR_WRITE,
    buildInput: ({ gameId, guestId }) => ({
      body: buildTransfer([{ id: gameId }], { status: 'paid', membershipId: guestId }),
    }),
  },
  reviewPayments: {
    expected: COLLECTOR_WRITE,
    buildInput: ({ gameId, paymentId }) => ({
      body: { action: 'confirm', payments: [{ id: paymentId, gameId }] },
    }),
  },
  settleDifference: {
    expected: COLLECTOR_WRITE,
    buildInput: ({ membershipId }) => ({
      body: { settlements: [{ membershipId, settledPaise: 15000 }] },
    }),
  },
  requestPayments: {
    expected: COLLECTOR_WRITE,
    buildInput: ({ membershipId }) => ({ body: { membershipIds: [membershipId] } }),
  },
  createPayLink: { expected: COLLECTOR_WRITE },
  revokePayLink: { expected: COLLECTOR_WRITE },
};
