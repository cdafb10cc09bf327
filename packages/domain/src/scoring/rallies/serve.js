import { getOpponent } from '../sides.js';

/**
 * @typedef {object} Serve
 * @property {'A' | 'B'} team
 * @property {{ A: number, B: number }} playerIndexes The server's index in `players[team]`, and the
 *   receiver's index in the other side. Each is 0 or 1.
 * @property {'right' | 'left'} court The service court, as the server faces the net.
 * @property {1 | 2} serverNumber Side-out doubles only. A set starts on the second server.
 */

/** @type {Serve} */
export const FIRST_SERVE = {
  team: 'A',
  playerIndexes: { A: 0, B: 0 },
  court: 'right',
  serverNumber: 2,
};

function switchPlayer(serve, team) {
  return {
    ...serve,
    playerIndexes: { ...serve.playerIndexes, [team]: 1 - serve.playerIndexes[team] },
  };
}

export function getCourtForScore(points) {
  return points % 2 === 0 ? 'right' : 'left';
}

export function getOtherCourt(court) {
  return court === 'right' ? 'left' : 'right';
}

/** The same player serves from the other court, and therefore to the other receiver. */
export function switchServiceCourt(serve) {
  return { ...switchPlayer(serve, getOpponent(serve.team)), court: getOtherCourt(serve.court) };
}

/** Nobody changes position: the player of `team` who is in `court` serves. */
export function moveServe(serve, team, court) {
  const positionedServe =
    court === serve.court ? serve : switchPlayer(switchPlayer(serve, 'A'), 'B');
  return { ...positionedServe, team, court };
}

/** The receiver becomes the server, and the last server's partner is next after them. */
export function passServe(serve) {
  return { ...switchPlayer(serve, serve.team), team: getOpponent(serve.team) };
}

/** Returns `{ serverId, receiverId }`. Both are null in volleyball, whose rotation is not recorded. */
export function getServePlayerIds({ sport, players, serve }) {
  function getPlayerId(team) {
    if (sport === 'volleyball') return null;
    return players[team][serve.playerIndexes[team]] ?? players[team][0] ?? null;
  }
  return { serverId: getPlayerId(serve.team), receiverId: getPlayerId(getOpponent(serve.team)) };
}

/** Returns the Serve that a `serve_changed` payload selects. An omitted id is the first player. */
export function selectServe({ players, serve, sets }, { team, serverId, receiverId }) {
  const opponent = getOpponent(team);
  const getIndex = (side, id) => (players[side].indexOf(id) === 1 ? 1 : 0);
  return {
    ...serve,
    team,
    playerIndexes: { [team]: getIndex(team, serverId), [opponent]: getIndex(opponent, receiverId) },
    court: team === serve.team ? serve.court : getCourtForScore(sets.at(-1).score[team]),
  };
}
