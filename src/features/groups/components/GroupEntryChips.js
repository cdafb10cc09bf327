import { useNavigation } from '@react-navigation/native';
import { Chip } from '../../../components';
import { useIsTextEnlarged } from '../../../utils/useIsTextEnlarged';
import { useOpenCreateGroup } from '../useOpenCreateGroup';

/** The Join and Create actions in the headers of Home and Groups. */
export function GroupEntryChips() {
  const navigation = useNavigation();
  const openCreateGroup = useOpenCreateGroup();
  // Enlarged labels need the icons' space.
  const hasIcons = !useIsTextEnlarged();
  return (
    <>
      <Chip
        label="Join"
        icon={hasIcons && 'pound'}
        aria-label="Join with code"
        onPress={() => navigation.navigate('JoinGroup')}
      />
      <Chip
        label="Create"
        icon={hasIcons && 'plus'}
        aria-label="Create group"
        onPress={openCreateGroup}
      />
    </>
  );
}
