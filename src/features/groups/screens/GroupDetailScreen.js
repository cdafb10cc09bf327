import { formatCount } from '@toli/domain';
import {
  AppBar,
  Avatar,
  Button,
  ListCardItem,
  ListRow,
  PendingScreen,
  Screen,
  ScreenFooter,
  ScreenList,
  useSheet,
} from '../../../components';
import { AddGuestSheet } from '../../members/components/AddGuestSheet';
import { useGroupQuery } from '../useGroup';
import { useRoster } from '../useRoster';

export function GroupDetailScreen({ route }) {
  const { groupId } = route.params;
  const query = useGroupQuery(groupId);
  const { players, isCaptain } = useRoster(groupId);
  const { openSheet } = useSheet();

  if (!query.group) return <PendingScreen errorTitle="Couldn’t load this group" query={query} />;

  return (
    <Screen
      header={<AppBar title={query.group.name} subtitle={formatCount(players.length, 'player')} />}
    >
      <ScreenList
        data={players}
        keyExtractor={(player) => player.id}
        renderItem={({ item: player, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === players.length - 1}>
            <ListRow leading={<Avatar player={player} />} title={player.name} />
          </ListCardItem>
        )}
        onRefresh={query.refetch}
      />
      {isCaptain && (
        <ScreenFooter>
          <Button
            label="Add guest"
            icon="account-plus-outline"
            onPress={() => openSheet(<AddGuestSheet groupId={groupId} />)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
