import { useNavigation } from '@react-navigation/native';
import { useSheet } from '../../components';
import { useEnqueueWrite } from '../../sync/enqueueWrite';
import { LeaveGroupSheet } from './components/LeaveGroupSheet';
import { useRoster } from './useRoster';

/** Returns the MenuSheet item with which the user leaves `group`. The owner transfers it first. */
export function useExitMenuItem(group) {
  const navigation = useNavigation();
  const { openSheet } = useSheet();
  const enqueueWrite = useEnqueueWrite();
  const { viewer, isOwner } = useRoster(group.id);

  function leaveGroup() {
    navigation.popTo('Tabs', { screen: 'Groups' });
    enqueueWrite('leaveGroup', {
      groupId: group.id,
      groupName: group.name,
      membershipId: viewer.id,
    });
  }

  if (isOwner) {
    return {
      icon: 'swap-horizontal',
      title: 'Hand over the group',
      caption: 'Do this first if you want to leave',
      onPress: () => navigation.navigate('TransferGroup', { groupId: group.id }),
    };
  }
  return {
    icon: 'logout',
    title: 'Leave group',
    isDestructive: true,
    onPress: () =>
      openSheet(<LeaveGroupSheet group={group} viewer={viewer} onConfirm={leaveGroup} />),
  };
}
