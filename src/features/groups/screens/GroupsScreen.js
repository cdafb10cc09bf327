import { isGameOpen } from '@toli/domain';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  ErrorState,
  Screen,
  ScreenBody,
  ScreenFooter,
  ScreenList,
  Skeleton,
  TabHeader,
} from '../../../components';
import { spacing } from '../../../theme';
import { useNow } from '../../../utils/useNow';
import { AdBanner } from '../../ads/components/AdBanner';
import { ExampleGroupLink } from '../../example/components/ExampleGroupLink';
import { useGames } from '../../games/useGames';
import { useHomeQuery } from '../../home/useHomeQuery';
import { GroupCard, GroupCardSkeleton } from '../components/GroupCard';
import { GroupEntryChips } from '../components/GroupEntryChips';
import { useUserGroups } from '../useGroup';
import { useOpenCreateGroup } from '../useOpenCreateGroup';

function GroupsSkeleton() {
  return (
    <ScreenBody>
      <Skeleton>
        <GroupCardSkeleton />
        <GroupCardSkeleton />
        <GroupCardSkeleton />
      </Skeleton>
    </ScreenBody>
  );
}

function NoGroups({ onRefresh }) {
  const openCreateGroup = useOpenCreateGroup();
  return (
    <>
      <ScreenBody onRefresh={onRefresh}>
        <EmptyState
          sport="football"
          title="No groups yet"
          message="Start one for your weekly game, or join with the code your captain sent."
        />
      </ScreenBody>
      <ScreenFooter>
        <ExampleGroupLink />
        <Button label="Start a group" icon="plus" onPress={openCreateGroup} />
      </ScreenFooter>
    </>
  );
}

function GroupList({ navigation }) {
  const groups = useUserGroups();
  const query = useHomeQuery();
  const openGames = useGames(groups.map((group) => group.id)).upcomingGames.filter(isGameOpen);
  const now = useNow();

  const hasData = Boolean(query.data) || groups.length > 0;
  if (!hasData && query.error) {
    return (
      <ErrorState title="Couldn’t load your groups" error={query.error} onRetry={query.refetch} />
    );
  }
  if (!hasData) return <GroupsSkeleton />;
  if (groups.length === 0) return <NoGroups onRefresh={query.refetch} />;

  return (
    <ScreenList
      data={groups}
      keyExtractor={(group) => group.id}
      renderItem={({ item: group }) => (
        <View style={styles.item}>
          <GroupCard
            group={group}
            nextGame={openGames.find((game) => game.groupId === group.id)}
            now={now}
            onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
          />
        </View>
      )}
      onRefresh={query.refetch}
    />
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
      <AdBanner />
      <GroupList navigation={navigation} />
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
