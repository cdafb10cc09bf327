import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState, ErrorState, ScreenBody, ScreenSkeleton } from '../../../components';
import { useUserGroups } from '../../groups/useGroup';
import { useHomeQuery } from '../../home/useHomeQuery';
import { GroupPicker } from './GroupPicker';

function NoGroups() {
  const navigation = useNavigation();
  const { data: home, error, refetch } = useHomeQuery();

  if (!home && error) {
    return <ErrorState title="Couldn’t load your groups" error={error} onRetry={refetch} />;
  }
  if (!home) return <ScreenSkeleton />;
  return (
    <ScreenBody onRefresh={refetch}>
      <EmptyState
        sport="football"
        title="No groups yet"
        message="Start or join a group, and its numbers show up here after the first game."
      >
        <Button
          label="Go to your groups"
          variant="secondary"
          onPress={() => navigation.navigate('Groups')}
        />
      </EmptyState>
    </ScreenBody>
  );
}

/** A picker of the user's groups over `renderContent(group)`. The default is their oldest group. */
export function GroupSection({ groupId, renderContent, onGroupChange }) {
  const groups = useUserGroups();
  const group = groups.find(({ id }) => id === groupId) ?? groups[0];

  if (!group) return <NoGroups />;
  return (
    <>
      <GroupPicker groups={groups} selectedGroup={group} onChange={onGroupChange} />
      {renderContent(group)}
    </>
  );
}
