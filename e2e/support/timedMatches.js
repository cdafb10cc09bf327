import { MATCH_ENDED } from '../../packages/domain/test/timedFactories.js';
import {
  buildPlayers,
  createMatch,
  createMatchDay,
  postEvents,
} from '../../server/test/factories/matches.js';
import { getButton, pressButton } from './actions.js';
import { chooseMatchOption } from './matches.js';

// The captain, Rohan Kulkarni, is the first player of team A.
const FOOTBALL_GROUP = {
  groupName: 'Saturday Sevens',
  teams: { teamA: 'Wakad Utd', teamB: 'Pashan FC' },
  namesOfA: ['Kabir Sethi', 'Yash Pawar', 'Dev Malhotra', 'Ishaan Rao', 'Joel D’Souza'],
  namesOfB: ['Lalit Negi', 'Aniket More', 'Zaid Khan', 'Tejas Patil', 'Nikhil Joshi', 'Om Naik'],
};
const SAMPLE_GROUPS = {
  football: FOOTBALL_GROUP,
  futsal: FOOTBALL_GROUP,
  hockey: { ...FOOTBALL_GROUP, groupName: 'Khadki Hockey Club' },
  basketball: {
    ...FOOTBALL_GROUP,
    groupName: 'Deccan Hoops',
    teams: { teamA: 'Hawks', teamB: 'Bisons' },
  },
  kabaddi: {
    groupName: 'Kothrud Kabaddi',
    teams: { teamA: 'Mavale', teamB: 'Garuds' },
    namesOfA: ['Sagar Kale', 'Akshay Mane', 'Mayur Gole', 'Ganesh Raut', 'Amol Sutar', 'Om Naik'],
    namesOfB: [
      'Suraj Desai',
      'Vishal Pol',
      'Nitin Tomar',
      'Ajay Thakur',
      'Sachin More',
      'Girish Rane',
      'Rahul Shinde',
    ],
  },
};

/** Creates a match of `sport` with the events of `listEvents({ A, B })`, which gets the player ids. */
export async function createTimedMatch(server, sport, listEvents, matchFields) {
  const { groupName, teams, namesOfA, namesOfB } = SAMPLE_GROUPS[sport];
  const matchDay = await createMatchDay(server, {
    sport,
    groupName,
    names: [...namesOfA, ...namesOfB],
  });
  const { captain, game, playerIds } = matchDay;
  const ids = { A: playerIds.slice(0, -namesOfB.length), B: playerIds.slice(-namesOfB.length) };
  const match = await createMatch(captain, game, {
    ...teams,
    players: buildPlayers(ids),
    ...matchFields,
  });
  return { ...matchDay, match: await postEvents(captain, match, listEvents(ids)) };
}

/** Opens the form of a game's second match, which keeps the sample teams of its first. */
export async function openNextMatchForm({ openPhone, server }, sport, mode) {
  const { captain, game } = await createTimedMatch(server, sport, () => [MATCH_ENDED]);
  const page = await openPhone(captain, { path: `/games/${game.id}/new-match?mode=${mode}` });
  await getButton(page, /^(Start|Save)/).waitFor();
  return { page, captain, game };
}

/** Ends the match from the scorer's menu with a win for the leader, and opens its scorecard. */
export async function finishMatch(page) {
  await chooseMatchOption(page, 'End match');
  await pressButton(page, /^Leader wins/);
  await pressButton(page, 'See scorecard');
  await getButton(page, 'Share scorecard').waitFor();
}
