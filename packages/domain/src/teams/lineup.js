import { TEAMS } from '../scoring/sides.js';

/** @typedef {Record<'A' | 'B', string[]>} Sides Membership ids by team. An id can be in both. */

export const DOUBLES_SIDE_SIZE = 2;

const RACKET_SPORTS = ['badminton', 'tennis', 'table_tennis', 'pickleball'];

/** A racket sport is played as singles or doubles. Any other sport has no maximum side size. */
export function isRacketSport(sport) {
  return RACKET_SPORTS.includes(sport);
}

export function getMaxSideSize(sport) {
  return isRacketSport(sport) ? DOUBLES_SIDE_SIZE : Infinity;
}

/** Returns the teams that are below the maximum side size of `sport`. */
export function listOpenTeams(sides, sport) {
  return TEAMS.filter((team) => sides[team].length < getMaxSideSize(sport));
}

/** Converts a match's `players`, `[{ membershipId, team }]`, to Sides. */
export function convertPlayersToSides(players) {
  const listIds = (team) =>
    players.filter((player) => player.team === team).map((player) => player.membershipId);
  return { A: listIds('A'), B: listIds('B') };
}

export function convertSidesToPlayers(sides) {
  return TEAMS.flatMap((team) => sides[team].map((membershipId) => ({ membershipId, team })));
}

export function listPlayingIds(sides) {
  return [...new Set([...sides.A, ...sides.B])];
}

export function isOnBothSides(sides, membershipId) {
  return sides.A.includes(membershipId) && sides.B.includes(membershipId);
}

export function filterSides(sides, isIncluded) {
  return { A: sides.A.filter(isIncluded), B: sides.B.filter(isIncluded) };
}

/** Returns `sides` with `membershipId` in exactly `teams`. An empty `teams` sits the player out. */
export function assignPlayer(sides, membershipId, teams) {
  const otherPlayers = filterSides(sides, (id) => id !== membershipId);
  const buildSide = (team) =>
    teams.includes(team) ? [...otherPlayers[team], membershipId] : otherPlayers[team];
  return { A: buildSide('A'), B: buildSide('B') };
}

/** Returns the team with fewer players, or `A` if the sides are equal. */
export function getSmallerTeam(sides) {
  return sides.B.length < sides.A.length ? 'B' : 'A';
}

/** Adds each of `membershipIds` to the smaller side, and omits those for whom `sport` has no room. */
export function fillSides(sides, membershipIds, sport) {
  const maxSideSize = getMaxSideSize(sport);
  return membershipIds.reduce((current, membershipId) => {
    const team = getSmallerTeam(current);
    return current[team].length < maxSideSize
      ? assignPlayer(current, membershipId, [team])
      : current;
  }, sides);
}

export function substitutePlayer(sides, outgoingId, incomingId) {
  const replaceId = (id) => (id === outgoingId ? incomingId : id);
  return { A: sides.A.map(replaceId), B: sides.B.map(replaceId) };
}

/** Returns the reason, in the user's words, that `sides` cannot start a match, or null. */
export function findSidesViolation(sides, sport) {
  const sideSizes = TEAMS.map((team) => sides[team].length);
  if (Math.min(...sideSizes) === 0) return 'Each side needs at least one player.';
  if (listPlayingIds(sides).length === 1) return 'A match needs at least two players.';
  if (Math.max(...sideSizes) > getMaxSideSize(sport)) {
    return 'Two a side at most. Move a player or sit one out.';
  }
  return null;
}
