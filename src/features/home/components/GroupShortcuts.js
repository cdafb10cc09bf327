import { useNavigation } from '@react-navigation/native';
import { ListCard, SectionHeader } from '../../../components';
import { GroupRow } from '../../groups/components/GroupRow';

const MAX_GROUP_COUNT = 3;

/** Links to the user's first groups, shown while no further game is coming up. */
export function GroupShortcuts({ groups }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Your groups" />
      <ListCard>
        {groups.slice(0, MAX_GROUP_COUNT).map((group) => (
          <GroupRow
            key={group.id}
            group={group}
            minHeight={68}
            onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
