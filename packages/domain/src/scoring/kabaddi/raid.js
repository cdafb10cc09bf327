import { getOpponent } from '../sides.js';

const ALL_OUT_POINTS = 2;
const SUPER_TACKLE_POINTS = 2;
const MAX_SUPER_TACKLE_DEFENDERS = 3;
const MIN_BONUS_DEFENDERS = 6;
const MIN_SUPER_RAID_POINTS = 3;

/** A team's points by their source. */
const ZERO_POINT_SOURCES = { raid: 0, tackle: 0, bonus: 0, allOut: 0, technical: 0 };

/**
 * @typedef {Record<'A' | 'B', { sideSize: number, outCount: number }>} Mat
 */

export function countOnMat({ sideSize, outCount }) {
  return sideSize - outCount;
}

/** Six defenders activate the bonus line. A side of under seven needs all but one. */
export function getMinBonusDefenders({ sideSize }) {
  return Math.min(MIN_BONUS_DEFENDERS, sideSize - 1);
}

export function isBonusAvailable(defence) {
  return countOnMat(defence) >= getMinBonusDefenders(defence);
}

/** A side of three or fewer earns a super tackle only when it has lost a player. */
export function getTacklePoints(defence) {
  const isSuperTackle = defence.outCount > 0 && countOnMat(defence) <= MAX_SUPER_TACKLE_DEFENDERS;
  return isSuperTackle ? SUPER_TACKLE_POINTS : 1;
}

/** Only players who were out before the raid can be revived. An all-out restores the whole side. */
function updateSide({ sideSize, outCount }, { revivalCount, dismissalCount }) {
  const nextOutCount = Math.max(outCount - revivalCount, 0) + dismissalCount;
  const isAllOut = nextOutCount >= sideSize;
  return { isAllOut, outCount: isAllOut ? 0 : nextOutCount };
}

/** Returns what follows from `raid` on `mat`. `raid.points` is its number of touches. */
export function resolveRaid(mat, { team, points: touchCount, hasBonus, isRaiderOut }) {
  const opponent = getOpponent(team);
  const tackleCount = isRaiderOut ? 1 : 0;
  const bonusPoints = hasBonus ? 1 : 0;
  const tacklePoints = tackleCount * getTacklePoints(mat[opponent]);
  const attack = updateSide(mat[team], { revivalCount: touchCount, dismissalCount: tackleCount });
  const defence = updateSide(mat[opponent], {
    revivalCount: tackleCount,
    dismissalCount: touchCount,
  });

  return {
    outCounts: { [team]: attack.outCount, [opponent]: defence.outCount },
    pointSources: {
      [team]: {
        ...ZERO_POINT_SOURCES,
        raid: touchCount,
        bonus: bonusPoints,
        allOut: defence.isAllOut ? ALL_OUT_POINTS : 0,
      },
      [opponent]: {
        ...ZERO_POINT_SOURCES,
        tackle: tacklePoints,
        allOut: attack.isAllOut ? ALL_OUT_POINTS : 0,
      },
    },
    isAllOut: attack.isAllOut || defence.isAllOut,
    isSuperRaid: touchCount + bonusPoints >= MIN_SUPER_RAID_POINTS,
    isSuperTackle: tacklePoints === SUPER_TACKLE_POINTS,
  };
}

export function resolveTechnicalPoint(mat, { team, points }) {
  return {
    outCounts: { A: mat.A.outCount, B: mat.B.outCount },
    pointSources: {
      [team]: { ...ZERO_POINT_SOURCES, technical: points },
      [getOpponent(team)]: ZERO_POINT_SOURCES,
    },
  };
}
