import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { useEnqueueWrite } from '../../sync/enqueueWrite';
import { selectPendingWrites } from '../../sync/queueSlice';
import { selectUser } from '../auth/authSlice';

const selectProfile = createSelector([selectUser, selectPendingWrites], (user, writes) =>
  writes
    .filter((write) => write.type === 'updateProfile')
    .reduce((profile, write) => ({ ...profile, ...write.payload.changes }), user),
);

/** Returns the user with pending changes applied as `profile`, and `updateProfile(changes)`. */
export function useProfile() {
  const enqueueWrite = useEnqueueWrite();
  return {
    profile: useSelector(selectProfile),
    updateProfile: (changes) => enqueueWrite('updateProfile', { changes }),
  };
}
