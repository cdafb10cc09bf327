import { addDuration, HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import {
  getWeeklyStart,
  playWeeklyGames,
  scheduleSampleGame,
} from '../../src/features/example/sampleData/sampleGames.js';
import { createSampleGroup } from '../../src/features/example/sampleData/sampleGroups.js';
import { playSampleMatch } from '../../src/features/example/sampleData/sampleMatches.js';
import { handOverScoring } from '../../src/features/matches/scorerService.js';

export const FOOTBALL_MEMBER_NAMES = [
  'Vikram Rathore',
  'Kabir Sethi',
  'Rohan Kulkarni',
  'Nikhil Joshi',
  'Yash Agarwal',
  'Neil Fernandes',
  'Farhan Qureshi',
  'Lalit Thapa',
  'Gaurav Shinde',
  'Suraj Naik',
];
const GUEST_NAMES = ['Bipin Thomas', 'Ayaan Sheikh'];
const PLAYER_NAMES = [...FOOTBALL_MEMBER_NAMES, ...GUEST_NAMES];

const SLOT = { weekday: 5, timeOfDay: '19:00' };
const GAME = {
  sport: 'football',
  venue: 'Kickoff Arena, Wakad',
  totalCostPaise: 180_000,
  goingNames: PLAYER_NAMES,
};
const MATCH = { teamA: 'Wakad Utd', teamB: 'Pashan FC' };
const HALF_HOUR_MS = HOUR_MS / 2;
const FIRST_HALF_MS = 25 * MINUTE_MS;

/** One game a week, oldest first. */
const PAST_GAMES = [
  { matchSeeds: [3] },
  { matchSeeds: [6], goingNames: FOOTBALL_MEMBER_NAMES },
  { matchSeeds: [1] },
  { matchSeeds: [11], goingNames: PLAYER_NAMES.slice(0, 8) },
  { matchSeeds: [4] },
  { matchSeeds: [2], goingNames: PLAYER_NAMES.slice(0, 11) },
  { matchSeeds: [8], goingNames: FOOTBALL_MEMBER_NAMES, statusesByName: { 'Suraj Naik': 'owed' } },
  {
    matchSeeds: [7],
    statusesByName: { 'Nikhil Joshi': 'claimed', 'Suraj Naik': 'owed', 'Bipin Thomas': 'owed' },
  },
];

/** The match waits at half-time, so that its clock does not overrun before someone opens it. */
async function seedLiveGame(group) {
  const startsAt = addDuration(group.now, -HALF_HOUR_MS - (group.now % HALF_HOUR_MS));
  const game = await scheduleSampleGame(group, { ...GAME, startsAt });
  const match = await playSampleMatch(group, game, {
    ...MATCH,
    seed: 9,
    startsAt,
    maxDurationMs: FIRST_HALF_MS,
  });
  // After a handover, the first of the scorer's phones to write takes the lock.
  await handOverScoring(group.buildContext(group.now), match.id, {
    membershipId: group.membershipIdsByName['Vikram Rathore'],
    installationId: match.installationId,
  });
}

export async function seedFootballGroup(context, usersByName) {
  const { now } = context;
  const group = await createSampleGroup(context, usersByName, {
    name: 'Wakad Turf Football',
    sport: 'football',
    upiId: 'vikram.r@examplebank',
    memberNames: FOOTBALL_MEMBER_NAMES,
    guestNames: GUEST_NAMES,
    captainCount: 2,
  });
  await playWeeklyGames(group, {
    slot: SLOT,
    defaults: { ...GAME, match: MATCH },
    definitions: PAST_GAMES,
  });
  await seedLiveGame(group);
  await scheduleSampleGame(group, {
    ...GAME,
    startsAt: getWeeklyStart(SLOT, now),
    createdAt: addDuration(now, -8 * HOUR_MS),
    isRepeating: true,
    goingNames: ['Vikram Rathore', ...PLAYER_NAMES.slice(4)],
  });
}
