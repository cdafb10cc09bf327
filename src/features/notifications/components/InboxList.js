import { StyleSheet } from 'react-native';
import { ListCardItem, ScreenList, SectionHeader } from '../../../components';
import { spacing } from '../../../theme';
import { useNow } from '../../../utils/useNow';
import { buildInboxItems } from '../inboxItems';
import { InboxRow } from './InboxRow';

const MAX_SHOWN_UNREAD_COUNT = 99;

function formatUnreadCount(unreadCount) {
  if (unreadCount === 0) return null;
  return unreadCount > MAX_SHOWN_UNREAD_COUNT
    ? `${MAX_SHOWN_UNREAD_COUNT}+ unread`
    : `${unreadCount} unread`;
}

export function InboxList({ notifications, unreadCount, ...listProps }) {
  const items = buildInboxItems(notifications, useNow());

  function renderItem({ item: { sectionTitle, isFirst, isLast, ...rowProps }, index }) {
    return (
      <>
        {isFirst && (
          <SectionHeader
            title={sectionTitle}
            note={index === 0 && formatUnreadCount(unreadCount)}
            style={[styles.header, index > 0 && styles.laterHeader]}
          />
        )}
        <ListCardItem isFirst={isFirst} isLast={isLast}>
          <InboxRow {...rowProps} />
        </ListCardItem>
      </>
    );
  }

  return (
    <ScreenList
      data={items}
      keyExtractor={({ notification }) => String(notification.id)}
      getItemType={({ notification }) => notification.type}
      renderItem={renderItem}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
  laterHeader: { marginTop: spacing.lg },
});
