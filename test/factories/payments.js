import { buildAttendedRsvps } from '../../packages/domain/test/moneyFactories';
import { buildGame } from './games';
import { buildUser } from './users';

const STARTS_AT = new Date(2027, 3, 25, 7).toISOString();

export const ARJUN = buildUser({ id: 'user-arjun', displayName: 'Arjun Nair' });

/** A finished game on Sunday 25 April, in which buildGroup's four players share ₹600. */
export function buildPlayedGame(overrides) {
  return buildGame({
    startsAt: STARTS_AT,
    status: 'completed',
    totalCostPaise: 60000,
    isAttendanceSaved: true,
    rsvps: buildAttendedRsvps(['rohan', 'arjun', 'imran', 'omkar']),
    ...overrides,
  });
}

/** Arjun's share of buildPlayedGame, as the API lists it. */
export function buildDue(overrides) {
  return {
    gameId: 'game-1',
    gameVersion: 1,
    gameStatus: 'completed',
    groupName: 'Baner Sunday Cricket',
    sport: 'cricket',
    startsAt: STARTS_AT,
    split: { costPaise: 60000, sponsoredPaise: 0, payerCount: 4, roundingPaise: 0 },
    payer: { id: 'arjun', userId: 'user-arjun', name: 'Arjun Nair', isArchived: false },
    collector: { id: 'rohan', userId: 'user-rohan', name: 'Rohan Kulkarni', isArchived: false },
    collectorUpiId: 'rohan.k@okbank',
    membershipId: 'arjun',
    splitPaise: 15000,
    isDifferenceSettled: false,
    hasPayLink: false,
    payments: [],
    ...overrides,
  };
}

export function buildDuesReply(userId, dues) {
  return { dueList: { id: userId, dues, isTruncated: false } };
}
