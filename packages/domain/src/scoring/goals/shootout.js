import { getOpponent, TEAMS } from '../sides.js';
import { addScores, buildTeamScore, ZERO_SCORE } from '../teamScores.js';

/** A result entered later has a `score` and no `kicks`. */
export function createShootout({ firstTeam = 'A', score = ZERO_SCORE }) {
  return { firstTeam, kicks: [], score };
}

export function addKick(shootout, { id, type, payload }) {
  const goalCount = payload.kind === 'shootout_goal' ? 1 : 0;
  return {
    ...shootout,
    kicks: [...shootout.kicks, { id, type, ...payload }],
    score: addScores(shootout.score, buildTeamScore(payload.team, goalCount)),
  };
}

export function listTeamKicks(shootout, team) {
  return shootout.kicks.filter((kick) => kick.team === team);
}

export function getKickingTeam(shootout) {
  const { firstTeam } = shootout;
  const secondTeam = getOpponent(firstTeam);
  const isRoundOpen =
    listTeamKicks(shootout, firstTeam).length > listTeamKicks(shootout, secondTeam).length;
  return isRoundOpen ? secondTeam : firstTeam;
}

/** Returns the round of the next kick, from 1. Rounds after `shootoutKickCount` are sudden death. */
export function getShootoutRound(shootout) {
  return listTeamKicks(shootout, getKickingTeam(shootout)).length + 1;
}

/** Returns whether a team leads by more than the kicks that its opponent has left. */
export function isShootoutDecided(shootout, rules) {
  const countKicks = (team) => listTeamKicks(shootout, team).length;
  const roundCount = Math.max(rules.shootoutKickCount, ...TEAMS.map(countKicks));
  return TEAMS.some((team) => {
    const opponent = getOpponent(team);
    return shootout.score[team] - shootout.score[opponent] > roundCount - countKicks(opponent);
  });
}

/** Returns the players of `team` who can take its next kick: everyone kicks before anyone repeats. */
export function listEligibleKickerIds({ players, entries, shootout }, team) {
  const sentOffIds = entries.filter((entry) => entry.isSendingOff).map((entry) => entry.playerId);
  const playerIds = players[team].filter((id) => !sentOffIds.includes(id));
  const kicks = listTeamKicks(shootout, team);
  const usedIds = kicks
    .slice(kicks.length - (kicks.length % playerIds.length))
    .map((kick) => kick.scorerId);
  return playerIds.filter((id) => !usedIds.includes(id));
}

export function findShootoutScoreViolation(shootoutScore) {
  if (!shootoutScore || shootoutScore.A !== shootoutScore.B) return null;
  return 'A shoot-out can’t end level. One side has to score more.';
}
