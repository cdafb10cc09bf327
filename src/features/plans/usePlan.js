import { getEffectivePlan, PLAN_LIMITS } from '@toli/domain';
import { useSelector } from 'react-redux';
import { useNow } from '../../utils/useNow';
import { selectUser } from '../auth/authSlice';

/** Returns the user's `plan`, which is `free` once a paid one expires, and its `limits`. */
export function usePlan() {
  const plan = getEffectivePlan(useSelector(selectUser), useNow());
  return { plan, limits: PLAN_LIMITS[plan] };
}
