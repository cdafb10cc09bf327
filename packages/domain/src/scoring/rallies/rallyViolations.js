import { getOpponent } from '../sides.js';
import { isRallyMatchOver } from './rallyResult.js';
import { findRallyResultViolation, findSetScoresViolation } from './setScores.js';

function isOutsideTeam(state, team, membershipId) {
  return Boolean(membershipId) && !state.players[team].includes(membershipId);
}

function findRallyViolation(state, { team, scorerId }) {
  if (isRallyMatchOver(state)) return 'This match is over.';
  if (state.clock.isPaused) return 'Play is paused. Resume it first.';
  if (state.isTossDue) return 'Pick who serves first in the deciding set.';
  return isOutsideTeam(state, team, scorerId) ? 'That player is on the other side.' : null;
}

function findServeViolation(state, { team, serverId, receiverId }) {
  const isInvalid =
    isOutsideTeam(state, team, serverId) || isOutsideTeam(state, getOpponent(team), receiverId);
  return isInvalid ? 'Pick a server and a receiver from opposite sides.' : null;
}

export function findViolation(state, { type, payload }) {
  switch (type) {
    case 'rally':
      return findRallyViolation(state, payload);
    case 'serve_changed':
      return findServeViolation(state, payload);
    case 'sets_replaced':
      return findSetScoresViolation(state, payload.sets);
    case 'result_entered':
      return findRallyResultViolation(state, payload);
    default:
      return null;
  }
}
