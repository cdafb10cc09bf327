import { useNavigation } from '@react-navigation/native';
import { Chip } from '../../../components';
import { useOpenCreateGroup } from '../useOpenCreateGroup';

/** The Join and Create actions in the headers of Home and Groups. */
export function GroupEntryChips() {
  const navigation = useNavigation();
  const openCreateGroup = useOpenCreateGroup();
  return (
    <>
      <Chip
        label="Join"
        icon="pound"
        aria-label="Join with code"
        onPress={() => navigation.navigate('JoinGroup')}
      />
      <Chip label="Create" icon="plus" aria-label="Create group" onPress={openCreateGroup} />
    </>
  );
}
