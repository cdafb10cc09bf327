import { ErrorState, Logo, Row, Screen, TabHeader } from '../../../components';
import { useIsNarrowScreen } from '../../../utils/useIsNarrowScreen';
import { GroupEntryChips } from '../../groups/components/GroupEntryChips';
import { useUserGroups } from '../../groups/useGroup';
import { NotificationBell } from '../../notifications/components/NotificationBell';
import { EmptyHome } from '../components/EmptyHome';
import { HomeFeed } from '../components/HomeFeed';
import { HomeSkeleton } from '../components/HomeSkeleton';
import { useHomeQuery } from '../useHomeQuery';

function HomeContent({ query, groups }) {
  if (!query.data && !query.error) return <HomeSkeleton />;
  if (groups.length > 0) return <HomeFeed groups={groups} onRefresh={query.refetch} />;
  if (query.data) return <EmptyHome onRefresh={query.refetch} />;
  return (
    <ErrorState title="Couldn’t load your games" error={query.error} onRetry={query.refetch} />
  );
}

export function HomeScreen() {
  const query = useHomeQuery();
  const groups = useUserGroups();
  const isNarrow = useIsNarrowScreen();
  // The empty state has its own Create and Join buttons.
  const hasEntryChips = !query.data || groups.length > 0;

  return (
    <Screen
      header={
        <TabHeader leading={<Logo size={isNarrow ? 28 : 32} />} title="Toli">
          <Row gap={isNarrow ? 'xs' : 'sm'}>
            {hasEntryChips && <GroupEntryChips />}
            <NotificationBell unreadCount={query.data?.unreadNotificationCount} />
          </Row>
        </TabHeader>
      }
    >
      <HomeContent query={query} groups={groups} />
    </Screen>
  );
}
