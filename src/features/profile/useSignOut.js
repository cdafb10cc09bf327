import { formatCount } from '@toli/domain';
import { useDispatch, useSelector } from 'react-redux';
import { sendRequest } from '../../api/sendRequest';
import { ConfirmSheet, useSheet } from '../../components';
import { selectSyncSummary } from '../../sync/syncSummary';
import { sessionEnded } from '../auth/authSlice';

/** Returns the handler of Sign out, which asks first if the queue holds unsent changes. */
export function useSignOut() {
  const dispatch = useDispatch();
  const { openSheet } = useSheet();
  const { pendingCount, failedCount } = useSelector(selectSyncSummary);
  const unsentCount = pendingCount + failedCount;

  function endSession() {
    // Not awaited, so that signing out works offline. An unrevoked token is deleted from the phone.
    dispatch(sendRequest({ method: 'DELETE', url: '/auth/session' }));
    dispatch(sessionEnded({ shouldClearData: true }));
  }

  function confirmSignOut() {
    openSheet(
      <ConfirmSheet
        title={`Sign out and lose ${formatCount(unsentCount, 'change')}?`}
        message="Signing out clears this phone, and what hasn’t reached Toli yet goes with it. Stay signed in until it’s sent."
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        isDestructive
        onConfirm={endSession}
      />,
    );
  }

  return unsentCount > 0 ? confirmSignOut : endSession;
}
