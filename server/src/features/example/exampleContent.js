import { addDuration, DAY_MS } from '../../clock.js';
import { getWeeklyStart, playWeeklyGames, scheduleSampleGame } from './sampleData/sampleGames.js';
import { createSampleGroup, createSamplePoll } from './sampleData/sampleGroups.js';
import { createSampleUsers } from './sampleData/sampleUsers.js';

export const EXAMPLE_SLOT = { weekday: 0, timeOfDay: '07:00' };

const MEMBER_NAMES = [
  'Sameer Deshpande',
  'Arjun Nair',
  'Kabir Sethi',
  'Meera Iyer',
  'Faisal Khan',
  'Gurpreet Singh',
  'Ananya Rao',
  'Dev Malhotra',
  'Pranav Gokhale',
  'Ritika Sen',
  'Neil Fernandes',
  'Yash Agarwal',
  'Tenzin Dorje',
  'Kunal Shetty',
];
const GUEST_NAMES = ['Ishaan Bose', 'Mahesh Pawar'];
const PLAYER_NAMES = [...MEMBER_NAMES, ...GUEST_NAMES];

const GROUP = {
  name: 'Sunday Morning Cricket',
  sport: 'cricket',
  upiId: 'sunday.cricket@examplebank',
  memberNames: MEMBER_NAMES,
  guestNames: GUEST_NAMES,
  captainCount: 2,
};

const TEAM_NAMES = { teamA: 'Misal Kings', teamB: 'Chai Chargers' };
const CRICKET_MATCH = { ...TEAM_NAMES, rulesJson: { playersPerSide: 7, maxOversPerBowler: 2 } };
const CRICKET_GAME = {
  sport: 'cricket',
  venue: 'Riverside Turf, Kothrud',
  totalCostPaise: 210_000,
  playerCap: 14,
};

function buildReplies(notGoingNames) {
  const goingNames = PLAYER_NAMES.filter((name) => !notGoingNames.includes(name));
  return { goingNames, notGoingNames };
}

/** One game a week, oldest first. */
const PAST_GAMES = [
  {
    ...CRICKET_GAME,
    ...buildReplies(['Ritika Sen', 'Mahesh Pawar']),
    match: CRICKET_MATCH,
    matchSeeds: [9],
  },
  {
    sport: 'kabaddi',
    venue: 'Shivaji Ground, Deccan',
    totalCostPaise: 70_000,
    ...buildReplies(['Meera Iyer', 'Ananya Rao']),
    match: { ...TEAM_NAMES, rulesJson: { periodMinutes: 10 } },
    matchSeeds: [1],
  },
  {
    ...CRICKET_GAME,
    ...buildReplies(['Dev Malhotra', 'Ishaan Bose']),
    sponsoredPaiseByName: { 'Gurpreet Singh': 80_000 },
    match: CRICKET_MATCH,
    matchSeeds: [4, 7],
  },
  {
    sport: 'badminton',
    venue: 'Shuttle Hall, Karve Nagar',
    totalCostPaise: 60_000,
    goingNames: ['Sameer Deshpande', 'Meera Iyer', 'Ananya Rao', 'Kabir Sethi'],
    match: { rulesJson: { setsToWin: 2 } },
    matchSeeds: [5],
  },
  {
    sport: 'football',
    venue: 'Riverside Turf, Kothrud',
    totalCostPaise: 180_000,
    ...buildReplies(['Kabir Sethi', 'Pranav Gokhale', 'Yash Agarwal', 'Mahesh Pawar']),
    match: { teamA: 'Kothrud United', teamB: 'Deccan Rovers' },
    matchSeeds: [8],
    statusesByName: { 'Dev Malhotra': 'owed' },
  },
  {
    ...CRICKET_GAME,
    ...buildReplies(['Kunal Shetty', 'Tenzin Dorje']),
    match: CRICKET_MATCH,
    matchSeeds: [5],
    statusesByName: {
      'Dev Malhotra': 'owed',
      'Mahesh Pawar': 'owed',
      'Faisal Khan': 'claimed',
      'Ishaan Bose': 'waived',
    },
  },
];

const UPCOMING_GAME = {
  ...CRICKET_GAME,
  isRepeating: true,
  goingNames: MEMBER_NAMES.slice(0, 12),
  notGoingNames: ['Kunal Shetty'],
};

const OPEN_POLL = {
  question: 'Where’s breakfast after the game?',
  options: ['Misal pav', 'Idli and filter coffee', 'Bun maska and chai'],
  voteCounts: [6, 3, 2],
};
const CLOSED_POLL = {
  question: 'Tennis ball or leather?',
  options: ['Tennis ball', 'Leather'],
  voteCounts: [10, 3],
};

/** Stores the example's players, games and polls as an ordinary group, and returns its id. */
export async function createExampleContent(context) {
  const users = MEMBER_NAMES.map((displayName) => ({ displayName }));
  const group = await createSampleGroup(context, await createSampleUsers(context, users), GROUP);
  const getStart = (weekOffset) => getWeeklyStart(EXAMPLE_SLOT, context.now, weekOffset);

  await playWeeklyGames(group, { slot: EXAMPLE_SLOT, definitions: PAST_GAMES });
  await scheduleSampleGame(group, { ...UPCOMING_GAME, startsAt: getStart(0) });
  await createSamplePoll(group, {
    ...CLOSED_POLL,
    createdAt: getStart(-3),
    closesAt: addDuration(getStart(-3), 3 * DAY_MS),
  });
  await createSamplePoll(group, { ...OPEN_POLL, createdAt: getStart(-1), closesAt: getStart(0) });
  return group.id;
}
