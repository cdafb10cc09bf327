import { findGameLimitViolation, findLimitViolation, listActiveMemberships } from '@toli/domain';
import { useStore } from 'react-redux';
import { useSheet } from '../../components';
import { selectUser } from '../auth/authSlice';
import { LimitSheet } from './components/LimitSheet';
import { selectOwnedGroups, selectUsage } from './usageSelectors';
import { selectPlan } from './usePlan';

function findGroupViolation(state) {
  return findLimitViolation(selectPlan(state), 'groupCount', selectOwnedGroups(state).length + 1);
}

function findMemberViolation(state, group) {
  if (group.ownerId !== selectUser(state).id) return null;
  return findLimitViolation(
    selectPlan(state),
    'memberCount',
    listActiveMemberships(group).length + 1,
  );
}

function findGameViolation(state, group) {
  if (group.ownerId !== selectUser(state).id) return null;
  return findGameLimitViolation(selectPlan(state), {
    ...selectUsage(state, new Date()),
    groupRank: selectOwnedGroups(state).findIndex(({ id }) => id === group.id) + 1,
    memberCount: listActiveMemberships(group).length,
  });
}

/**
 * Returns guards that check cached usage before a form opens. Each calls `onAllowed` at once, or
 * opens a sheet and calls it after an upgrade or a rewarded ad. Another owner's usage is not on
 * this phone, so only the server checks their groups.
 */
export function usePlanGate() {
  const { getState } = useStore();
  const { pushSheet } = useSheet();

  function guardAction(violation, group, onAllowed) {
    if (violation) {
      pushSheet(<LimitSheet violation={violation} group={group} onAllowed={onAllowed} />);
    } else {
      onAllowed({ isBonus: false });
    }
  }

  return {
    guardGroupCreation: (onAllowed) => guardAction(findGroupViolation(getState()), null, onAllowed),
    guardGameCreation: (group, onAllowed) =>
      guardAction(findGameViolation(getState(), group), group, onAllowed),
    guardMemberAddition: (group, onAllowed) =>
      guardAction(findMemberViolation(getState(), group), group, onAllowed),
  };
}
