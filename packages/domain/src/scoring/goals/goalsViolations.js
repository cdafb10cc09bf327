import { formatCount } from '../../input/index.js';
import { SPORT_NAMES } from '../../sports.js';
import { isFinalPeriod } from '../timed/periods.js';
import { findTimedViolation } from '../timed/timedState.js';
import { canHaveAssist, ENTRY_KINDS, KINDS_BY_SPORT } from './kinds.js';
import { findShootoutScoreViolation, getKickingTeam, isShootoutDecided } from './shootout.js';

function findKindViolation({ sport }, type, kind) {
  if (KINDS_BY_SPORT[sport][type].includes(kind)) return null;
  return `${SPORT_NAMES[sport]} has no ${ENTRY_KINDS[kind].name.toLowerCase()}.`;
}

function findScoreViolation({ kind, points, scorerId, assistId }) {
  const { name, points: expectedPoints } = ENTRY_KINDS[kind];
  if (points !== expectedPoints) return `${name} counts ${formatCount(expectedPoints, 'point')}.`;
  if (!assistId) return null;
  if (!canHaveAssist(kind)) return `${name} has no assist.`;
  return assistId === scorerId ? 'The scorer can’t have the assist too.' : null;
}

function findShootoutStartViolation({ sport, rules, score, shootout, timer }) {
  if (rules.shootoutKickCount === 0) return `${SPORT_NAMES[sport]} has no shoot-out.`;
  if (shootout) return 'The shoot-out has already started.';
  const isFullTime = timer.status === 'break' && isFinalPeriod(rules, timer.period);
  return isFullTime && score.A === score.B ? null : 'A shoot-out needs a level score at full-time.';
}

function findKickViolation({ rules, shootout }, { id, payload: { team } }) {
  if (!shootout) return 'Start the shoot-out first.';
  const isCorrection = shootout.kicks.some((kick) => kick.id === id);
  if (isCorrection) return null;
  if (isShootoutDecided(shootout, rules)) return 'The shoot-out is already won.';
  return team === getKickingTeam(shootout) ? null : 'It’s the other side’s turn.';
}

function findPayloadViolation(state, event) {
  const { type, payload } = event;
  switch (type) {
    case 'score':
      return findKindViolation(state, type, payload.kind) ?? findScoreViolation(payload);
    case 'card':
      return findKindViolation(state, type, payload.kind);
    case 'shootout_started':
      return findShootoutStartViolation(state);
    case 'shootout_kick':
      return findKickViolation(state, event);
    case 'result_entered':
      return findShootoutScoreViolation(payload.shootoutScore);
    default:
      return null;
  }
}

export function findGoalsViolation(state, event) {
  return findTimedViolation(state, event) ?? findPayloadViolation(state, event);
}
