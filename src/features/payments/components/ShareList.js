import { sumField } from '@toli/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AvatarStack, Badge, ListCardItem, ListRow, ScreenList } from '../../../components';
import { spacing } from '../../../theme';
import { markFirstAndLast } from '../../../utils/collections';
import { formatNameList, getPlayerLabel } from '../../../utils/names';
import { filterByState, listTransferClaims } from '../dueLists';
import { STATE_APPEARANCES } from '../dueText';
import { ShareRow } from './ShareRow';

const MIN_COLLAPSED_COUNT = 4;

function PaidSummaryRow({ dues, isExpanded, onPress }) {
  const players = dues.map((due) => due.payer);
  const names = players.map(getPlayerLabel);
  return (
    <ListRow
      leading={<AvatarStack players={players} maxCount={3} />}
      title={formatNameList(names, 3)}
      aria-expanded={isExpanded}
      trailing={<Badge {...STATE_APPEARANCES.paid} />}
      onPress={onPress}
    />
  );
}

function compareDues({ payer: a }, { payer: b }) {
  return Number(b.isCurrentUser) - Number(a.isCurrentUser) || a.name.localeCompare(b.name);
}

function buildDueItems(dues) {
  return dues.map((due) => ({ key: due.membershipId, due }));
}

/** Returns the list's items. Shares that need a decision come first, and paid ones collapse. */
function buildItems(unsortedDues, isPaidExpanded) {
  const dues = [...unsortedDues].sort(compareDues);
  const paidDues = filterByState(dues, 'paid');
  const isCollapsible = paidDues.length >= MIN_COLLAPSED_COUNT && paidDues.length < dues.length;
  const visiblePaidDues = paidDues.filter(
    (due) => !isCollapsible || isPaidExpanded || due.isPending,
  );
  const cards = [
    ...['claimed', 'refund', 'owed'].map((state) => buildDueItems(filterByState(dues, state))),
    [
      ...(isCollapsible ? [{ key: 'paid', paidDues }] : []),
      ...buildDueItems(visiblePaidDues),
      ...buildDueItems(filterByState(dues, 'refunded')),
      ...buildDueItems(filterByState(dues, 'waived')),
    ],
  ];
  return cards.flatMap(markFirstAndLast);
}

/** The `dues` of one game under `header`. `openDues` are the user's dues in all games. */
export function ShareList({ dues, openDues, header, onRefresh }) {
  const [isPaidExpanded, setIsPaidExpanded] = useState(false);

  function renderItem({ item: { due, paidDues, isFirst, isLast } }) {
    return (
      <View style={isFirst && styles.firstItem}>
        <ListCardItem isFirst={isFirst} isLast={isLast}>
          {due ? (
            <ShareRow
              due={due}
              transferPaise={sumField(listTransferClaims([due], openDues), 'amountPaise')}
            />
          ) : (
            <PaidSummaryRow
              dues={paidDues}
              isExpanded={isPaidExpanded}
              onPress={() => setIsPaidExpanded(!isPaidExpanded)}
            />
          )}
        </ListCardItem>
      </View>
    );
  }

  return (
    <ScreenList
      data={buildItems(dues, isPaidExpanded)}
      keyExtractor={(item) => item.key}
      ListHeaderComponent={header}
      renderItem={renderItem}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({ firstItem: { paddingTop: spacing.md } });
