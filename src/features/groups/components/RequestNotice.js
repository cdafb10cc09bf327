import { useSelector } from 'react-redux';
import { getErrorMessage } from '../../../api/errorMessages';
import { FieldError } from '../../../components';
import { selectIsOnline } from '../../../sync/syncStatusSlice';
import { WarningNote } from './WarningNote';

/** For a request that cannot be queued: `offlineMessage` without a connection, or else its `error`. */
export function RequestNotice({ offlineMessage, error }) {
  const isOnline = useSelector(selectIsOnline);
  if (!isOnline) return <WarningNote icon="cloud-off-outline" message={offlineMessage} />;
  return <FieldError message={getErrorMessage(error)} />;
}
