import { formatCount } from '../../input/index.js';
import { getOpponent } from '../sides.js';
import { buildEntry, findInsertionIndex, findTimedViolation } from '../timed/timedState.js';
import { getMat } from './kabaddiState.js';
import { countOnMat, getMinBonusDefenders, isBonusAvailable } from './raid.js';

/** An `event` with the id and `clock` of an existing raid is a correction, and keeps its index. */
function findRaidIndex({ entries, rules }, event) {
  const existingIndex = entries.findIndex(
    (entry) => entry.id === event.id && entry.clock === event.payload.clock,
  );
  return existingIndex === -1
    ? findInsertionIndex(entries, buildEntry(rules, event))
    : existingIndex;
}

function findRaidViolation(state, event) {
  const { team, points, hasBonus, isRaiderOut, tacklerId } = event.payload;
  const defence = getMat(state, findRaidIndex(state, event))[getOpponent(team)];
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
