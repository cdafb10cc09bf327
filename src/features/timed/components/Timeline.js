import { listTimelineRows } from '@toli/domain';
import { StyleSheet, View } from 'react-native';
import { Column, ListCardItem, ScreenList } from '../../../components';
import { spacing } from '../../../theme';
import { BreakRow, EntryRow } from './TimelineRow';

/**
 * The virtualized list of a match's entries, between `header` and `footer`. Pressing an entry opens
 * `sheetsByType[entry.type]` for a user who can correct the match.
 */
export function Timeline({ session, sheetsByType, isNewestFirst, header, footer, emptyState }) {
  const { state, canCorrect } = session;
  const rows = state.entries.length > 0 ? listTimelineRows(state) : [];
  if (isNewestFirst) rows.reverse();

  function editEntry(entry) {
    const Sheet = sheetsByType[entry.type];
    session.openSheet(Sheet, { entry });
  }

  function renderRow({ item: row, index }) {
    const isFirst = index === 0;
    const isLast = index === rows.length - 1;
    const handlePress = canCorrect ? () => editEntry(row.entry) : undefined;
    return (
      <ListCardItem isFirst={isFirst} isLast={isLast} hasDivider={false}>
        <View style={[isFirst && styles.firstRow, isLast && styles.lastRow]}>
          {row.entry ? (
            <EntryRow session={session} row={row} onPress={handlePress} />
          ) : (
            <BreakRow row={row} />
          )}
        </View>
      </ListCardItem>
    );
  }

  return (
    <ScreenList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.entry ? 'entry' : 'break')}
      renderItem={renderRow}
      ListHeaderComponent={
        header && (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        )
      }
      ListFooterComponent={
        footer && (
          <Column gap="md" style={styles.footer}>
            {footer}
          </Column>
        )
      }
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  firstRow: { paddingTop: 6 },
  lastRow: { paddingBottom: 6 },
});
