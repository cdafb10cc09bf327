import { getTeamName, listOvers } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { EmptyState, ListCardItem, ScreenList, SectionHeader } from '../../../../components';
import { spacing } from '../../../../theme';
import { markFirstAndLast } from '../../../../utils/collections';
import { useEntryEditor } from '../../useEntryEditor';
import { CommentaryRow, listCommentaryItems } from './CommentaryRow';

function listInningsItems(innings) {
  const items = listCommentaryItems(listOvers(innings));
  if (items.length === 0) return [];
  return [{ id: innings.team, type: 'header', team: innings.team }, ...markFirstAndLast(items)];
}

export function BallByBallList({ session }) {
  const editEntry = useEntryEditor(session);

  function renderItem({ item }) {
    if (item.type === 'header') {
      return (
        <SectionHeader
          title={getTeamName(session.match, item.team)}
          note={editEntry && 'Tap a ball to correct it'}
          style={styles.header}
        />
      );
    }
    return (
      <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
        <CommentaryRow item={item} getPlayer={session.roster.getPlayer} onEdit={editEntry} />
      </ListCardItem>
    );
  }

  return (
    <ScreenList
      data={[...session.state.innings].reverse().flatMap(listInningsItems)}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListEmptyComponent={
        <EmptyState
          sport="cricket"
          title="No balls yet"
          message="Every ball shows up here as it’s scored."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.md, paddingBottom: spacing.sm } });
