import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, ErrorState, ScreenBody, ScreenList, SectionHeader } from '../../../components';
import { useRefetchOnChange } from '../../../sync/useRefetchOnChange';
import { spacing } from '../../../theme';
import { useNow } from '../../../utils/useNow';
import { openMatch } from '../../matches/matchNavigation';
import { useListHistoryInfiniteQuery } from '../historyApi';
import { buildHistoryItems } from '../historyItems';
import { HistoryCard } from './HistoryCard';
import { HistorySkeleton } from './HistorySkeleton';

/** The button is the retry after a page has failed to load. */
function NextPageFooter({ query }) {
  if (!query.hasNextPage) return null;
  if (query.isFetching) return <HistorySkeleton cardCount={1} />;
  return (
    <Button
      label="Load earlier matches"
      variant="secondary"
      onPress={() => query.fetchNextPage()}
    />
  );
}

/** The matches for `filters` (`{ sport, groupId }`) by month, or `emptyState` if there are none. */
export function HistoryList({ filters, emptyState }) {
  const navigation = useNavigation();
  const now = useNow();
  const query = useListHistoryInfiniteQuery(filters);
  const { currentData: history, error, refetch } = query;
  // Keeps the loaded pages, so that a live score does not reset the scroll position.
  const refetchAllPages = () => refetch({ refetchCachedPages: true });
  useRefetchOnChange({ ...query, refetch: refetchAllPages }, ['game', 'group']);

  if (!history && error) {
    return <ErrorState title="Couldn’t load your matches" error={error} onRetry={refetch} />;
  }
  if (!history) {
    return (
      <ScreenBody>
        <HistorySkeleton cardCount={5} />
      </ScreenBody>
    );
  }
  const items = buildHistoryItems(history.pages, now);
  if (items.length === 0) return <ScreenBody onRefresh={refetch}>{emptyState}</ScreenBody>;

  function renderItem({ item: { match, title, note } }) {
    if (!match) return <SectionHeader title={title} note={note} style={styles.month} />;
    return <HistoryCard match={match} onPress={() => openMatch(navigation, match.gameId, match)} />;
  }

  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListFooterComponent={<NextPageFooter query={query} />}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      onRefresh={refetch}
    />
  );
}

const styles = StyleSheet.create({ month: { marginTop: spacing.xs, marginBottom: spacing.sm } });
