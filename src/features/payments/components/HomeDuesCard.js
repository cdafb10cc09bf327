import { useNavigation } from '@react-navigation/native';
import { formatCount, getFirstName, partitionByKey, SPORT_NAMES } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Badge, Button, IconTile, ListCard, ListRow, Text, useSheet } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { formatNameList } from '../../../utils/names';
import { filterByState, getCollectorKey } from '../dueLists';
import { formatDuesAmount, PENDING_APPEARANCE } from '../dueText';
import { useOpenDues } from '../useDues';
import { PaySheet } from './PaySheet';

function formatPeople(dues, role) {
  const people = dues.map((due) => due[role]);
  const namesById = new Map(
    people.map(({ id, userId, name }) => [userId ?? id, getFirstName(name)]),
  );
  return formatNameList([...namesById.values()]);
}

// By state, most urgent first.
const PAYER_NOTICES = {
  claimed: (dues) => ({
    icon: 'clock-check-outline',
    title: `You paid ${formatDuesAmount(dues)}`,
    caption: `${formatPeople(dues, 'collector')} will confirm it`,
  }),
  refund: (dues) => ({
    icon: 'cash-refund',
    title: `${formatDuesAmount(dues)} comes back to you`,
    caption: `A refund from ${formatPeople(dues, 'collector')}`,
  }),
};
const COLLECTOR_NOTICES = {
  claimed: (dues) => ({
    icon: 'check-decagram-outline',
    title: `${formatDuesAmount(dues)} to confirm`,
    caption: `From ${formatPeople(dues, 'payer')}`,
  }),
  owed: (dues) => ({
    icon: 'hand-coin-outline',
    title: `${formatDuesAmount(dues)} owed to you`,
    caption: `From ${formatPeople(dues, 'payer')}`,
  }),
  refund: (dues) => ({
    icon: 'cash-refund',
    title: `${formatDuesAmount(dues)} to refund`,
    caption: `To ${formatPeople(dues, 'payer')}`,
  }),
};

// Shown while the changes that closed the last dues are pending.
const SETTLED_NOTICE = { icon: 'check-all', title: 'All settled', caption: 'Saved on this phone' };

function NoticeRow({ dues, notices, onPress }) {
  const state = Object.keys(notices).find((key) => filterByState(dues, key).length > 0);
  const { icon, title, caption } = state
    ? notices[state](filterByState(dues, state))
    : SETTLED_NOTICE;
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={state === 'owed' ? 'success' : 'info'} />}
      title={title}
      caption={caption}
      trailing={dues.some((due) => due.isPending) && <Badge {...PENDING_APPEARANCE} />}
      minHeight={68}
      hasChevron
      onPress={onPress}
    />
  );
}

function OwedRow({ dues, isPrimary, onPress }) {
  const { openSheet } = useSheet();
  const hasOneCollector = partitionByKey(dues, getCollectorKey).length === 1;
  const openPaySheet = () => openSheet(<PaySheet gameIds={dues.map((due) => due.gameId)} />);
  const gamesText =
    dues.length === 1
      ? `${SPORT_NAMES[dues[0].sport]}, ${formatDate(dues[0].startsAt)}`
      : formatCount(dues.length, 'game');
  return (
    <ListRow
      leading={<IconTile icon="wallet-outline" tone="warning" />}
      title={<Text variant="title">{`You owe ${formatDuesAmount(dues)}`}</Text>}
      caption={`To ${formatPeople(dues, 'collector')} · ${gamesText}`}
      minHeight={72}
      control={
        <Button
          label="Pay"
          variant={isPrimary ? 'primary' : 'inverse'}
          isSmall
          style={styles.payButton}
          onPress={hasOneCollector ? openPaySheet : onPress}
        />
      }
      onPress={onPress}
    />
  );
}

/** What the user owes, then what they collect. Renders nothing when all is settled. */
export function HomeDuesCard({ isPrimary }) {
  const navigation = useNavigation();
  const dues = useOpenDues();
  if (dues.length === 0) return null;

  const openDues = () => navigation.navigate('Dues');
  const ownDues = dues.filter((due) => due.payer.isCurrentUser);
  const owedDues = filterByState(ownDues, 'owed');
  const collectedDues = dues.filter((due) => due.collector.isCurrentUser);
  return (
    <ListCard>
      {owedDues.length > 0 && <OwedRow dues={owedDues} isPrimary={isPrimary} onPress={openDues} />}
      {owedDues.length === 0 && ownDues.length > 0 && (
        <NoticeRow dues={ownDues} notices={PAYER_NOTICES} onPress={openDues} />
      )}
      {collectedDues.length > 0 && (
        <NoticeRow dues={collectedDues} notices={COLLECTOR_NOTICES} onPress={openDues} />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ payButton: { minWidth: 72 } });
