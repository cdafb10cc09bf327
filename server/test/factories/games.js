import { randomUUID } from 'node:crypto';
import { readBody } from '../support/apiClient.js';
import { createGroup, createMember } from './groups.js';

/** The default start is Sunday 2 May 2027, 7:00 in Asia/Kolkata. */
export function buildGameFields(overrides = {}) {
  return {
    id: randomUUID(),
    sport: 'cricket',
    venue: 'Green Box Turf, Baner',
    startsAt: '2027-05-02T01:30:00.000Z',
    ...overrides,
  };
}

async function readGame(request) {
  return (await readBody(request)).game;
}

export function createGame(captain, group, overrides) {
  return readGame(captain.post(`/groups/${group.id}/games`, buildGameFields(overrides)));
}

/** Creates a group and a game, then a member, who has no notification of it. */
export async function createGameWithMember(server, overrides) {
  const { group, captain } = await createGroup(server);
  const game = await createGame(captain, group, overrides);
  return { group, captain, game, member: await createMember(server, group) };
}

export function getGame(account, game) {
  return readGame(account.get(`/games/${game.id}`));
}

/** Returns the first page of the group's games, latest start first. */
export async function listGames(account, group) {
  return (await readBody(account.get(`/groups/${group.id}/games`))).games;
}

export function updateGame(captain, game, changes) {
  return readGame(captain.patch(`/games/${game.id}`, changes));
}

/** Replies for `account` itself, unless a captain passes another `membershipId`. */
export function setRsvp(account, game, response = 'going', membershipId = account.membershipId) {
  return readGame(account.put(`/games/${game.id}/rsvps/${membershipId}`, { response }));
}

export function saveAttendance(captain, game, attendeeIds) {
  return readGame(captain.put(`/games/${game.id}/attendance`, { attendeeIds }));
}

export function cancelGame(captain, game) {
  return readGame(captain.post(`/games/${game.id}/cancel`));
}

export function finishGame(captain, game) {
  return readGame(captain.post(`/games/${game.id}/finish`));
}
