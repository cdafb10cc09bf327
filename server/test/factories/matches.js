import { randomUUID } from 'node:crypto';
import { EVENT_VERSION, TEAMS } from '@toli/domain';
import { addDuration, MINUTE_MS } from '../../src/clock.js';
import { readBody } from '../support/apiClient.js';
import { createGame, saveAttendance } from './games.js';
import { createGroup, createGuest } from './groups.js';

/** The phone from which these factories write. */
export const INSTALLATION_ID = '00000000-0000-4000-8000-000000000001';

const MAX_BATCH_SIZE = 100;
const GUEST_NAMES = [
  'Arjun Nair',
  'Karthik Iyer',
  'Vikram Rathore',
  'Imran Shaikh',
  'Harpreet Gill',
];

/**
 * Creates a group and a game that has just started, with the captain and a guest for each of `names`
 * present. Returns `{ captain, group, game, playerIds }`; the captain's id is first.
 */
export async function createMatchDay(
  server,
  { sport = 'cricket', groupName = 'Baner Sunday Cricket', names = GUEST_NAMES } = {},
) {
  const { group, captain } = await createGroup(server, {
    sport,
    name: groupName,
    owner: { plan: 'club' },
  });
  const playerIds = [captain.membershipId];
  for (const name of names) playerIds.push(await createGuest(captain, group, name));
  const startsAt = addDuration(server.clock.getNow(), -5 * MINUTE_MS).toISOString();
  const game = await createGame(captain, group, { sport, startsAt });
  return { captain, group, game: await saveAttendance(captain, game, playerIds), playerIds };
}

/** Returns a match's `players` for `{ A, B }`, the membership ids of each team in batting order. */
export function buildPlayers(idsByTeam) {
  return TEAMS.flatMap((team) => idsByTeam[team].map((membershipId) => ({ membershipId, team })));
}

/** `overrides` must have `players`. */
export function buildMatchFields(game, overrides) {
  return {
    id: randomUUID(),
    sport: game.sport,
    teamA: 'Chai Chargers',
    teamB: 'Misal Kings',
    rulesJson: {},
    enteredLive: true,
    installationId: INSTALLATION_ID,
    ...overrides,
  };
}

/** Returns the match's summary with its `gameId` and `events`. */
export async function createMatch(captain, game, overrides) {
  const body = await readBody(
    captain.post(`/games/${game.id}/matches`, buildMatchFields(game, overrides)),
  );
  return { ...body.game.matches.at(-1), gameId: game.id, events: [] };
}

/** Returns the request body that appends `entries` (`[{ type, payload }]`) to the log of `match`. */
export function buildBatch(match, entries) {
  return {
    installationId: INSTALLATION_ID,
    previousEventId: match.events.at(-1)?.id,
    events: entries.map((entry, index) => ({
      id: randomUUID(),
      seq: match.lastSeq + index + 1,
      version: EVENT_VERSION,
      payload: {},
      occurredAt: new Date().toISOString(),
      ...entry,
    })),
  };
}

/** Appends `entries`, and returns the updated match. Pass that match to the next call. */
export async function postEvents(account, match, entries) {
  if (entries.length === 0) return match;
  const batch = buildBatch(match, entries.slice(0, MAX_BATCH_SIZE));
  const { game, matchLog } = await readBody(account.post(`/matches/${match.id}/events`, batch));
  const updatedMatch = {
    ...match,
    ...game.matches.find(({ id }) => id === match.id),
    events: [...match.events, ...matchLog.events],
  };
  return postEvents(account, updatedMatch, entries.slice(MAX_BATCH_SIZE));
}

export function handOverScoring(account, match, membershipId) {
  return readBody(
    account.post(`/matches/${match.id}/handover`, {
      membershipId,
      installationId: INSTALLATION_ID,
    }),
  );
}

/** Shares the match's live link, and returns its path. */
export async function createLivePath(captain, match) {
  const { url } = await readBody(captain.put(`/matches/${match.id}/live-link`));
  return new URL(url).pathname;
}
