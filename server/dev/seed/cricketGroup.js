import { addDuration, DAY_MS, HOUR_MS } from '../../src/clock.js';
import { createRandom } from '../../src/features/example/sampleData/random.js';
import {
  getWeeklyStart,
  playWeeklyGames,
  scheduleSampleGame,
} from '../../src/features/example/sampleData/sampleGames.js';
import {
  createSampleGroup,
  createSamplePoll,
} from '../../src/features/example/sampleData/sampleGroups.js';
import { recordSamplePayments } from '../../src/features/example/sampleData/samplePayments.js';
import { cancelGame } from '../../src/features/games/gamesService.js';

export const CRICKET_MEMBER_NAMES = [
  'Rohan Kulkarni',
  'Vikram Rathore',
  'Nikhil Joshi',
  'Arjun Nair',
  'Imran Shaikh',
  'Karthik Iyer',
  'Harpreet Gill',
  'Farhan Qureshi',
  'Tejas Patil',
  'Siddharth Menon',
  'Aditya Bhosale',
  'Pranav Deshmukh',
  'Rahul Verma',
  'Sneha Kale',
];
const GUEST_NAMES = ['Omkar Jadhav', 'Joel D’Souza', 'Manish Yadav', 'Chetan More'];
const PLAYER_NAMES = [...CRICKET_MEMBER_NAMES, ...GUEST_NAMES];

const SUNDAY_SLOT = { weekday: 0, timeOfDay: '07:00' };
const WEDNESDAY_SLOT = { weekday: 3, timeOfDay: '21:00' };
const GAME = {
  sport: 'cricket',
  venue: 'Green Box Turf, Baner',
  totalCostPaise: 210_000,
  playerCap: 14,
};
const MATCH = {
  teamA: 'Misal Kings',
  teamB: 'Chai Chargers',
  rulesJson: { playersPerSide: 7, maxOversPerBowler: 2 },
};
// The first players of the roster attend every game.
const CONSTANT_ATTENDEE_COUNT = 7;

/** One game a week, oldest first. */
const PAST_GAMES = [
  { matchSeeds: [13] },
  { matchSeeds: [14, 15] },
  { matchSeeds: [16] },
  { matchSeeds: [17], sponsoredPaiseByName: { 'Harpreet Gill': 40_000 } },
  { matchSeeds: [18, 21] },
  { matchSeeds: [20], statusesByName: { 'Karthik Iyer': 'waived' } },
  { matchSeeds: [23] },
  { matchSeeds: [4], statusesByName: { 'Nikhil Joshi': 'owed' } },
  {
    matchSeeds: [5],
    statusesByName: { 'Nikhil Joshi': 'owed', 'Karthik Iyer': 'owed', 'Imran Shaikh': 'claimed' },
  },
];

function pickGoingNames(seed) {
  return [
    ...PLAYER_NAMES.slice(0, CONSTANT_ATTENDEE_COUNT),
    ...createRandom(seed).shuffleItems(PLAYER_NAMES.slice(CONSTANT_ATTENDEE_COUNT)),
  ].slice(0, GAME.playerCap);
}

/** Leaves a refund due to the one player who had paid. */
async function seedCancelledGame(group) {
  const game = await scheduleSampleGame(group, {
    ...GAME,
    startsAt: getWeeklyStart(WEDNESDAY_SLOT, group.now, -2),
    goingNames: CRICKET_MEMBER_NAMES.slice(0, 12),
  });
  await recordSamplePayments(group, game, {
    statusesByName: { 'Tejas Patil': 'paid' },
    defaultStatus: 'owed',
  });
  await cancelGame(group.buildContext(game.startsAt), game.id);
}

/** The owner has replied to neither game. */
async function seedUpcomingGames(group) {
  const { now } = group;
  await scheduleSampleGame(group, {
    ...GAME,
    startsAt: getWeeklyStart(SUNDAY_SLOT, now),
    createdAt: getWeeklyStart(SUNDAY_SLOT, now, -1),
    isRepeating: true,
    goingNames: [...CRICKET_MEMBER_NAMES.slice(1, 11), 'Omkar Jadhav'],
    notGoingNames: ['Rahul Verma'],
  });
  await scheduleSampleGame(group, {
    ...GAME,
    venue: 'Skyline Rooftop Turf, Balewadi',
    startsAt: getWeeklyStart(WEDNESDAY_SLOT, now, 1),
    createdAt: addDuration(now, -5 * HOUR_MS),
    goingNames: CRICKET_MEMBER_NAMES.slice(3, 8),
  });
}

async function seedPolls(group) {
  await createSamplePoll(group, {
    question: 'Tennis ball or leather?',
    options: ['Tennis ball', 'Leather'],
    voteCounts: [11, 3],
    createdAt: addDuration(group.now, -20 * DAY_MS),
    closesAt: addDuration(group.now, -17 * DAY_MS),
  });
  await createSamplePoll(group, {
    question: 'Which slot should we book next month?',
    options: ['Sunday 7:00 am', 'Saturday 6:00 pm', 'Sunday 5:00 pm'],
    voteCounts: [6, 3, 1],
    createdAt: addDuration(group.now, -DAY_MS),
    closesAt: getWeeklyStart(WEDNESDAY_SLOT, group.now, 1),
  });
}

export async function seedCricketGroup(context, usersByName) {
  const group = await createSampleGroup(context, usersByName, {
    name: 'Baner Sunday Cricket',
    sport: 'cricket',
    upiId: 'rohan.k@examplebank',
    memberNames: CRICKET_MEMBER_NAMES,
    guestNames: GUEST_NAMES,
    captainCount: 2,
  });
  await playWeeklyGames(group, {
    slot: SUNDAY_SLOT,
    defaults: { ...GAME, match: MATCH },
    definitions: PAST_GAMES.map((game, index) => ({ ...game, goingNames: pickGoingNames(index) })),
  });
  await seedCancelledGame(group);
  await seedUpcomingGames(group);
  await seedPolls(group);
}
