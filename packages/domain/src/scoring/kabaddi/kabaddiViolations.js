import { formatCount } from '../../input/index.js';
import { getOpponent } from '../sides.js';
import { findTimedViolation } from '../timed/timedState.js';
import { getMatBeforeEvent } from './kabaddiState.js';
import { countOnMat, getMinBonusDefenders, isBonusAvailable } from './raid.js';

function findRaidViolation(state, event) {
  const { team, points, hasBonus, isRaiderOut, tacklerId } = event.payload;
  const defence = getMatBeforeEvent(state, event)[getOpponent(team)];
  if (points > countOnMat(defence)) {
    return `That’s ${points} touches with only ${formatCount(countOnMat(defence), 'defender')} on the mat.`;
  }
  if (hasBonus && !isBonusAvailable(defence)) {
    return `A bonus needs ${getMinBonusDefenders(defence)} defenders on the mat.`;
  }
  return tacklerId && !isRaiderOut ? 'Only a tackled raid has a tackler.' : null;
}

export function findKabaddiViolation(state, event) {
  const violation = findTimedViolation(state, event);
  return violation ?? (event.type === 'raid' ? findRaidViolation(state, event) : null);
}
