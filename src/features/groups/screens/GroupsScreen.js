import {
  EmptyState,
  ErrorState,
  Screen,
  ScreenBody,
  ScreenSkeleton,
  TabHeader,
} from '../../../components';
import { useRefetchOnChange } from '../../../sync/useRefetchOnChange';
import { GroupCard } from '../components/GroupCard';
import { GroupEntryChips } from '../components/GroupEntryChips';
import { useListGroupsQuery } from '../groupsApi';
import { useUserGroups } from '../useGroup';

function GroupList({ navigation }) {
  const groups = useUserGroups();
  const query = useListGroupsQuery();
  useRefetchOnChange(query, ['group']);

  const hasData = Boolean(query.data) || groups.length > 0;
  if (!hasData && query.error)
    return (
      <ErrorState title="Couldn’t load your groups" error={query.error} onRetry={query.refetch} />
    );
  if (!hasData) return <ScreenSkeleton />;

  return (
    <ScreenBody onRefresh={query.refetch}>
      {groups.map((group) => (
        <GroupCard
          key={group.id}
          group={group}
          onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
        />
      ))}
      {groups.length === 0 && (
        <EmptyState
          sport="football"
          title="No groups yet"
          message="Start one for your weekly game, or join with the code your captain sent."
        />
      )}
    </ScreenBody>
  );
}

export function GroupsScreen({ navigation }) {
  return (
    <Screen
      header={
        <TabHeader title="Groups">
          <GroupEntryChips />
        </TabHeader>
      }
    >
      <GroupList navigation={navigation} />
    </Screen>
  );
}
