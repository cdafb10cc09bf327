import { buildGame } from './games';
import { buildGroup } from './groups';
import { buildUser } from './users';

/** The usage in the month of the tests' current time. */
export function buildUsage(gamesCreated) {
  return { month: '2027-05', gamesCreated, bonusUsed: false };
}

/** The response of `GET /home` for buildUser, with buildGroup's group and buildGame's game. */
export function buildHome(overrides) {
  return {
    groups: [buildGroup()],
    games: [buildGame()],
    unreadNotificationCount: 0,
    user: buildUser(),
    usage: buildUsage(1),
    ...overrides,
  };
}
