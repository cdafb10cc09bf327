import { addDuration, DAY_MS, HOUR_MS } from '../../src/clock.js';
import {
  getWeeklyStart,
  playWeeklyGames,
  scheduleSampleGame,
} from '../../src/features/example/sampleData/sampleGames.js';
import {
  createSampleGroup,
  createSamplePoll,
} from '../../src/features/example/sampleData/sampleGroups.js';

export const BADMINTON_MEMBER_NAMES = [
  'Sneha Kale',
  'Rohan Kulkarni',
  'Priya Sharma',
  'Meera Pillai',
  'Aditya Bhosale',
  'Zoya Mirza',
  'Nikhil Joshi',
  'Divya Reddy',
];

const SLOT = { weekday: 4, timeOfDay: '20:00' };
const GAME = {
  sport: 'badminton',
  venue: 'Smash Court, Aundh',
  totalCostPaise: 78_000,
  playerCap: 6,
  goingNames: BADMINTON_MEMBER_NAMES.slice(0, 6),
};
const MATCH = { sideSize: 2, rulesJson: { setsToWin: 2 } };

/** One game a week, oldest first. */
const PAST_GAMES = [
  { matchSeeds: [1, 2] },
  { matchSeeds: [3] },
  { matchSeeds: [4, 6] },
  { matchSeeds: [7] },
  { matchSeeds: [5], statusesByName: { 'Rohan Kulkarni': 'owed', 'Priya Sharma': 'claimed' } },
];

/** The next game is full, with its last two players on the waitlist. */
export async function seedBadmintonGroup(context, usersByName) {
  const { now } = context;
  const group = await createSampleGroup(context, usersByName, {
    name: 'Aundh Shuttlers',
    sport: 'badminton',
    upiId: 'sneha.kale@examplebank',
    memberNames: BADMINTON_MEMBER_NAMES,
  });
  await playWeeklyGames(group, {
    slot: SLOT,
    defaults: { ...GAME, match: MATCH },
    definitions: PAST_GAMES,
  });
  await scheduleSampleGame(group, {
    ...GAME,
    startsAt: getWeeklyStart(SLOT, now),
    createdAt: addDuration(now, -3 * DAY_MS),
    isRepeating: true,
    goingNames: BADMINTON_MEMBER_NAMES,
  });
  await createSamplePoll(group, {
    question: 'Feather or nylon shuttles?',
    options: ['Feather', 'Nylon'],
    voteCounts: [3, 2],
    createdAt: addDuration(now, -3 * HOUR_MS),
  });
}
