import { useNavigation } from '@react-navigation/native';
import { SPORT_NAMES } from '@toli/domain';
import { AppBarButton, IconTile, MenuSheet, useSheet } from '../../../components';
import { sportIcons } from '../../../theme';
import { useExitMenuItem } from '../useExitMenuItem';
import { useRoster } from '../useRoster';
import { DeleteGroupSheet } from './DeleteGroupSheet';

export function GroupSettingsButton({ group }) {
  const navigation = useNavigation();
  const { openSheet } = useSheet();
  const { isCaptain, isOwner } = useRoster(group.id);
  const exitItem = useExitMenuItem(group);

  const openGroupsTab = () => navigation.popTo('Tabs', { screen: 'Groups' });
  const items = [
    isCaptain && {
      icon: 'pencil-outline',
      title: 'Edit group',
      caption: isOwner ? 'Name, sport and UPI ID' : 'Name and sport',
      onPress: () => navigation.navigate('EditGroup', { groupId: group.id }),
    },
    exitItem,
    isOwner && {
      icon: 'trash-can-outline',
      title: 'Delete group',
      isDestructive: true,
      onPress: () => openSheet(<DeleteGroupSheet group={group} onDeleted={openGroupsTab} />),
    },
  ];

  function openMenu() {
    openSheet(
      <MenuSheet
        leading={<IconTile icon={sportIcons[group.sport]} tone="primary" />}
        title={group.name}
        caption={`${SPORT_NAMES[group.sport]} · ${group.upiId}`}
        items={items}
      />,
    );
  }

  return <AppBarButton icon="cog-outline" label="Group settings" onPress={openMenu} />;
}
