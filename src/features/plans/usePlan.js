import { getEffectivePlan, PLAN_LIMITS } from '@toli/domain';
import { useSelector } from 'react-redux';
import { selectUser } from '../auth/authSlice';

/** Returns the plan that applies now, which is `free` once a paid plan has expired. */
export function selectPlan(state) {
  return getEffectivePlan(selectUser(state), new Date());
}

/** Returns the user's effective `plan` and its `limits`, an entry of PLAN_LIMITS. */
export function usePlan() {
  const plan = useSelector(selectPlan);
  return { plan, limits: PLAN_LIMITS[plan] };
}
