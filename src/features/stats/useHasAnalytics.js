import { findFeatureUpgrade } from '@toli/domain';
import { usePlan } from '../plans/usePlan';

/** Returns whether the user can open the Club dashboard of `group`. */
export function useHasAnalytics(group) {
  return findFeatureUpgrade(usePlan().plan, 'hasAnalytics', group) === null;
}
