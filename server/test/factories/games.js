import { randomUUID } from 'node:crypto';
import { readBody } from '../support/apiClient.js';

/** The default start is Sunday 2 May 2027, 7:00 in Asia/Kolkata. */
export function buildGameFields(overrides = {}) {
  return {
    id: randomUUID(),
    sport: 'cricket',
    venue: 'Green Box Turf, Baner',
    startsAt: '2027-05-02T01:30:00.000Z',
    ...overrides,
  };
}

export async function createGame(captain, group, overrides) {
  const { game } = await readBody(
    captain.post(`/groups/${group.id}/games`, buildGameFields(overrides)),
  );
  return game;
}
