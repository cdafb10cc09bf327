import { AppBar, Button, EmptyState, Screen, ScreenFooter, useToast } from '../../../components';
import { useEnqueueWrite } from '../../../sync/enqueueWrite';
import { GroupPendingScreen, GroupUnavailableScreen } from '../components/GroupPendingScreen';
import { TransferForm } from '../components/TransferForm';
import { useGroupQuery } from '../useGroup';
import { useRoster } from '../useRoster';

export function TransferGroupScreen({ navigation, route }) {
  const { groupId } = route.params;
  const query = useGroupQuery(groupId);
  const { players, isOwner } = useRoster(groupId);
  const enqueueWrite = useEnqueueWrite();
  const showToast = useToast();

  const openMembersTab = () => navigation.popTo('GroupDetail', { groupId, tab: 'members' });

  function handleTransfer(newOwner, upiFields) {
    openMembersTab();
    enqueueWrite('transferGroup', {
      groupId,
      groupName: query.group.name,
      membershipId: newOwner.id,
      ownerId: newOwner.userId,
      playerName: newOwner.name,
      upiFields,
    });
    showToast({ message: `${newOwner.shortName} runs the group now` });
  }

  if (!query.group) return <GroupPendingScreen query={query} />;
  if (!isOwner) {
    return (
      <GroupUnavailableScreen
        title="Owner only"
        message="Only the owner can hand over the group."
      />
    );
  }

  const candidates = players.filter((player) => !player.isGuest && !player.isCurrentUser);
  return (
    <Screen header={<AppBar title="Hand over the group" isModal />}>
      {candidates.length > 0 ? (
        <TransferForm candidates={candidates} onTransfer={handleTransfer} />
      ) : (
        <>
          <EmptyState
            sport={query.group.sport}
            title="Nobody to take over yet"
            message="The new owner has to be in the group on Toli. A guest can’t run it."
          />
          <ScreenFooter>
            <Button label="Invite someone" onPress={openMembersTab} />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
