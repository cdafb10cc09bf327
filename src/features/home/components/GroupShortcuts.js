import { useNavigation } from '@react-navigation/native';
import { formatCount, listActiveMemberships } from '@toli/domain';
import { IconTile, ListCard, ListRow, SectionHeader } from '../../../components';
import { sportIcons } from '../../../theme';

const MAX_GROUP_COUNT = 3;

/** Links to the user's first groups, shown while no further game is coming up. */
export function GroupShortcuts({ groups }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Your groups" />
      <ListCard>
        {groups.slice(0, MAX_GROUP_COUNT).map((group) => (
          <ListRow
            key={group.id}
            leading={<IconTile icon={sportIcons[group.sport]} />}
            title={group.name}
            caption={formatCount(listActiveMemberships(group).length, 'player')}
            minHeight={68}
            hasChevron
            onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
