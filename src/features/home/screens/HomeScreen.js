import { ErrorState, Logo, Screen, TabHeader } from '../../../components';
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
  // The empty state has its own Create and Join buttons.
  const hasEntryChips = !query.data || groups.length > 0;

  return (
    <Screen
      header={
        <TabHeader leading={<Logo />} title="Toli">
          {hasEntryChips && <GroupEntryChips />}
          <NotificationBell unreadCount={query.data?.unreadNotificationCount} />
        </TabHeader>
      }
    >
      <HomeContent query={query} groups={groups} />
    </Screen>
  );
}
