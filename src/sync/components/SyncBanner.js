import { formatCount } from '@toli/domain';
import { useSelector } from 'react-redux';
import { Banner, useSheet } from '../../components';
import { selectSyncSummary } from '../syncSummary';
import { SyncSheet } from './SyncSheet';

function getBannerText({ state, pendingCount, failedCount }) {
  switch (state) {
    case 'unsaved':
      return { title: 'Storage is full.', message: 'Keep Toli open.' };
    case 'refused':
      return { title: `${formatCount(failedCount, 'change')} didn’t save.`, message: 'See why.' };
    case 'offline':
      return {
        title: 'No signal.',
        message: pendingCount > 0 ? `${pendingCount} to send.` : 'Anything saved still works.',
      };
    default:
      return null;
  }
}

/** Shown on every screen while changes cannot be sent or have been refused. */
export function SyncBanner() {
  const summary = useSelector(selectSyncSummary);
  const { openSheet } = useSheet();
  const text = getBannerText(summary);
  if (!text) return null;
  return (
    <Banner
      {...text}
      icon={summary.icon}
      tone={summary.tone}
      onPress={() => openSheet(<SyncSheet closeLabel="Done" />)}
    />
  );
}
