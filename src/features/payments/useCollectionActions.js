import { formatCount, partitionByKey } from '@toli/domain';
import { useSelector } from 'react-redux';
import { useSheet, useToast } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { useEnqueueWrite } from '../../sync/enqueueWrite';
import { selectIsOnline } from '../../sync/syncStatusSlice';
import { listRequestableDues } from './dueLists';
import { formatGameDuesMessage } from './dueMessages';

/** Returns `requestDues(dues)`, which notifies each payer who has an account. */
export function useRequestDues() {
  const enqueueWrite = useEnqueueWrite();
  return function requestDues(dues) {
    for (const gameDues of partitionByKey(listRequestableDues(dues), (due) => due.gameId)) {
      const { gameId, startsAt } = gameDues[0];
      const membershipIds = gameDues.map((due) => due.membershipId);
      enqueueWrite('requestPayments', { gameId, startsAt, membershipIds });
    }
  };
}

/** Returns the user's ways to collect one game's `dues`, best first: `[{ icon, title, onPress }]`. */
export function useCollectionActions(dues) {
  const { share } = useServices();
  const { closeAllSheets } = useSheet();
  const showToast = useToast();
  const isOnline = useSelector(selectIsOnline);
  const requestDues = useRequestDues();
  const requestCount = listRequestableDues(dues).length;
  const isShareable = dues.some(
    (due) => due.isManaged && due.gameStatus === 'completed' && due.splitPaise > 0,
  );

  async function shareDues() {
    await closeAllSheets();
    await share.shareText(formatGameDuesMessage(dues));
  }

  function sendRequests() {
    requestDues(dues);
    const requests = formatCount(requestCount, 'request');
    const message = isOnline ? `${requests} sent` : `${requests} will go when you have signal`;
    showToast({ message, icon: 'send-outline' });
  }

  return [
    isShareable && { icon: 'whatsapp', title: 'Share dues on WhatsApp', onPress: shareDues },
    requestCount > 0 && {
      icon: 'send-outline',
      title: 'Send payment requests',
      onPress: sendRequests,
    },
  ].filter(Boolean);
}
