import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, Touchable, useSheet } from '../../components';
import { radius, spacing } from '../../theme';
import { selectSyncSummary } from '../syncSummary';
import { SyncSheet } from './SyncSheet';

const VIEW_ONLY_BADGE = { label: 'View only', icon: 'eye-outline', tone: 'neutral' };

function formatLabel({ state, pendingCount, failedCount }) {
  if (failedCount > 0) return `${failedCount} not saved`;
  if (pendingCount > 0) return `${pendingCount} to send`;
  return state === 'offline' ? 'Offline' : 'Synced';
}

/** The sync status in a scorer's app bar. Its Screen passes `banner={null}`. */
export function SyncPill({ isViewOnly }) {
  const summary = useSelector(selectSyncSummary);
  const { openSheet } = useSheet();
  const badge =
    isViewOnly && summary.state === 'synced'
      ? VIEW_ONLY_BADGE
      : { label: formatLabel(summary), icon: summary.icon, tone: summary.tone };

  return (
    <Touchable
      aria-label={badge.label}
      hitSlop={spacing.sm}
      onPress={() => openSheet(<SyncSheet closeLabel={isViewOnly ? 'Done' : 'Keep scoring'} />)}
    >
      <Badge {...badge} style={styles.pill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: 28, paddingHorizontal: 10, borderRadius: radius.pill },
});
