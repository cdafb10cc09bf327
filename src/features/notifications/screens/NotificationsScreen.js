import { useDispatch } from 'react-redux';
import {
  AppBar,
  EmptyState,
  ErrorState,
  LinkButton,
  Screen,
  ScreenBody,
  Skeleton,
  SkeletonRows,
} from '../../../components';
import { useRefetchOnChange } from '../../../sync/useRefetchOnChange';
import { InboxList } from '../components/InboxList';
import { markAllRead } from '../markRead';
import { useListNotificationsInfiniteQuery } from '../notificationsApi';

function InboxBody({ query }) {
  const { data, error, refetch } = query;

  if (!data && error) {
    return <ErrorState title="Couldn’t load your notifications" error={error} onRetry={refetch} />;
  }
  if (!data) {
    return (
      <ScreenBody>
        <Skeleton>
          <SkeletonRows rowCount={6} />
        </Skeleton>
      </ScreenBody>
    );
  }

  const notifications = data.pages.flatMap((page) => page.notifications);
  if (notifications.length === 0) {
    return (
      <ScreenBody onRefresh={refetch}>
        <EmptyState
          icon="bell-outline"
          title="Nothing yet"
          message="New games, polls and payment requests from your groups show up here."
        />
      </ScreenBody>
    );
  }
  return (
    <InboxList
      notifications={notifications}
      unreadCount={data.pages[0].unreadCount}
      onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
      onRefresh={refetch}
    />
  );
}

export function NotificationsScreen() {
  const dispatch = useDispatch();
  const query = useListNotificationsInfiniteQuery();
  useRefetchOnChange(query, ['notification', 'connection']);
  const firstPage = query.data?.pages[0];

  return (
    <Screen
      header={
        <AppBar title="Notifications">
          {firstPage?.unreadCount > 0 && (
            <LinkButton
              label="Mark all read"
              icon="check-all"
              onPress={() => dispatch(markAllRead(firstPage.notifications[0].id))}
            />
          )}
        </AppBar>
      }
    >
      <InboxBody query={query} />
    </Screen>
  );
}
