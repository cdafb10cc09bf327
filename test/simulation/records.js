import { createSnapshotSelector } from '../../src/features/matches/matchSelectors';
import { selectGamesById, selectGroupsById } from '../../src/sync/documentSelectors';

// A record is `{ type, id, ...fields }`: one group, player, game, RSVP, match, event or payment.

export function sortRecords(records) {
  return [...records].sort((a, b) => (a.id < b.id ? -1 : 1));
}

function listGroupRecords({ id: groupId, memberships }) {
  return [
    { type: 'group', id: groupId },
    ...memberships.map(({ id, role }) => ({ type: role, id, groupId })),
  ];
}

function listGameRecords({ id: gameId, groupId, rsvps, matches, payments }) {
  return [
    { type: 'game', id: gameId, groupId },
    ...rsvps.map(({ membershipId, response }) => ({
      type: 'rsvp',
      id: `${gameId}:${membershipId}`,
      response,
    })),
    ...matches.map(({ id, scores }) => ({
      type: 'match',
      id,
      gameId,
      groupId,
      goalCount: Number(scores.A.text),
    })),
    ...payments.map(({ id, membershipId, amountPaise, status }) => ({
      type: 'payment',
      id,
      gameId,
      membershipId,
      amountPaise,
      status,
    })),
  ];
}

function listEventRecords({ id: matchId, events }) {
  return events.map(({ id, seq }) => ({ type: 'event', id, matchId, seq }));
}

function listRecords({ groups, games, matchLogs }) {
  return sortRecords([
    ...groups.flatMap(listGroupRecords),
    ...games.flatMap(listGameRecords),
    ...matchLogs.flatMap(listEventRecords),
  ]);
}

/** Returns the records that the screens would show, with the pending writes applied. */
export function selectAppRecords(state) {
  const games = Object.values(selectGamesById(state));
  const matchLogs = games.flatMap((game) =>
    game.matches.map(({ id }) => ({ id, events: createSnapshotSelector(game.id, id)(state).log })),
  );
  return listRecords({ groups: Object.values(selectGroupsById(state)), games, matchLogs });
}

/** Returns the user's `records` on the server, and `gamesCreated`, the quota that they have spent. */
export async function fetchServerState(server, token) {
  const fetchAll = (urls) => Promise.all(urls.map((url) => server.getJson(url, token)));
  const [{ groups }, { usage }] = await fetchAll(['/groups', '/usage']);
  const gamePages = await fetchAll(groups.map(({ id }) => `/groups/${id}/games`));
  const games = gamePages.flatMap((page) => page.games);
  const matches = games.flatMap((game) => game.matches);
  const logBodies = await fetchAll(matches.map(({ id }) => `/matches/${id}/events`));
  const matchLogs = logBodies.map((body) => body.matchLog);
  return { records: listRecords({ groups, games, matchLogs }), gamesCreated: usage.gamesCreated };
}
