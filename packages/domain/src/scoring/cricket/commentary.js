import { formatCount } from '../../input/index.js';
import { getDeliveryRuns, isBoundaryShot } from './delivery.js';
import { formatDismissal } from './notation.js';
import { getFieldRegion } from './shots.js';

export const EXTRA_NAMES = { wide: 'Wide', noball: 'No ball', bye: 'Bye', legbye: 'Leg bye' };

/** For example "Single", "2 runs" or "Four". */
export function formatShotName(delivery) {
  if (isBoundaryShot(delivery)) return delivery.runs === 4 ? 'Four' : 'Six';
  return ['Dot ball', 'Single'][delivery.runs] ?? `${delivery.runs} runs`;
}

function formatDirection(delivery) {
  if (delivery.angleDeg === undefined) return null;
  const region = getFieldRegion(delivery.angleDeg).toLowerCase();
  if (!isBoundaryShot(delivery)) return `towards ${region}`;
  return `${delivery.runs === 4 ? 'through' : 'over'} ${region}`;
}

/** For example "Wide, 1 run". */
export function formatExtraRuns(delivery) {
  return `${EXTRA_NAMES[delivery.extraType]}, ${formatCount(getDeliveryRuns(delivery), 'run')}`;
}

function describeDelivery(delivery, getName) {
  const { wicketType, dismissedId, batterId, extraType, runs } = delivery;
  if (wicketType) {
    return {
      headline: `${getName(dismissedId ?? batterId)} is out`,
      detail: formatDismissal(delivery, getName),
    };
  }
  if (extraType !== 'none') {
    return {
      headline: formatExtraRuns(delivery),
      detail: runs > 0 ? `${runs} to ${getName(batterId)}` : null,
    };
  }
  return {
    headline: `${formatShotName(delivery)} to ${getName(batterId)}`,
    detail: formatDirection(delivery),
  };
}

/** Returns `{ headline, detail }` for an over's entry. `getName` maps a membership id to a name. */
export function describeOverEntry({ type, payload }, getName) {
  if (type === 'delivery') return describeDelivery(payload, getName);
  if (type === 'penalty_awarded') {
    return { headline: formatCount(payload.runs, 'penalty run'), detail: null };
  }
  const status = payload.isOut ? 'out' : 'not out';
  return { headline: `${getName(payload.batterId)} retired ${status}`, detail: null };
}
