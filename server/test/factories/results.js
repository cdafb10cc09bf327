import { buildCricketEntries } from '../../../packages/domain/test/cricketFactories.js';
import { addDuration, DAY_MS } from '../../src/clock.js';
import { readBody } from '../support/apiClient.js';
import { createGame } from './games.js';
import { createGroup, createGuest } from './groups.js';
import { buildPlayers, createMatch, postEvents } from './matches.js';

/** Returns `{ group, captain, idsByTeam }`, with the captain as team A and a guest as team B. */
export async function createRivalry(
  server,
  owner = { plan: 'club' },
  name = 'Baner Sunday Cricket',
) {
  const { group, captain } = await createGroup(server, { owner, name });
  const guestId = await createGuest(captain, group, 'Vikram Rathore');
  return { group, captain, idsByTeam: { A: [captain.membershipId], B: [guestId] } };
}

export function getPastTime(server, dayCount) {
  return addDuration(server.clock.getNow(), -dayCount * DAY_MS).toISOString();
}

/** Enters a result in a timed sport. Each team's first player scores all of its `score`. */
export async function enterResult({ captain, idsByTeam }, game, score, overrides) {
  const players = buildPlayers(idsByTeam);
  const match = await createMatch(captain, game, { players, enteredLive: false, ...overrides });
  const totals = Object.entries(score).map(([team, points]) => ({
    team,
    points,
    scorerId: idsByTeam[team][0],
  }));
  return postEvents(captain, match, [{ type: 'result_entered', payload: { totals } }]);
}

/** Creates a game with one result. By default team A won 2–1 at football yesterday. */
export async function createResult(server, rivalry, options = {}) {
  const { sport = 'football', ageDays = 1, score = { A: 2, B: 1 } } = options;
  const startsAt = getPastTime(server, ageDays);
  const game = await createGame(rivalry.captain, rivalry.group, { sport, startsAt });
  return enterResult(rivalry, game, score);
}

/** Scores a cricket match with the `steps` of buildCricketEntries. */
export async function scoreCricketMatch({ captain, idsByTeam }, game, steps, overCount = 1) {
  const players = buildPlayers(idsByTeam);
  const match = await createMatch(captain, game, { players, rulesJson: { overCount } });
  return postEvents(captain, match, buildCricketEntries(match, steps));
}

export function getHistory(account, query = {}) {
  return readBody(account.get('/history').query(query));
}

export function getPersonalStats(account, query = {}) {
  return readBody(account.get('/stats').query(query));
}

export function getGroupStats(account, group, query = {}) {
  return readBody(account.get(`/groups/${group.id}/stats`).query(query));
}
