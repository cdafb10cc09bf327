import { partitionByKey } from '@toli/domain';
import { StyleSheet, View } from 'react-native';
import { ListCardItem, ScreenList, Text } from '../../../components';
import { spacing } from '../../../theme';
import { markFirstAndLast } from '../../../utils/collections';
import { filterByState, getCollectorKey, sumDues } from '../dueLists';
import { CollectorCard } from './CollectorCard';
import { DuesTotal } from './DuesTotal';
import { PersonDuesRow } from './PersonDuesRow';

// A due in one of the last three states is listed only while its change is pending.
const ROW_STATES = ['claimed', 'owed', 'refund', 'paid', 'refunded', 'waived'];

/** One claim can span groups. A request and its pay link belong to one membership. */
function getRowKey(due) {
  return `${due.status === 'claimed' ? due.payer.userId : due.payer.id} ${getCollectorKey(due)}`;
}

function buildRowItems(dues) {
  const rows = ROW_STATES.flatMap((state) =>
    partitionByKey(filterByState(dues, state), getRowKey).sort((a, b) => sumDues(b) - sumDues(a)),
  );
  return markFirstAndLast(rows.map((rowDues) => ({ type: 'row', dues: rowDues })));
}

function buildItems(dues) {
  const ownDues = dues.filter((due) => due.payer.isCurrentUser);
  const collectedDues = dues.filter((due) => due.collector.isCurrentUser);
  const cards = partitionByKey(filterByState(ownDues, 'owed'), getCollectorKey);
  return [
    { type: 'total', label: 'You owe', dues: ownDues },
    ...cards.map((cardDues, index) => ({ type: 'card', dues: cardDues, isFirst: index === 0 })),
    ...buildRowItems(ownDues.filter((due) => due.status !== 'owed')),
    { type: 'total', label: 'Owed to you', dues: collectedDues },
    ...buildRowItems(collectedDues),
  ].filter((item) => item.dues.length > 0);
}

function getItemKey({ type, dues: [due] }) {
  return `${type} ${due.gameId} ${due.membershipId}`;
}

function renderItem({ item: { type, label, dues, isFirst, isLast } }) {
  if (type === 'total') return <DuesTotal label={label} dues={dues} />;
  if (type === 'card') {
    return (
      <View style={styles.card}>
        <CollectorCard dues={dues} isPrimary={isFirst} />
      </View>
    );
  }
  return (
    <View style={isLast && styles.card}>
      <ListCardItem isFirst={isFirst} isLast={isLast}>
        <PersonDuesRow dues={dues} />
      </ListCardItem>
    </View>
  );
}

/** What the user owes each collector, then what each person owes the user. */
export function DueList({ dues, isTruncated, onRefresh }) {
  return (
    <ScreenList
      data={buildItems(dues)}
      keyExtractor={getItemKey}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListFooterComponent={
        isTruncated ? (
          <Text variant="caption" color="textSubtle" align="center">
            Older dues appear here as these are settled.
          </Text>
        ) : null
      }
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.md } });
