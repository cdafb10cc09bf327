import { isFielderDismissal, isRunningDismissal } from './delivery.js';

function omitUndefined(fields) {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

/** Returns the runs that were hit or run, without the automatic run for a wide or a no-ball. */
export function getCompletedRuns({ runs, extraRuns }) {
  return runs + extraRuns;
}

export function getMinCompletedRuns({ extraType }) {
  return extraType === 'bye' || extraType === 'legbye' ? 1 : 0;
}

function buildRunFields({ extraType, byeType = 'none', isBoundary, angleDeg }, completedRuns) {
  const hasNoBallByes = extraType === 'noball' && byeType !== 'none' && completedRuns > 0;
  const isOffBat = extraType === 'none' || (extraType === 'noball' && !hasNoBallByes);
  const runs = isOffBat ? completedRuns : 0;
  return {
    runs,
    extraRuns: completedRuns - runs,
    byeType: hasNoBallByes ? byeType : undefined,
    isBoundary: runs === 4 || runs === 6 ? isBoundary : undefined,
    angleDeg: runs > 0 ? angleDeg : undefined,
  };
}

function buildWicketFields({ wicketType, dismissedId, fielderId, batterId, nonStrikerId }) {
  if (!wicketType) return { dismissedId: undefined, fielderId: undefined };
  const isNonStrikerOut =
    isRunningDismissal(wicketType) && Boolean(nonStrikerId) && dismissedId === nonStrikerId;
  return {
    dismissedId: isNonStrikerOut ? nonStrikerId : batterId,
    fielderId: isFielderDismissal(wicketType) ? fielderId : undefined,
  };
}

/** Returns `payload` with `changes`. Moving a batter to the other end swaps the two. */
export function editBatters(payload, changes) {
  const edited = { ...payload, ...changes };
  if (edited.batterId !== edited.nonStrikerId) return edited;
  return { ...edited, batterId: payload.nonStrikerId, nonStrikerId: payload.batterId };
}

/**
 * Returns `delivery` with `changes`, and without the fields that no longer apply.
 * `changes.completedRuns` is credited to the batter or to extras, as the extra type requires. On a
 * no-ball, a `byeType` of `none` credits the batter.
 */
export function editDelivery(delivery, changes) {
  const edited = editBatters(delivery, changes);
  const { completedRuns = getCompletedRuns(edited), ...fields } = edited;
  return omitUndefined({
    ...fields,
    ...buildRunFields(fields, Math.max(completedRuns, getMinCompletedRuns(fields))),
    ...buildWicketFields(fields),
  });
}
