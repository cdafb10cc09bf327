import { createSelector } from '@reduxjs/toolkit';
import { compareTimes, findUserMembership } from '@toli/domain';
import { shallowEqual, useSelector } from 'react-redux';
import { selectGroupsById } from '../../sync/documentSelectors';
import { UNSENT_VERSION } from '../../sync/documentVersion';
import { useRefetchOnChange } from '../../sync/useRefetchOnChange';
import { selectUser } from '../auth/authSlice';
import { useGetGroupQuery } from './groupsApi';

const selectUserGroups = createSelector([selectGroupsById, selectUser], (groupsById, user) =>
  Object.values(groupsById)
    .filter((group) => findUserMembership(group, user.id))
    .sort((a, b) => compareTimes(a.createdAt, b.createdAt)),
);

/** Returns the cached groups in which the user is an active member, oldest first. */
export function useUserGroups() {
  return useSelector(selectUserGroups, shallowEqual);
}

/**
 * Returns the cached group with pending writes applied. It sends no request.
 * @returns {import('../../api/schema').components['schemas']['Group'] | undefined}
 */
export function useGroup(groupId) {
  return useSelector((state) => selectGroupsById(state)[groupId]);
}

/** For a screen: returns `{ group, error, refetch }` and keeps the group fresh. */
export function useGroupQuery(groupId) {
  const group = useGroup(groupId);
  const isSkipped = !groupId || group?.version === UNSENT_VERSION;
  const query = useGetGroupQuery(groupId, { skip: isSkipped });
  useRefetchOnChange(query, [`group:${groupId}`]);
  return { group, error: query.error, refetch: async () => (isSkipped ? {} : query.refetch()) };
}
