import { getTeamName, listOvers } from '@toli/domain';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  ListCardItem,
  ScreenBody,
  ScreenList,
  SectionHeader,
} from '../../../../components';
import { spacing } from '../../../../theme';
import { markFirstAndLast } from '../../../../utils/collections';
import { getEntryEditor } from '../../entryEditor';
import { CommentaryRow, listCommentaryItems } from './CommentaryRow';

function listInningsItems(innings) {
  const items = listCommentaryItems(listOvers(innings));
  if (items.length === 0) return [];
  return [{ id: innings.team, type: 'header', team: innings.team }, ...markFirstAndLast(items)];
}

export function BallByBallList({ session }) {
  const editEntry = getEntryEditor(session);
  const items = [...session.state.innings].reverse().flatMap(listInningsItems);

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

  if (items.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          sport="cricket"
          title="No balls yet"
          message="Every ball shows up here as it’s scored."
        />
      </ScreenBody>
    );
  }
  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.md, paddingBottom: spacing.sm } });
