import { buildRallyEntries } from '../../packages/domain/test/rallyFactories.js';
import {
  buildPlayers,
  createMatch,
  createMatchDay,
  postEvents,
} from '../../server/test/factories/matches.js';
import { getButton } from './actions.js';
import { openScorer } from './matches.js';

const RALLY_INTERVAL_MS = 25_000;
const LONG_PRESS_MS = 900;

const DOUBLES = {
  names: ['Sneha Joshi', 'Meera Pillai', 'Dhruv Shah'],
  teamA: 'Rohan and Sneha',
  teamB: 'Meera and Dhruv',
};
const FIXTURES_BY_SPORT = {
  badminton: { ...DOUBLES, groupName: 'Aundh Shuttlers' },
  pickleball: { ...DOUBLES, groupName: 'Balewadi Dinkers' },
  table_tennis: {
    groupName: 'Lunch Break TT',
    names: ['Dhruv Shah'],
    teamA: 'Rohan',
    teamB: 'Dhruv',
  },
  tennis: {
    groupName: 'Deccan Tennis Crew',
    names: ['Ishita Bose'],
    teamA: 'Rohan',
    teamB: 'Ishita',
  },
  volleyball: {
    groupName: 'Kharadi Spikers',
    names: [
      'Arjun Nair',
      'Farhan Qureshi',
      'Venkataraman Subramanian',
      'Imran Shaikh',
      'Harpreet Gill',
      'Nikhil Joshi',
      'Tejas Patil',
    ],
    teamA: 'Net Ninjas',
    teamB: 'Block Busters',
  },
};

/** createMatchDay with the sample group of `sport`, and a further guest for each of `extraNames`. */
export function createRallyDay(server, sport, extraNames = []) {
  const { groupName, names } = FIXTURES_BY_SPORT[sport];
  return createMatchDay(server, { sport, groupName, names: [...names, ...extraNames] });
}

/**
 * Returns createRallyDay's result with a `match`. Each of `steps` is a string of rally winners or
 * an event entry, and the last event occurs now.
 */
export async function createRallyMatch(server, { sport, rulesJson = {}, steps = [], extraNames }) {
  const { names, teamA, teamB } = FIXTURES_BY_SPORT[sport];
  const matchDay = await createRallyDay(server, sport, extraNames);
  const { captain, game, playerIds } = matchDay;
  const sideSize = (names.length + 1) / 2;
  const players = buildPlayers({
    A: playerIds.slice(0, sideSize),
    B: playerIds.slice(sideSize, 2 * sideSize),
  });
  const match = await createMatch(captain, game, { rulesJson, players, teamA, teamB });

  const entries = buildRallyEntries(steps).map((entry, index, { length }) => ({
    ...entry,
    occurredAt: new Date(Date.now() - (length - index - 1) * RALLY_INTERVAL_MS).toISOString(),
  }));
  return { ...matchDay, match: await postEvents(captain, match, entries) };
}

/** Returns createRallyMatch's result with the `page` of its scorer. */
export async function openRallyScorer(openPhone, server, matchFields) {
  const matchDay = await createRallyMatch(server, matchFields);
  const page = await openScorer(openPhone, matchDay.captain, matchDay.match);
  await getButton(page, 'Undo').waitFor();
  return { ...matchDay, page };
}

export function openNewMatch(openPhone, captain, game) {
  return openPhone(captain, { path: `/games/${game.id}/new-match` });
}

export async function scoreRallies(page, teamName, rallyCount = 1) {
  for (let index = 0; index < rallyCount; index += 1) {
    await getButton(page, `Point to ${teamName}`).click();
  }
}

/** `scoresByTeamName` maps each team's name to the text of its score in the set `setName`. */
export async function fillSetScore(page, setName, scoresByTeamName) {
  for (const [teamName, text] of Object.entries(scoresByTeamName)) {
    await page.getByLabel(`${setName}, ${teamName}`, { exact: true }).fill(text);
  }
}

export function holdButton(page, name) {
  return getButton(page, name).click({ delay: LONG_PRESS_MS });
}
